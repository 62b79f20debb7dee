import type { Session } from '@/api/api-types';
import type { Bytes } from '@/crypto/bytes';
import { storeSiteKey } from '@/crypto/site-key';
import type { SecureStorage } from '@/device/device-services';
import { storeSession } from '@/session/session-storage';

interface MemorySecureStorage extends SecureStorage {
  values: Map<string, string>;
}

export function createMemorySecureStorage(): MemorySecureStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Leaves `secureStorage` as a sign-in would, and as an unlock would if `siteKey` is given. */
export async function storeCredentials(
  secureStorage: SecureStorage,
  session: Session,
  siteKey: Bytes | null,
): Promise<void> {
  const { id: userId, siteId } = session.user;
  await storeSession(secureStorage, session);
  if (siteId !== null && siteKey !== null) await storeSiteKey(secureStorage, { userId, siteId }, siteKey);
}
