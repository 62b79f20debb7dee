import { type ParseResult } from '@graftline/clinical';
import { z } from 'zod';

/** Returns the schema of a text field whose value, or error message, comes from `parseText`. */
export function createParsedTextSchema<Value>(
  parseText: (text: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.isValid) return result.value;
    context.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  });
}
