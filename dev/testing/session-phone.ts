import { randomUUID } from 'node:crypto';

import type { User } from '@/api/api-types';
import { expoCryptoPrimitives } from '@/crypto/expo-crypto-primitives';
import { storeSiteKey } from '@/crypto/site-key';
import type { SecureStorage } from '@/device/device-services';
import { storeSession } from '@/session/session-storage';
import { SessionStore } from '@/session/session-store';

import { createMemorySecureStorage } from '../stand-ins/memory-secure-storage';
import { buildSession, createScriptedApi, type ScriptedApi } from '../stand-ins/scripted-api';

export const KEY_OWNER = { userId: 'user-1', siteId: 'site-1' };
export const SITE_KEY = new Uint8Array(32).fill(7);

interface SessionPhone {
  api: ScriptedApi;
  /** The content of `secureStorage`. */
  values: Map<string, string>;
  secureStorage: jest.Mocked<SecureStorage>;
  removeLocalData: jest.Mock;
  launchApp(): Promise<SessionStore>;
}

/** A phone with a stored session and site key. It is offline until a test adds handlers to `api`. */
export async function createPhone(user: Partial<User> = {}): Promise<SessionPhone> {
  const { values, getItem, setItem, removeItem } = createMemorySecureStorage();
  const secureStorage = {
    getItem: jest.fn(getItem),
    setItem: jest.fn(setItem),
    removeItem: jest.fn(removeItem),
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
