import { ApiError } from '@/api/api-errors';
import { describeError } from '@/api/error-messages';

import { FormError } from './form-error';

/** A rejection handler for a form's request. It shows the API's refusal at the field that the API named. */
export function throwFieldError(error: unknown): never {
  throw error instanceof ApiError && error.field !== null
    ? new FormError(describeError(error), error.field)
    : error;
}
