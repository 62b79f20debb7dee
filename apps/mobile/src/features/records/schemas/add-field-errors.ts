import type { z } from 'zod';

/** Adds each message of `errors` that is not null as an issue of the field that its key names. */
export function addFieldErrors(context: z.RefinementCtx, errors: Record<string, string | null>): void {
  for (const [fieldName, message] of Object.entries(errors)) {
    if (message !== null) context.addIssue({ code: 'custom', path: [fieldName], message });
  }
}
