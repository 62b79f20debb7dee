import { FATAL_GRADE } from '@graftline/clinical';

import { type AdverseEvent, listScoresAtStrike } from '@/features/adverse-events/adverse-event';

import { type NewEventInput } from './new-event-form';
import { getCurrentMinute } from './toxicity-fields';

/**
 * Returns the form's input for entering a struck event again. Its comments and report time are left out, since
 * they may concern another patient.
 */
export function getReentryDefaults({
  toxicity,
  scores,
}: Pick<AdverseEvent, 'toxicity' | 'scores'>): NewEventInput {
  const [score, ...otherScores] = listScoresAtStrike(toxicity, scores);
  // One of several scores would pass for the whole history, and grade 5 must be confirmed again.
  const copiedScore = otherScores.length === 0 && score?.grade !== FATAL_GRADE ? score : undefined;

  return {
    ...toxicity,
    verbatimTerm: toxicity.verbatimTerm ?? '',
    grade: copiedScore?.grade ?? null,
    assessedOn: copiedScore?.assessedOn ?? null,
    resolvedDate: toxicity.outcome === 'fatal' ? null : toxicity.resolvedDate,
    awareAt: toxicity.awareAt ?? getCurrentMinute(),
    reportedAt: null,
    comment: '',
  };
}
