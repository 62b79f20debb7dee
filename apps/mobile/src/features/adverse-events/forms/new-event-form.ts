import { type CalendarDate, type CtcaeTerm, FATAL_GRADE, requiresVerbatimTerm } from '@graftline/clinical';
import { z } from 'zod';

import { addFieldErrors } from '@/features/records/schemas/add-field-errors';
import { optionalPastDateSchema } from '@/features/records/schemas/date-schema';
import {
  createFreeTextSchema,
  createRequiredTextSchema,
  type MrnCheck,
} from '@/features/records/schemas/free-text-schema';
import { buildCreateEdit, type Edit } from '@/sync/edits';

import { buildChildEntryEdits, type ChildEntryIds, COMMENT_MAX_LENGTH, gradeSchema } from './child-entries';
import {
  getCurrentMinute,
  normalizeToxicityFields,
  type ToxicityFields,
  toxicityFieldsSchema,
  type ToxicityInput,
} from './toxicity-fields';
import {
  findDeathErrors,
  findReportTimeError,
  findResolvedDateError,
  findScoreDateError,
} from './toxicity-rules';

const VERBATIM_TERM_MAX_LENGTH = 200;

export interface NewEventInput extends ToxicityInput {
  verbatimTerm: string;
  grade: number | null;
  assessedOn: CalendarDate | null;
  comment: string;
}

export interface NewEventValues extends ToxicityFields {
  verbatimTerm: string | null;
  grade: number;
  assessedOn: CalendarDate;
  comment: string | null;
}

interface NewEventIds extends ChildEntryIds {
  patientId: string;
  toxicityId: string;
}

export function getNewEventDefaults(today: CalendarDate): NewEventInput {
  return {
    verbatimTerm: '',
    grade: null,
    assessedOn: null,
    attribution: null,
    onsetDate: today,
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

/** Grade 5 hides the resolved date. The form keeps its value, in case the grade changes again. */
export function getShownResolvedDate({
  grade,
  resolvedDate,
}: Pick<NewEventInput, 'grade' | 'resolvedDate'>): CalendarDate | null {
  return grade === FATAL_GRADE ? null : resolvedDate;
}

/** An event of one day can only have been graded on that day. For a longer one, the user must give the date. */
export function spansSeveralDays(
  { onsetDate, resolvedDate }: Pick<ToxicityFields, 'onsetDate' | 'resolvedDate'>,
  today: CalendarDate,
): boolean {
  return onsetDate < (resolvedDate ?? today);
}

/** `term` is null until the user has chosen one. `openedOn` is the day on which the form was opened. */
export function createNewEventSchema(
  term: CtcaeTerm | null,
  openedOn: CalendarDate,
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
      assessedOn: optionalPastDateSchema,
      comment: createFreeTextSchema(COMMENT_MAX_LENGTH, mrnCheck),
    })
    .superRefine((values, context) => {
      const isFatal = values.grade === FATAL_GRADE;
      const fields = normalizeToxicityFields(values, isFatal);
      addFieldErrors(context, {
        resolvedDate: isFatal ? null : findResolvedDateError(fields, []),
        reportedAt: findReportTimeError(fields),
        ...findDeathErrors(fields, isFatal),
      });
    })
    .transform((values, context) => {
      const dates = { onsetDate: values.onsetDate, resolvedDate: getShownResolvedDate(values) };
      const assessedOn = spansSeveralDays(dates, openedOn) ? values.assessedOn : values.onsetDate;
      if (assessedOn === null) {
        addFieldErrors(context, { assessedOn: 'Choose the date of this grade.' });
        return z.NEVER;
      }
      addFieldErrors(context, { assessedOn: findScoreDateError(assessedOn, dates) });
      const resolvedDate = values.grade === FATAL_GRADE ? assessedOn : values.resolvedDate;
      return { ...values, assessedOn, resolvedDate };
    });
}

export function buildNewEventEdits(ids: NewEventIds, term: CtcaeTerm, values: NewEventValues): Edit[] {
  const { patientId, toxicityId } = ids;
  const { verbatimTerm, grade, assessedOn, comment, ...enteredFields } = values;
  const fields = normalizeToxicityFields(enteredFields, grade === FATAL_GRADE);
  return [
    buildCreateEdit('toxicities', toxicityId, { ...fields, patientId, termCode: term.code, verbatimTerm }),
    ...buildChildEntryEdits({ id: toxicityId, patientId }, ids, { grade, assessedOn, comment }),
  ];
}
