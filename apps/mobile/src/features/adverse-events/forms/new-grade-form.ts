import { type CalendarDate, FATAL_GRADE, isActive, isOpenToxicity } from '@graftline/clinical';
import { z } from 'zod';

import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { assertNotStruck } from '@/features/records/forms/assert-not-struck';
import { addFieldErrors } from '@/features/records/schemas/add-field-errors';
import { pastDateSchema } from '@/features/records/schemas/date-schema';
import { createFreeTextSchema, type MrnCheck } from '@/features/records/schemas/free-text-schema';
import { buildUpdateEdits, type Edit } from '@/sync/edits';
import { type ScoreEntry, type Toxicity } from '@/sync/local-records';

import {
  buildChildEntryEdits,
  type ChildEntryIds,
  type ChildEntryValues,
  COMMENT_MAX_LENGTH,
  gradeSchema,
} from './child-entries';
import { getFatalFields } from './toxicity-fields';
import { findFatalOrderError, findScoreDateError } from './toxicity-rules';

interface NewGradeInput {
  grade: number | null;
  assessedOn: string | null;
  comment: string;
}

/** Null when today is unlikely to be meant: the event has resolved, or its scores are being entered again. */
export function getDefaultScoreDate(
  { toxicity, scores }: Pick<AdverseEvent, 'toxicity' | 'scores'>,
  today: CalendarDate,
): CalendarDate | null {
  return isOpenToxicity(toxicity) && scores.some(isActive) ? today : null;
}

/** A struck score can be replaced while its date lies within the event and has no active score. */
export function canReplaceScore(
  { toxicity, scores }: Pick<AdverseEvent, 'toxicity' | 'scores'>,
  { assessedOn }: ScoreEntry,
): boolean {
  const isDateGraded = scores.some((score) => isActive(score) && score.assessedOn === assessedOn);
  return !isDateGraded && findScoreDateError(assessedOn, toxicity) === null;
}

export function createNewGradeSchema(
  { toxicity, scores }: Pick<AdverseEvent, 'toxicity' | 'scores'>,
  mrnCheck: MrnCheck,
): z.ZodType<ChildEntryValues, NewGradeInput> {
  return z
    .object({
      grade: gradeSchema,
      assessedOn: pastDateSchema,
      comment: createFreeTextSchema(COMMENT_MAX_LENGTH, mrnCheck),
    })
    .superRefine((values, context) => {
      addFieldErrors(context, {
        assessedOn: findScoreDateError(values.assessedOn, toxicity) ?? findFatalOrderError(values, scores),
      });
    });
}

export function buildNewGradeEdits(toxicity: Toxicity, ids: ChildEntryIds, values: ChildEntryValues): Edit[] {
  assertNotStruck(toxicity, 'adverse event');
  const impliedFields = values.grade === FATAL_GRADE ? getFatalFields(toxicity) : {};
  return [
    ...buildUpdateEdits('toxicities', toxicity, impliedFields, 'Grade 5 recorded'),
    ...buildChildEntryEdits(toxicity, ids, values),
  ];
}
