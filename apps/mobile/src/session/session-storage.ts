import { z } from 'zod';

import type { Session, User } from '@/api/api-types';
import { sessionSchema } from '@/api/session-schema';
import { encodeHex, encodeUtf8 } from '@/crypto/bytes';
import type { SecureStorage } from '@/device/device-services';

import { SESSION_END_REASONS, type SessionEnd } from './session-state';

const SESSION_KEY = 'session';

const sessionEndSchema = z.object({
  reason: z.enum(SESSION_END_REASONS),
  user: z.object({ id: z.string(), siteId: z.string().nullable(), email: z.string() }),
});

export type UserReference = Pick<User, 'id' | 'siteId'>;

function getUserReferenceKey(email: string): string {
  return `user.${encodeHex(encodeUtf8(email.toLowerCase()))}`;
}

export async function storeSession(secureStorage: SecureStorage, session: Session): Promise<void> {
  const { id, siteId, email } = session.user;
  await secureStorage.setItem(getUserReferenceKey(email), JSON.stringify({ id, siteId }));
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

/** Overwrites the tokens, so that an app killed while it removes the user's data finishes that at its next launch. */
export function storeSessionEnd(secureStorage: SecureStorage, sessionEnd: SessionEnd): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(sessionEnd));
}

/**
 * Resolves to a `SessionEnd` if the app was killed while it ended the session, and to null for an absent or
 * unreadable value: signing in again recovers from both of those.
 */
export async function readSession(secureStorage: SecureStorage): Promise<Session | SessionEnd | null> {
  try {
    const text = await secureStorage.getItem(SESSION_KEY);
    return text === null ? null : sessionSchema.or(sessionEndSchema).parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function removeSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}

/** Outlives the session, so that a deactivation first reported at sign-in can find the user's data. */
export async function readUserReference(
  secureStorage: SecureStorage,
  email: string,
): Promise<UserReference | null> {
  const text = await secureStorage.getItem(getUserReferenceKey(email));
  return text === null ? null : JSON.parse(text);
}
