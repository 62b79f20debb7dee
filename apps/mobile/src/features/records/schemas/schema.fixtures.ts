import type { z } from 'zod';

export const MRN = '4471902';

export async function checkMrn(text: string): Promise<boolean> {
  return text.includes(MRN);
}

/** Returns the error messages for `input` by field name. */
export async function collectErrors(schema: z.ZodType, input: unknown): Promise<Record<string, string>> {
  const issues = (await schema.safeParseAsync(input)).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}
