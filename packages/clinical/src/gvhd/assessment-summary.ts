import { type CalendarDate, isActive, type OrderedEntry, sortOldestFirst } from '../values';
import { type ChronicSeverity, getChronicSeverityLevel } from './chronic-severity';

export interface DatedAssessment extends OrderedEntry {
  date: CalendarDate;
}

export interface AssessmentSummary<Assessment> {
  /** The latest active assessment. */
  current: Assessment;
  /** The first active assessment to reach the highest result. */
  maximum: Assessment;
}

/** Null when no assessment is active. */
export function summarizeAcuteGvhd<Assessment extends DatedAssessment & { overallGrade: number }>(
  assessments: readonly Assessment[],
): AssessmentSummary<Assessment> | null {
  return summarizeAssessments(assessments, ({ overallGrade }) => overallGrade);
}

/** Null when no assessment is active. */
export function summarizeChronicGvhd<Assessment extends DatedAssessment & { severity: ChronicSeverity }>(
  assessments: readonly Assessment[],
): AssessmentSummary<Assessment> | null {
  return summarizeAssessments(assessments, ({ severity }) => getChronicSeverityLevel(severity));
}

function summarizeAssessments<Assessment extends DatedAssessment>(
  assessments: readonly Assessment[],
  getRank: (assessment: Assessment) => number,
): AssessmentSummary<Assessment> | null {
  const activeAssessments = sortOldestFirst(assessments.filter(isActive), ({ date }) => date);
  const current = activeAssessments[activeAssessments.length - 1];
  if (current === undefined) return null;

  const maximum = activeAssessments.reduce((highest, assessment) =>
    getRank(assessment) > getRank(highest) ? assessment : highest,
  );
  return { current, maximum };
}
