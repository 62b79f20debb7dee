import {
  type CtcaeTerm,
  findCtcaeTerm,
  formatDate,
  formatGrade,
  getDisplayTerm,
  getLatestGrade,
  groupByToxicity,
  isActive,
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
  /** The latest grade or, since a strike takes every score with it, a struck toxicity's last score. */
  displayGrade: number | null;
}

export function listAdverseEvents(chart: PatientChart, ctcaeVersion: string): AdverseEvent[] {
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
      displayGrade: isActive(toxicity) ? latestGrade : (scores.at(-1)?.grade ?? null),
    };
  });
}

/** `Grade 2 · Onset 13 Dec 2026` */
export function formatGradeAndOnset({ latestGrade, toxicity }: AdverseEvent): string {
  return `${formatGrade(latestGrade)} · Onset ${formatDate(toxicity.onsetDate)}`;
}
