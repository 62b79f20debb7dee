import { type CtcaeTerm, FATAL_GRADE, requiresVerbatimTerm, toCalendarDate } from '@graftline/clinical';
import { type z } from 'zod';

import {
  createFreeTextSchema,
  createRequiredTextSchema,
  type MrnCheck,
} from '@/features/records/free-text-schema';
import { buildCreateEdit, type Edit } from '@/sync/edits';

import { buildChildEntryEdits, type ChildEntryIds, COMMENT_MAX_LENGTH, gradeSchema } from './child-entries';
import {
  getCurrentMinute,
  normalizeToxicityFields,
  type ToxicityFields,
  toxicityFieldsSchema,
  type ToxicityInput,
} from './toxicity-fields';
import { addFieldErrors, findReportTimeError, findResolvedDateError } from './toxicity-rules';

const VERBATIM_TERM_MAX_LENGTH = 200;

export interface NewEventInput extends ToxicityInput {
  verbatimTerm: string;
  grade: number | null;
  comment: string;
}

export interface NewEventValues extends ToxicityFields {
  verbatimTerm: string | null;
  grade: number;
  comment: string | null;
}

interface NewEventIds extends ChildEntryIds {
  patientId: string;
  toxicityId: string;
}

export function getNewEventDefaults(): NewEventInput {
  return {
    verbatimTerm: '',
    grade: null,
    attribution: null,
    onsetDate: toCalendarDate(new Date()),
    resolvedDate: null,
    serious: false,
    seriousCriteria: [],
    awareAt: getCurrentMinute(),
    reportedAt: null,
    outcome: null,
    actionTaken: null,
    expectedness: null,
    presentAtBaseline: false,
    comment: '',
  };
}

/** `term` is null until the user has chosen one. */
export function createNewEventSchema(
  term: CtcaeTerm | null,
  mrnCheck: MrnCheck,
): z.ZodType<NewEventValues, NewEventInput> {
  const verbatimTermSchema =
    term !== null && requiresVerbatimTerm(term)
      ? createRequiredTextSchema(VERBATIM_TERM_MAX_LENGTH, mrnCheck, 'Name the event in a few words.')
      : createFreeTextSchema(VERBATIM_TERM_MAX_LENGTH, mrnCheck);

  return toxicityFieldsSchema
    .extend({
      verbatimTerm: verbatimTermSchema,
      grade: gradeSchema,
      comment: createFreeTextSchema(COMMENT_MAX_LENGTH, mrnCheck),
    })
    .superRefine((values, context) => {
      const fields = normalizeToxicityFields(values, values.grade === FATAL_GRADE);
      addFieldErrors(context, {
        resolvedDate: findResolvedDateError(fields, []),
        reportedAt: findReportTimeError(fields),
      });
    });
}

/** The first score is the grade at onset, so it takes the onset date. */
export function buildNewEventEdits(ids: NewEventIds, term: CtcaeTerm, values: NewEventValues): Edit[] {
  const { patientId, toxicityId } = ids;
  const { verbatimTerm, grade, comment, ...enteredFields } = values;
  const fields = normalizeToxicityFields(enteredFields, grade === FATAL_GRADE);
  return [
    buildCreateEdit('toxicities', toxicityId, { ...fields, patientId, termCode: term.code, verbatimTerm }),
    ...buildChildEntryEdits({ id: toxicityId, patientId }, ids, {
      grade,
      assessedOn: fields.onsetDate,
      comment,
    }),
  ];
}
