import { formatNumber } from '@graftline/clinical';
import { z } from 'zod';

export const REASON_MAX_LENGTH = 500;
export const MRN_IN_TEXT_MESSAGE =
  'Remove the patient’s MRN. This text is not encrypted and appears in reports.';

/** Resolves to true when `text` contains the patient's MRN. */
export type MrnCheck = (text: string) => Promise<boolean>;

/**
 * Returns the schema of optional free text: the trimmed text, or null when it is blank. Free text reaches the
 * server and reports unencrypted, so it must not contain the MRN. `maxLength` is in code points, as on the server.
 */
export function createFreeTextSchema(
  maxLength: number,
  mrnCheck: MrnCheck,
): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, {
      error: `Shorten this to ${formatNumber(maxLength)} characters or fewer.`,
      abort: true,
    })
    .refine(async (text) => text === '' || !(await mrnCheck(text)), MRN_IN_TEXT_MESSAGE)
    .transform((text) => (text === '' ? null : text));
}

export function createRequiredTextSchema(
  maxLength: number,
  mrnCheck: MrnCheck,
  blankMessage: string,
): z.ZodType<string, string> {
  return createFreeTextSchema(maxLength, mrnCheck).pipe(z.string(blankMessage));
}

export function createOptionalReasonSchema(mrnCheck: MrnCheck): z.ZodType<string | null, string> {
  return createFreeTextSchema(REASON_MAX_LENGTH, mrnCheck);
}
