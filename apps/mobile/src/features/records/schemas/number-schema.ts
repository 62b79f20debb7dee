import { type NumberLimits, parseNumber } from '@graftline/clinical';
import { z } from 'zod';

import { createParsedTextSchema } from './parsed-text-schema';

/** Returns the schema of a number field: typed text in, a number out, or null for blank text. */
export function createNumberSchema(limits: NumberLimits): z.ZodType<number | null, string> {
  return createParsedTextSchema((text) => parseNumber(text, limits));
}

export function createRequiredNumberSchema(
  limits: NumberLimits,
  blankMessage: string,
): z.ZodType<number, string> {
  return createNumberSchema(limits).pipe(z.number(blankMessage));
}
