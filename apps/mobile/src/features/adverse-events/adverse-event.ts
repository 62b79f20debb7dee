import {
  type CtcaeTerm,
  findCtcaeTerm,
  formatDate,
  formatGrade,
  getDisplayTerm,
  getLatestGrade,
  getWorstGrade,
  groupByToxicity,
  isActive,
  sortLatestFirst,
} from '@graftline/clinical';

import type { Comment, PatientChart, ScoreEntry, Toxicity } from '@/sync/local-records';

/** A toxicity joined with its term and its child records, struck ones included. */
export interface AdverseEvent {
  toxicity: Toxicity;
  scores: ScoreEntry[];
  comments: Comment[];
  ctcaeVersion: string;
  /** Undefined when the app's catalog lacks the study's CTCAE version. */
  term: CtcaeTerm | undefined;
  displayTerm: string;
  latestGrade: number | null;
  /** The latest grade or, for a struck toxicity, the grade that it had when it was struck. */
  displayGrade: number | null;
}

export function listAdverseEvents(
  chart: Pick<PatientChart, 'toxicities' | 'scoreEntries' | 'comments'>,
  ctcaeVersion: string,
): AdverseEvent[] {
  const scoresByToxicity = groupByToxicity(chart.scoreEntries);
  const commentsByToxicity = groupByToxicity(chart.comments);

  return chart.toxicities.map((toxicity) => {
    const scores = scoresByToxicity.get(toxicity.id) ?? [];
    const latestGrade = getLatestGrade(scores);
    return {
      toxicity,
      scores,
      comments: commentsByToxicity.get(toxicity.id) ?? [],
      ctcaeVersion,
      term: findCtcaeTerm(ctcaeVersion, toxicity.termCode),
      displayTerm: getDisplayTerm(toxicity, ctcaeVersion),
      latestGrade,
      displayGrade: isActive(toxicity) ? latestGrade : getGradeAtStrike(toxicity, scores),
    };
  });
}

/** The scores that were active until the toxicity's strike have that strike's reason and author. */
export function listScoresAtStrike({ struckReason, struckBy }: Toxicity, scores: ScoreEntry[]): ScoreEntry[] {
  return scores.filter((score) => score.struckReason === struckReason && score.struckBy === struckBy);
}

function getGradeAtStrike(toxicity: Toxicity, scores: ScoreEntry[]): number | null {
  return sortLatestFirst(listScoresAtStrike(toxicity, scores), (score) => score.assessedOn)[0]?.grade ?? null;
}

/** `Worst: Grade 4`, or null when the latest grade is also the worst. */
export function describeEarlierWorstGrade(scores: ScoreEntry[]): string | null {
  const worstGrade = getWorstGrade(scores);
  return worstGrade === getLatestGrade(scores) ? null : `Worst: ${formatGrade(worstGrade)}`;
}

/** `Grade 2 · Onset 13 Dec 2026` */
export function formatGradeAndOnset({ latestGrade, toxicity }: AdverseEvent): string {
  return `${formatGrade(latestGrade)} · Onset ${formatDate(toxicity.onsetDate)}`;
}
