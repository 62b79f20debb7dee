import { FATAL_GRADE, hasFatalGrade } from '@graftline/clinical';

import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { type StrikeTarget } from '@/features/records/strike/strike-target';
import { buildUpdateEdits } from '@/sync/edits';
import { type ScoreEntry } from '@/sync/local-records';

/** Striking an event's only grade 5 also clears the fields that recorded the death. */
export function findStrikeSideEffect(
  { toxicity, scores }: AdverseEvent,
  score: ScoreEntry,
): StrikeTarget['sideEffect'] {
  if (score.grade !== FATAL_GRADE || toxicity.outcome !== 'fatal') return undefined;
  if (hasFatalGrade(scores.filter(({ id }) => id !== score.id))) return undefined;

  const seriousCriteria = toxicity.seriousCriteria.filter((criterion) => criterion !== 'death');
  const fields = { resolvedDate: null, outcome: null, seriousCriteria };
  return {
    description:
      'This also clears the death and reopens the event. It stays serious: check that and its report times in Edit.',
    edits: buildUpdateEdits('toxicities', toxicity, fields, 'Grade 5 struck'),
  };
}
