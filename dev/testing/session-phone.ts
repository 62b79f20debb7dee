import { randomUUID } from 'node:crypto';

import type { User } from '@/api/api-types';
import { expoCryptoPrimitives } from '@/crypto/expo-crypto-primitives';
import { storeSiteKey } from '@/crypto/site-key';
import type { SecureStorage } from '@/device/device-services';
import { storeSession } from '@/session/session-storage';
import { SessionStore } from '@/session/session-store';

import { buildSession, createScriptedApi } from '../stand-ins/scripted-api';

export const KEY_OWNER = { userId: 'user-1', siteId: 'site-1' };
export const SITE_KEY = new Uint8Array(32).fill(7);

interface SessionPhone {
  api: ReturnType<typeof createScriptedApi>;
  /** The content of `secureStorage`. */
  values: Map<string, string>;
  secureStorage: jest.Mocked<SecureStorage>;
  removeLocalData: jest.Mock;
  launchApp(): Promise<SessionStore>;
}

/** A phone with a stored session and site key. It is offline until a test adds handlers to `api`. */
export async function createPhone(user: Partial<User> = {}): Promise<SessionPhone> {
  const values = new Map<string, string>();
  const secureStorage = {
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    removeItem: jest.fn(async (key: string) => void values.delete(key)),
  };
  await storeSession(secureStorage, buildSession('stored', user));
  await storeSiteKey(secureStorage, KEY_OWNER, SITE_KEY);
  const api = createScriptedApi();
  const removeLocalData = jest.fn();

  async function launchApp(): Promise<SessionStore> {
    const store = new SessionStore({
      connection: api,
      secureStorage,
      cryptoPrimitives: expoCryptoPrimitives,
      createId: randomUUID,
      removeLocalData,
    });
    await store.restoreSession();
    return store;
  }
  return { api, values, secureStorage, removeLocalData, launchApp };
}

export function waitForStateChange(store: SessionStore): Promise<void> {
  return new Promise((resolve) => store.subscribe(resolve));
}
