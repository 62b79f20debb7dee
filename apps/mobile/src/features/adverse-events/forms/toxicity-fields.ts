import {
  ACTIONS_TAKEN,
  ATTRIBUTIONS,
  EXPECTEDNESS_VALUES,
  OUTCOMES,
  SERIOUS_CRITERIA,
} from '@graftline/clinical';
import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';

import {
  optionalPastDateSchema,
  optionalPastTimeSchema,
  pastDateSchema,
} from '@/features/records/schemas/date-schema';

/** The updatable fields of a toxicity, which the form for a new event and the edit form share. */
export const toxicityFieldsSchema = z.object({
  attribution: z.enum(ATTRIBUTIONS).nullable().pipe(z.enum(ATTRIBUTIONS, 'Choose an attribution.')),
  onsetDate: pastDateSchema,
  resolvedDate: optionalPastDateSchema,
  serious: z.boolean(),
  seriousCriteria: z.array(z.enum(SERIOUS_CRITERIA)),
  awareAt: optionalPastTimeSchema,
  reportedAt: optionalPastTimeSchema,
  outcome: z.enum(OUTCOMES).nullable(),
  actionTaken: z.enum(ACTIONS_TAKEN).nullable(),
  expectedness: z.enum(EXPECTEDNESS_VALUES).nullable(),
  presentAtBaseline: z.boolean(),
});

export type ToxicityInput = z.input<typeof toxicityFieldsSchema>;
export type ToxicityFields = z.output<typeof toxicityFieldsSchema>;

/** Times are typed to the minute. With seconds, a default would be later than a time typed in the same minute. */
export function getCurrentMinute(): string {
  return startOfMinute(new Date()).toISOString();
}

/** Returns the values that a grade 5 score implies for its toxicity. */
export function getFatalFields({
  seriousCriteria,
  awareAt,
}: Pick<ToxicityFields, 'seriousCriteria' | 'awareAt'>): Partial<ToxicityFields> {
  return {
    serious: true,
    seriousCriteria: seriousCriteria.includes('death') ? seriousCriteria : ['death', ...seriousCriteria],
    awareAt: awareAt ?? getCurrentMinute(),
    outcome: 'fatal',
  };
}

/**
 * Returns the fields to store. The form keeps the values of hidden inputs and never holds the implied ones, so
 * that undoing a tap on grade 5 or on Serious restores the earlier input.
 */
export function normalizeToxicityFields(fields: ToxicityFields, isFatal: boolean): ToxicityFields {
  if (isFatal) return { ...fields, ...getFatalFields(fields) };
  return fields.serious ? fields : { ...fields, seriousCriteria: [], awareAt: null, reportedAt: null };
}
