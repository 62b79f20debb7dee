import {
  getHighestGrade,
  getLatestGrade,
  type GradedScore,
  groupByToxicity,
  hasFatalGrade,
  isOpenToxicity,
  type ToxicityState,
} from '../adverse-events';
import {
  type AcuteStages,
  type ChronicSeverity,
  type DatedAssessment,
  isPartialAcuteAssessment,
} from '../gvhd';
import {
  getSaeDeadline,
  getSignatureState,
  type ReportableToxicity,
  type SignableRecord,
  type SignedSequence,
} from '../review';
import { type CalendarDate, findLatestActive, isActive } from '../values';

/** Phones store each summary. Increment this when its shape or one of its rules changes. */
export const PATIENT_SUMMARY_VERSION = 2;

// Every summary is parsed at launch, so its size must not grow with the chart.
const RECENT_TERM_LIMIT = 12;

interface SummarizedAcuteAssessment extends DatedAssessment, AcuteStages {
  overallGrade: number;
}

interface SummarizedChart {
  /** In creation order. */
  toxicities: readonly (ToxicityState &
    ReportableToxicity &
    SignableRecord & { id: string; termCode: string })[];
  scoreEntries: readonly (GradedScore & SignableRecord & { toxicityId: string })[];
  signatures: readonly (SignedSequence & { toxicityId: string })[];
  acuteAssessments: readonly SummarizedAcuteAssessment[];
  chronicAssessments: readonly (DatedAssessment & { severity: ChronicSeverity })[];
}

/** What site-wide screens need of one chart. It excludes struck records and does not depend on the date. */
export interface PatientSummary {
  openAeCount: number;
  /** The highest of the open AEs' latest grades. */
  highestOpenGrade: number | null;
  hasOpenSae: boolean;
  hasFatalAe: boolean;
  /** Serious AEs, resolved and reported ones included. */
  saeCount: number;
  /** One ISO 8601 time for each unreported serious AE, earliest first. */
  saeDeadlines: string[];
  /** AEs that are unsigned or changed since signing. */
  unsignedAeCount: number;
  latestAcute: { date: CalendarDate; grade: number; isPartial: boolean } | null;
  chronicSeverity: ChronicSeverity | null;
  /** Distinct codes, the most recently recorded first. */
  recentTermCodes: string[];
}

export function summarizePatient(chart: SummarizedChart): PatientSummary {
  const scoresByToxicity = groupByToxicity(chart.scoreEntries);
  const signaturesByToxicity = groupByToxicity(chart.signatures);
  const toxicities = chart.toxicities.filter(isActive);
  const openToxicities = toxicities.filter(isOpenToxicity);
  const openGrades = openToxicities.map(({ id }) => getLatestGrade(scoresByToxicity.get(id) ?? []));
  const signatureStates = toxicities.map((toxicity) =>
    getSignatureState(
      toxicity,
      scoresByToxicity.get(toxicity.id) ?? [],
      signaturesByToxicity.get(toxicity.id) ?? [],
    ),
  );
  const termCodes = new Set(toxicities.map((toxicity) => toxicity.termCode).reverse());

  return {
    openAeCount: openToxicities.length,
    highestOpenGrade: getHighestGrade(openGrades),
    hasOpenSae: openToxicities.some((toxicity) => toxicity.serious),
    hasFatalAe: toxicities.some(({ id }) => hasFatalGrade(scoresByToxicity.get(id) ?? [])),
    saeCount: toxicities.filter((toxicity) => toxicity.serious).length,
    saeDeadlines: toxicities.flatMap((toxicity) => getSaeDeadline(toxicity) ?? []).sort(),
    unsignedAeCount: signatureStates.filter((state) => state !== 'signed').length,
    latestAcute: summarizeLatestAcute(chart.acuteAssessments),
    chronicSeverity: findLatestActive(chart.chronicAssessments, ({ date }) => date)?.severity ?? null,
    recentTermCodes: [...termCodes].slice(0, RECENT_TERM_LIMIT),
  };
}

function summarizeLatestAcute(
  assessments: readonly SummarizedAcuteAssessment[],
): PatientSummary['latestAcute'] {
  const latestAssessment = findLatestActive(assessments, ({ date }) => date);
  if (latestAssessment === null) return null;
  return {
    date: latestAssessment.date,
    grade: latestAssessment.overallGrade,
    isPartial: isPartialAcuteAssessment(latestAssessment),
  };
}
