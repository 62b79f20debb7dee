import { describeError } from '@/api/error-messages';

/** The server may have stored the new recovery code before it failed, in this attempt or an earlier one. */
export function describeReplacementError(error: unknown): string {
  return `${describeError(error)} Keep both codes until this succeeds.`;
}
