import { type CalendarDate, isActive, sortOldestFirst } from '../values';
import { type GradedScore } from './grades';

export interface ToxicityDates {
  onsetDate: CalendarDate;
  resolvedDate: CalendarDate | null;
}

export interface GradePeriod {
  /** Null in the only period of a toxicity that has no active score. */
  grade: number | null;
  startDate: CalendarDate;
  /** The next period's start date or the resolved date, never before `startDate`. Null while ongoing. */
  endDate: CalendarDate | null;
}

/**
 * Splits a toxicity into periods of constant grade, oldest first, from its active scores. The first period
 * starts at the onset. A grade that was replaced on the same day keeps a period that starts and ends on that
 * day, so the worst grade always has one.
 */
export function listGradePeriods(toxicity: ToxicityDates, scores: readonly GradedScore[]): GradePeriod[] {
  const activeScores = sortOldestFirst(scores.filter(isActive), (score) => score.assessedOn);
  if (activeScores.length === 0) {
    return [{ grade: null, startDate: toxicity.onsetDate, endDate: toxicity.resolvedDate }];
  }
  const gradeChanges = activeScores.filter((score, index) => score.grade !== activeScores[index - 1]?.grade);

  return gradeChanges.map(({ grade, assessedOn }, index) => {
    const startDate = index === 0 && toxicity.onsetDate < assessedOn ? toxicity.onsetDate : assessedOn;
    const endDate = gradeChanges[index + 1]?.assessedOn ?? toxicity.resolvedDate;
    // A merge of two phones' edits can leave a score after the resolved date.
    return { grade, startDate, endDate: endDate !== null && endDate < startDate ? startDate : endDate };
  });
}
