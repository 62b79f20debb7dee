import {
  formatDate,
  formatDateTime,
  type GradedScore,
  isActive,
  isOngoingOutcome,
  isRecoveredOutcome,
} from '@graftline/clinical';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type z } from 'zod';

import { type ToxicityFields } from './toxicity-fields';

// Each function returns the message for one field, or null when the field agrees with the others.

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
  const lastScoreDate = listScoreDates(scores).at(-1);
  if (lastScoreDate !== undefined && resolvedDate < lastScoreDate) {
    return `A score is dated ${formatDate(lastScoreDate)}. Choose that date or a later one, or strike the score first.`;
  }
  return isOngoingOutcome(outcome)
    ? 'The outcome says that this event continues. Clear this date or change the outcome.'
    : null;
}

export function findScoreDateError(
  assessedOn: string,
  { onsetDate, resolvedDate }: Pick<ToxicityFields, 'onsetDate' | 'resolvedDate'>,
): string | null {
  if (assessedOn < onsetDate) return describeOnsetLimit(onsetDate);
  if (resolvedDate === null || assessedOn <= resolvedDate) return null;
  return `This event resolved on ${formatDate(resolvedDate)}. Choose that date or an earlier one, or reopen the event first.`;
}

export function findReportTimeError({
  awareAt,
  reportedAt,
}: Pick<ToxicityFields, 'awareAt' | 'reportedAt'>): string | null {
  if (awareAt === null || reportedAt === null || new Date(reportedAt) >= startOfMinute(awareAt)) return null;
  return `The site became aware on ${formatDateTime(awareAt)}. Choose that time or a later one.`;
}

/** Adds each message of `errors` that is not null as an issue of the field that its key names. */
export function addFieldErrors(context: z.RefinementCtx, errors: Record<string, string | null>): void {
  for (const [fieldName, message] of Object.entries(errors)) {
    if (message !== null) context.addIssue({ code: 'custom', path: [fieldName], message });
  }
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
