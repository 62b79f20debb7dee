import { randomUUID } from 'node:crypto';

import type { User } from '@/api/api-types';
import { expoCryptoPrimitives } from '@/crypto/expo-crypto-primitives';
import { readSiteKey, storeSiteKey } from '@/crypto/site-key';
import { unwrapSiteKey, type WrappedSiteKey, wrapSiteKey } from '@/crypto/unlock-code';

import { buildErrorResponse } from '../../../../dev/in-memory-server/error-response';
import {
  buildSession,
  createScriptedApi,
  type RecordedRequest,
} from '../../../../dev/stand-ins/scripted-api';
import type { SignedInState } from './session-state';
import { storeSession } from './session-storage';
import { SessionStore } from './session-store';

const KEY_OWNER = { userId: 'user-1', siteId: 'site-1' };
const SITE_KEY = new Uint8Array(32).fill(7);
const UNLOCK_CODE = '0123456789ABCDEFGHJK';

/** A phone with a stored session and site key. It is offline until a test adds handlers to `api`. */
async function createPhone(user: Partial<User> = {}) {
  const values = new Map<string, string>();
  const secureStorage = {
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    removeItem: async (key: string) => void values.delete(key),
  };
  await storeSession(secureStorage, buildSession('stored', user));
  await storeSiteKey(secureStorage, KEY_OWNER, SITE_KEY);
  const api = createScriptedApi();
  const removeLocalData = jest.fn();

  async function launchApp() {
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

const getSignedInState = (store: SessionStore) => store.getState() as SignedInState;

const waitForStateChange = (store: SessionStore) => new Promise<void>((resolve) => store.subscribe(resolve));

async function refreshUntilStateChange(store: SessionStore) {
  await Promise.allSettled([waitForStateChange(store), getSignedInState(store).api.refreshSession()]);
}

describe('launch', () => {
  test('a stored session opens offline, unlocked', async () => {
    const store = await (await createPhone()).launchApp();

    expect(store.getState()).toMatchObject({ status: 'signedIn', siteKey: SITE_KEY });
  });

  test('a corrupt session leads to sign-in', async () => {
    const phone = await createPhone();
    phone.values.set('session', '{"accessToken"');

    expect((await phone.launchApp()).getState().status).toBe('signedOut');
  });

  test('an unreadable site key locks identifiers and is not replaced', async () => {
    const phone = await createPhone();
    const storedValues = new Map(phone.values);
    phone.secureStorage.getItem.mockImplementation(async (key) => {
      if (key.startsWith('siteKey.')) throw new Error('keystore failure');
      return phone.values.get(key) ?? null;
    });

    const store = await phone.launchApp();

    expect(store.getState()).toMatchObject({ status: 'signedIn', cipher: null });
    expect(phone.values).toEqual(storedValues);
  });

  test('an unlock code restores a corrupt site key', async () => {
    const phone = await createPhone();
    await storeSiteKey(phone.secureStorage, KEY_OWNER, SITE_KEY.slice(1));
    const { wrappedKey } = await wrapSiteKey(expoCryptoPrimitives, UNLOCK_CODE, SITE_KEY);
    phone.api.handlers['POST /unlock-codes/redeem'] = () => Response.json({ wrappedKey });
    const store = await phone.launchApp();

    await store.unlockIdentifiers(UNLOCK_CODE);

    expect(getSignedInState(store).siteKey).toEqual(SITE_KEY);
  });
});

describe('the end of a session', () => {
  test('signing out offline removes the session and local data, and keeps the site key', async () => {
    const phone = await createPhone();

    await (await phone.launchApp()).signOut();

    expect((await phone.launchApp()).getState().status).toBe('signedOut');
    expect(phone.removeLocalData).toHaveBeenCalledWith('user-1');
    expect(await readSiteKey(phone.secureStorage, KEY_OWNER)).toEqual(SITE_KEY);
  });

  test('local data is removed only after the end listeners finish', async () => {
    const phone = await createPhone();
    const store = await phone.launchApp();
    const steps: string[] = [];
    phone.removeLocalData.mockImplementation(() => steps.push('data removed'));
    store.addEndListener(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      steps.push('sync stopped');
    });

    await store.signOut();

    expect(steps).toEqual(['sync stopped', 'data removed']);
  });

  test('expiry keeps local data and the site key', async () => {
    const phone = await createPhone();
    phone.api.handlers['POST /auth/refresh'] = () => buildErrorResponse(401, 'invalid_token');
    const store = await phone.launchApp();

    await refreshUntilStateChange(store);

    expect(store.getState()).toMatchObject({ endedSession: { reason: 'expired' } });
    expect(phone.removeLocalData).not.toHaveBeenCalled();
    expect(await readSiteKey(phone.secureStorage, KEY_OWNER)).toEqual(SITE_KEY);
  });

  test('deactivation removes local data and the site key', async () => {
    const phone = await createPhone();
    phone.api.handlers['POST /auth/refresh'] = () => buildErrorResponse(401, 'account_deactivated');

    await refreshUntilStateChange(await phone.launchApp());

    expect(phone.removeLocalData).toHaveBeenCalledWith('user-1');
    expect(await readSiteKey(phone.secureStorage, KEY_OWNER)).toBeNull();
  });

  test('a deactivation first reported at sign-in removes the site key', async () => {
    const phone = await createPhone();
    phone.api.handlers['POST /auth/login'] = () => buildErrorResponse(401, 'account_deactivated');
    const store = await phone.launchApp();
    await store.signOut();

    await expect(store.signIn('Coordinator@example.org', 'password')).rejects.toThrow();

    expect(await readSiteKey(phone.secureStorage, KEY_OWNER)).toBeNull();
  });
});

test('becoming a monitor removes the site key', async () => {
  const phone = await createPhone();
  phone.api.handlers['POST /auth/refresh'] = () => Response.json(buildSession('new', { role: 'monitor' }));
  const store = await phone.launchApp();

  await refreshUntilStateChange(store);

  expect(getSignedInState(store).cipher).toBeNull();
  expect(await readSiteKey(phone.secureStorage, KEY_OWNER)).toBeNull();
});

test('becoming a monitor locks identifiers even if storage fails', async () => {
  const phone = await createPhone();
  phone.api.handlers['POST /auth/refresh'] = () => Response.json(buildSession('new', { role: 'monitor' }));
  phone.secureStorage.setItem.mockRejectedValue(new Error('keystore failure'));
  const store = await phone.launchApp();

  await refreshUntilStateChange(store);

  expect(getSignedInState(store).cipher).toBeNull();
});

test('a refresh keeps identifiers unlocked while secure storage cannot be read', async () => {
  const phone = await createPhone();
  phone.api.handlers['POST /auth/refresh'] = () => Response.json(buildSession('new'));
  const store = await phone.launchApp();
  phone.secureStorage.getItem.mockRejectedValue(new Error('the device is locked'));

  await refreshUntilStateChange(store);

  expect(getSignedInState(store).siteKey).toEqual(SITE_KEY);
});

test('a site key that arrives after the user became a monitor is not stored', async () => {
  const phone = await createPhone();
  const store = await phone.launchApp();
  phone.api.handlers['POST /auth/refresh'] = () => Response.json(buildSession('new', { role: 'monitor' }));
  phone.api.handlers['POST /unlock-codes/redeem'] = async () => {
    await refreshUntilStateChange(store);
    return Response.json(await wrapSiteKey(expoCryptoPrimitives, UNLOCK_CODE, SITE_KEY));
  };

  await expect(store.unlockIdentifiers(UNLOCK_CODE)).rejects.toThrow('the session changed');

  expect(await readSiteKey(phone.secureStorage, KEY_OWNER)).toBeNull();
});

test('of two users whose sign-ins finish together, only the first is signed in', async () => {
  const store = await (await createPhone()).launchApp();
  await store.signOut();

  await Promise.allSettled([
    store.acceptSession(buildSession('first')),
    store.acceptSession(buildSession('second', { id: 'user-2' })),
  ]);

  const { session, api } = getSignedInState(store);
  expect([session.user.id, api.getAccessToken()]).toEqual(['user-1', 'first']);
});

test('joining again after a lost reply opens the site', async () => {
  const phone = await createPhone({ siteId: null, role: null });
  phone.api.handlers['POST /team/join'] = () => buildErrorResponse(409, 'already_member');
  phone.api.handlers['POST /auth/refresh'] = () => Response.json(buildSession('new'));
  const store = await phone.launchApp();

  await Promise.all([waitForStateChange(store), store.joinSite('7K2M9QX04HT1')]);

  expect(getSignedInState(store).session.user.siteId).toBe('site-1');
});

describe('creating a site', () => {
  const NO_SITE = { siteId: null, role: null };
  const buildAdminReply = ({ body }: RecordedRequest) =>
    Response.json(buildSession('new', { siteId: String(body.id), role: 'admin' }));

  async function createSiteWithLostReply() {
    const phone = await createPhone(NO_SITE);
    await expect((await phone.launchApp()).createSite('Unit', 'Study')).rejects.toThrow();
    return { phone, request: phone.api.listRequests('POST /sites')[0]! };
  }

  test('no request is sent if the site key cannot be stored', async () => {
    const phone = await createPhone(NO_SITE);
    phone.secureStorage.setItem.mockRejectedValue(new Error('storage is full'));

    await expect((await phone.launchApp()).createSite('Unit', 'Study')).rejects.toThrow('storage is full');

    expect(phone.api.listRequests('POST /sites')).toEqual([]);
  });

  test('a retry after a lost reply and a relaunch shows the code that the first request stored', async () => {
    const { phone, request } = await createSiteWithLostReply();
    phone.api.handlers['POST /sites'] = buildAdminReply;
    const store = await phone.launchApp();

    await store.createSite('Unit', 'Study');

    const { session, siteKey, unconfirmedRecoveryCode } = getSignedInState(store);
    const { wrappedKey } = request.body.recoveryCode as WrappedSiteKey;
    expect(session.user.siteId).toBe(request.body.id);
    expect(await unwrapSiteKey(expoCryptoPrimitives, unconfirmedRecoveryCode!, wrappedKey)).toEqual(siteKey);
  });

  test('signing in again after a lost reply finds the key and the recovery code', async () => {
    const { phone, request } = await createSiteWithLostReply();
    phone.api.handlers['POST /auth/login'] = () => buildAdminReply(request);
    const store = await phone.launchApp();
    await store.signOut();

    await store.signIn('coordinator@example.org', 'password');

    expect(getSignedInState(store).siteKey).toHaveLength(32);
    expect(getSignedInState(store).unconfirmedRecoveryCode).toHaveLength(20);
  });

  test('the recovery code is shown at each launch until it is confirmed', async () => {
    const phone = await createPhone(NO_SITE);
    phone.api.handlers['POST /sites'] = buildAdminReply;
    await (await phone.launchApp()).createSite('Unit', 'Study');

    const store = await phone.launchApp();
    expect(getSignedInState(store).unconfirmedRecoveryCode).toHaveLength(20);
    await store.confirmRecoveryCode();

    expect(getSignedInState(await phone.launchApp()).unconfirmedRecoveryCode).toBeNull();
  });
});
