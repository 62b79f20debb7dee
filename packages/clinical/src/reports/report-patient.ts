import {
  type Attribution,
  getWorstGrade,
  type GradedScore,
  groupByToxicity,
  type ToxicityTerm,
} from '../adverse-events';
import {
  type AcuteCriteria,
  type ChronicSeverity,
  type DatedAssessment,
  summarizeAcuteGvhd,
  summarizeChronicGvhd,
} from '../gvhd';
import { isActive, type OrderedEntry, sortOldestFirst } from '../values';

/** The grade under which a report counts an event whose scores are all struck. */
export const UNGRADED = 0;

const RELATED_ATTRIBUTIONS: readonly Attribution[] = ['possible', 'probable', 'definite'];

interface ReportToxicity extends ToxicityTerm, Pick<OrderedEntry, 'status'> {
  id: string;
  attribution: Attribution;
  serious: boolean;
  presentAtBaseline: boolean;
}

export interface ReportChart {
  toxicities: readonly ReportToxicity[];
  scoreEntries: readonly (GradedScore & { toxicityId: string })[];
  acuteAssessments: readonly (DatedAssessment & { overallGrade: number; criteria: AcuteCriteria })[];
  chronicAssessments: readonly (DatedAssessment & { severity: ChronicSeverity })[];
}

export interface ReportEvent extends ToxicityTerm {
  worstGrade: number;
  isSerious: boolean;
  isRelated: boolean;
}

/** What a study report needs of one chart: small enough to keep in memory for every patient. */
export interface ReportPatient {
  events: ReportEvent[];
  maximumAcute: { overallGrade: number; criteria: AcuteCriteria } | null;
  maximumChronicSeverity: ChronicSeverity | null;
}

/** Omits struck records, and baseline conditions that never rose above their first grade. */
export function toReportPatient(chart: ReportChart): ReportPatient {
  const scoresByToxicityId = groupByToxicity(chart.scoreEntries.filter(isActive));
  const events = chart.toxicities.filter(isActive).flatMap((toxicity) => {
    const scores = scoresByToxicityId.get(toxicity.id) ?? [];
    return toxicity.presentAtBaseline && !hasWorsened(scores) ? [] : toReportEvent(toxicity, scores);
  });
  return {
    events,
    maximumAcute: summarizeAcuteGvhd(chart.acuteAssessments)?.maximum ?? null,
    maximumChronicSeverity: summarizeChronicGvhd(chart.chronicAssessments)?.maximum.severity ?? null,
  };
}

function hasWorsened(activeScores: readonly GradedScore[]): boolean {
  const [baselineScore] = sortOldestFirst(activeScores, (score) => score.assessedOn);
  return baselineScore !== undefined && activeScores.some(({ grade }) => grade > baselineScore.grade);
}

function toReportEvent(toxicity: ReportToxicity, scores: readonly GradedScore[]): ReportEvent {
  return {
    termCode: toxicity.termCode,
    verbatimTerm: toxicity.verbatimTerm,
    worstGrade: getWorstGrade(scores) ?? UNGRADED,
    isSerious: toxicity.serious,
    isRelated: RELATED_ATTRIBUTIONS.includes(toxicity.attribution),
  };
}
