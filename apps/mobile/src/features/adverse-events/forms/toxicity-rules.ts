import {
  FATAL_GRADE,
  findDeathDate,
  formatDate,
  formatDateTime,
  type GradedScore,
  isActive,
  isOngoingOutcome,
  isRecoveredOutcome,
} from '@graftline/clinical';
import { startOfMinute } from 'date-fns/startOfMinute';

import { type ToxicityFields } from './toxicity-fields';

// An error is the message for one field, or null when the field agrees with the others.

export function findOnsetDateError(onsetDate: string, scores: GradedScore[]): string | null {
  const firstScoreDate = listScoreDates(scores).at(0);
  if (firstScoreDate === undefined || onsetDate <= firstScoreDate) return null;
  return `A score is dated ${formatDate(firstScoreDate)}. Choose that date or an earlier one, or strike the score first.`;
}

export function findResolvedDateError(
  { onsetDate, resolvedDate, outcome }: Pick<ToxicityFields, 'onsetDate' | 'resolvedDate' | 'outcome'>,
  scores: GradedScore[],
): string | null {
  if (resolvedDate === null) {
    return isRecoveredOutcome(outcome) ? 'A recovered event needs a resolved date.' : null;
  }
  if (resolvedDate < onsetDate) return describeOnsetLimit(onsetDate);
  return isOngoingOutcome(outcome)
    ? 'The outcome says that this event continues. Clear this date or change the outcome.'
    : findLaterScoreError(resolvedDate, scores);
}

export function findScoreDateError(
  assessedOn: string,
  { onsetDate, resolvedDate }: Pick<ToxicityFields, 'onsetDate' | 'resolvedDate'>,
): string | null {
  if (assessedOn < onsetDate) return describeOnsetLimit(onsetDate);
  if (resolvedDate === null || assessedOn <= resolvedDate) return null;
  return `This event resolved on ${formatDate(resolvedDate)}. Choose that date or an earlier one, or reopen the event first.`;
}

/** Grade 5 must stay the latest score, or lists would show a lower grade for a patient who has died. */
export function findFatalOrderError(
  { grade, assessedOn }: Pick<GradedScore, 'grade' | 'assessedOn'>,
  scores: GradedScore[],
): string | null {
  const deathDate = findDeathDate(scores);
  if (deathDate === null) return grade === FATAL_GRADE ? findLaterScoreError(assessedOn, scores) : null;
  if (grade === FATAL_GRADE) {
    return `A death is already recorded for ${formatDate(deathDate)}. To change the date, strike that score first.`;
  }
  if (assessedOn < deathDate) return null;
  return `Grade 5 is dated ${formatDate(deathDate)}. Choose an earlier date, or strike that score first.`;
}

/** Returns the errors of the two fields that can state a death, which only grade 5 may do. */
export function findDeathErrors(
  { outcome, seriousCriteria }: Pick<ToxicityFields, 'outcome' | 'seriousCriteria'>,
  isFatal: boolean,
): { outcome: string | null; seriousCriteria: string | null } {
  return {
    outcome: !isFatal && outcome === 'fatal' ? 'Record a death as grade 5, or change the outcome.' : null,
    seriousCriteria:
      !isFatal && seriousCriteria.includes('death') ? 'Record a death as grade 5, or uncheck Death.' : null,
  };
}

export function findReportTimeError({
  awareAt,
  reportedAt,
}: Pick<ToxicityFields, 'awareAt' | 'reportedAt'>): string | null {
  if (awareAt === null || reportedAt === null || new Date(reportedAt) >= startOfMinute(awareAt)) return null;
  return `The site became aware on ${formatDateTime(awareAt)}. Choose that time or a later one.`;
}

function findLaterScoreError(endDate: string, scores: GradedScore[]): string | null {
  const lastScoreDate = listScoreDates(scores).at(-1);
  if (lastScoreDate === undefined || endDate >= lastScoreDate) return null;
  return `A score is dated ${formatDate(lastScoreDate)}. Choose that date or a later one, or strike the score first.`;
}

function listScoreDates(scores: GradedScore[]): string[] {
  return scores
    .filter(isActive)
    .map((score) => score.assessedOn)
    .sort();
}

function describeOnsetLimit(onsetDate: string): string {
  return `The onset is ${formatDate(onsetDate)}. Choose that date or a later one.`;
}
