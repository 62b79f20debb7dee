import { ConnectionError, hasErrorCode } from '@/api/api-errors';
import type { ErrorCode } from '@/api/api-types';
import { describeError } from '@/api/error-messages';

const OUTDATED_REVIEW_CODES: ErrorCode[] = [
  'record_changed',
  'record_struck',
  'not_found',
  'history_changed',
];

/** Returns whether the server refused because its records differ from those in the review. */
export function isOutdatedReviewError(error: unknown): boolean {
  return OUTDATED_REVIEW_CODES.some((code) => hasErrorCode(error, code));
}

export function describeSignError(error: unknown): string {
  // Without a reply the signatures may have been stored. A retry returns them and adds none.
  if (error instanceof ConnectionError)
    return 'The server did not answer. Check your connection, then sign again.';
  return isOutdatedReviewError(error)
    ? 'Nothing was signed. Reload the review to see what changed.'
    : describeError(error);
}
