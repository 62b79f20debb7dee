import {
  formatGrade,
  getDisplayTerm,
  type GradedScore,
  groupByToxicity,
  listGradePeriods,
  type ToxicityDates,
  type ToxicityState,
  type ToxicityTerm,
} from '../adverse-events';
import { DOSE_UNIT_LABELS, type DoseEntry, formatDose, listCourses, takesEffect } from '../drugs';
import {
  type AcuteStages,
  CHRONIC_SEVERITY_LABELS,
  CHRONIC_SEVERITY_SHORT_LABELS,
  type ChronicScores,
  type ChronicSeverity,
  type DatedAssessment,
  formatAcuteGrade,
  formatAcuteGradeLabel,
  getChronicSeverityLevel,
  isPartialAcuteAssessment,
  isPartialChronicAssessment,
} from '../gvhd';
import { addCalendarDays, type CalendarDate, formatNumber, isActive, sortOldestFirst } from '../values';
import { type DatedPeriod } from './day-spans';

export interface TimelineChart {
  patient: { transplantDate: CalendarDate | null; offStudyDate: CalendarDate | null };
  toxicities: readonly (ToxicityState & ToxicityDates & ToxicityTerm & { id: string; serious: boolean })[];
  scoreEntries: readonly (GradedScore & { toxicityId: string })[];
  acuteAssessments: readonly (DatedAssessment & AcuteStages & { id: string; overallGrade: number })[];
  chronicAssessments: readonly (DatedAssessment & {
    id: string;
    scores: ChronicScores;
    severity: ChronicSeverity;
  })[];
  drugCourses: readonly DoseEntry[];
}

/** A time during which a record had one grade, result or dose. */
export interface TimelinePeriod extends DatedPeriod {
  table: 'toxicities' | 'acuteAssessments' | 'chronicAssessments' | 'drugCourses';
  /** The id of the toxicity, the assessment or the course. */
  recordId: string;
  /** `2`, `III` or `1.5` */
  label: string;
  /** `Grade 2`, `Grade III` or `1.5 mg` */
  title: string;
  /** Null for a dose, and for a toxicity with no active score. */
  severity: number | null;
  isPartial?: boolean;
}

/** Periods that follow one another, oldest first. */
export interface Series {
  label: string;
  periods: TimelinePeriod[];
}

// A result is drawn until the next assessment, but an old one must not look like the patient's present state.
const ACUTE_RESULT_DAY_COUNT = 14;
const CHRONIC_RESULT_DAY_COUNT = 90;

export function listGvhdSeries(chart: TimelineChart, followUpEndDate: CalendarDate): Series[] {
  function getResultDates(date: CalendarDate, dayCount: number): DatedPeriod {
    const endDate = addCalendarDays(date, dayCount - 1);
    return { startDate: date, endDate: endDate < followUpEndDate ? endDate : null };
  }

  const acutePeriods = sortActiveAssessments(chart.acuteAssessments).map((assessment): TimelinePeriod => ({
    table: 'acuteAssessments',
    recordId: assessment.id,
    label: formatAcuteGrade(assessment.overallGrade),
    title: formatAcuteGradeLabel(assessment.overallGrade),
    severity: assessment.overallGrade,
    isPartial: isPartialAcuteAssessment(assessment),
    ...getResultDates(assessment.date, ACUTE_RESULT_DAY_COUNT),
  }));
  const chronicPeriods = sortActiveAssessments(chart.chronicAssessments).map(
    (assessment): TimelinePeriod => ({
      table: 'chronicAssessments',
      recordId: assessment.id,
      label: CHRONIC_SEVERITY_SHORT_LABELS[assessment.severity],
      title: CHRONIC_SEVERITY_LABELS[assessment.severity],
      severity: getChronicSeverityLevel(assessment.severity),
      isPartial: isPartialChronicAssessment(assessment),
      ...getResultDates(assessment.date, CHRONIC_RESULT_DAY_COUNT),
    }),
  );
  return [
    { label: 'Acute grade', periods: acutePeriods },
    { label: 'Chronic severity', periods: chronicPeriods },
  ];
}

export function listAdverseEventSeries(chart: TimelineChart, ctcaeVersion: string): Series[] {
  const scoresByToxicityId = groupByToxicity(chart.scoreEntries);

  return chart.toxicities.filter(isActive).map((toxicity) => {
    const term = getDisplayTerm(toxicity, ctcaeVersion);
    const periods = listGradePeriods(toxicity, scoresByToxicityId.get(toxicity.id) ?? []);
    return {
      label: toxicity.serious ? `${term} · serious` : term,
      periods: periods.map(({ grade, startDate, endDate }) => ({
        table: 'toxicities',
        recordId: toxicity.id,
        label: String(grade ?? '–'),
        title: formatGrade(grade),
        severity: grade,
        startDate,
        endDate,
      })),
    };
  });
}

/** Leaves out planned doses and planned days: the timeline shows what has happened. */
export function listDoseSeries(chart: TimelineChart, today: CalendarDate): Series[] {
  return listCourses(chart.drugCourses, today).map(({ courseId, drug, displayEntry, periods }) => {
    const givenPeriods = periods.filter((period) => takesEffect(period) && period.entry.startDate <= today);
    const hasOneUnit = givenPeriods.every(({ entry }) => entry.unit === displayEntry.unit);
    return {
      label: hasOneUnit ? `${drug}, ${DOSE_UNIT_LABELS[displayEntry.unit]}` : drug,
      periods: givenPeriods.map(({ entry, endDate }) => ({
        table: 'drugCourses',
        recordId: courseId,
        label: hasOneUnit ? formatNumber(entry.dose) : formatDose(entry),
        title: formatDose(entry),
        severity: null,
        startDate: entry.startDate,
        endDate: endDate !== null && endDate <= today ? endDate : null,
      })),
    };
  });
}

function sortActiveAssessments<Assessment extends DatedAssessment>(
  assessments: readonly Assessment[],
): Assessment[] {
  return sortOldestFirst(assessments.filter(isActive), ({ date }) => date);
}
