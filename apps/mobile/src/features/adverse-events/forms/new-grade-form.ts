import { FATAL_GRADE } from '@graftline/clinical';
import { z } from 'zod';

import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { assertNotStruck } from '@/features/records/forms/assert-not-struck';
import { addFieldErrors } from '@/features/records/schemas/add-field-errors';
import { pastDateSchema } from '@/features/records/schemas/date-schema';
import { createFreeTextSchema, type MrnCheck } from '@/features/records/schemas/free-text-schema';
import { buildUpdateEdits, type Edit } from '@/sync/edits';
import { type Toxicity } from '@/sync/local-records';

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
