import { type CalendarDate, DOSE_LIMITS, DOSE_UNITS, type DoseUnit } from '@graftline/clinical';
import { z } from 'zod';

import {
  createFreeTextSchema,
  createRequiredTextSchema,
  type MrnCheck,
} from '@/features/records/schemas/free-text-schema';
import { createRequiredNumberSchema } from '@/features/records/schemas/number-schema';
import { type DrugCourse } from '@/sync/local-records';

export const OTHER_FREQUENCY = 'Other';
export const NOTES_MAX_LENGTH = 1000;
const FREQUENCY_MAX_LENGTH = 60;
const TROUGH_MAX_LENGTH = 60;

/** The fields that a new course and a dose change share. */
export interface DoseInput {
  dose: string;
  unit: DoseUnit | null;
  route: string | null;
  /** `otherText` counts only when `choice` is `OTHER_FREQUENCY`. */
  frequency: { choice: string | null; otherText: string };
  startDate: CalendarDate | null;
  targetTrough: string;
  notes: string;
}

export type DoseValues = Pick<DrugCourse, keyof DoseInput>;

type DoseShape = { [Name in keyof DoseInput]: z.ZodType<DoseValues[Name], DoseInput[Name]> };

export function createChoiceSchema(blankMessage: string): z.ZodType<string, string | null> {
  return z.string().nullable().pipe(z.string(blankMessage));
}

export function createDoseShape(mrnCheck: MrnCheck): DoseShape {
  return {
    dose: createRequiredNumberSchema(DOSE_LIMITS, 'Enter the dose.'),
    unit: z.enum(DOSE_UNITS).nullable().pipe(z.enum(DOSE_UNITS, 'Choose a unit.')),
    route: createChoiceSchema('Choose a route.'),
    frequency: createFrequencySchema(mrnCheck),
    startDate: createChoiceSchema('Choose a date.'),
    targetTrough: createFreeTextSchema(TROUGH_MAX_LENGTH, mrnCheck),
    notes: createFreeTextSchema(NOTES_MAX_LENGTH, mrnCheck),
  };
}

function createFrequencySchema(mrnCheck: MrnCheck): DoseShape['frequency'] {
  const textSchema = createRequiredTextSchema(
    FREQUENCY_MAX_LENGTH,
    mrnCheck,
    'Enter the frequency in words.',
  );
  return (
    z
      .object({ choice: createChoiceSchema('Choose a frequency.'), otherText: z.string() })
      // Validating under the key `otherText` puts an error at the text field.
      .transform(({ choice, otherText }) => ({ otherText: choice === OTHER_FREQUENCY ? otherText : choice }))
      .pipe(z.object({ otherText: textSchema }))
      .transform(({ otherText }) => otherText)
  );
}
