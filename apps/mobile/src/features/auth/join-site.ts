import type { ApiClient } from '@/api/api-client';
import { hasErrorCode } from '@/api/api-errors';
import type { Schemas, Session } from '@/api/api-types';
import { FormError } from '@/ui/form/form-error';
import { throwFieldError } from '@/ui/form/throw-field-error';

/** An invitee may have an account already, if only from an earlier attempt with a mistyped code. */
export async function signUpOrSignIn(
  publicApi: ApiClient,
  account: Schemas['SignUpRequest'],
): Promise<Session> {
  try {
    return await publicApi.post('/auth/signup', { body: account });
  } catch (error) {
    if (!hasErrorCode(error, 'email_taken')) throw error;
    return publicApi.post('/auth/login', { body: { email: account.email, password: account.password } });
  }
}

export function throwInvitationError(error: unknown): never {
  if (hasErrorCode(error, 'invalid_code')) {
    throw new FormError(
      'This code is not correct, has expired, or was sent to another e-mail address.',
      'code',
    );
  }
  if (hasErrorCode(error, 'invalid_credentials')) {
    throw new FormError(
      'This address already has an account. Enter its password, or go back to reset it.',
      'password',
    );
  }
  if (hasErrorCode(error, 'already_member')) {
    throw new FormError('This account already belongs to a site. Go back and sign in.');
  }
  throwFieldError(error);
}
