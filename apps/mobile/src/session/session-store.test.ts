import { expoCryptoPrimitives } from '@/crypto/expo-crypto-primitives';
import { readSiteKey, storeSiteKey } from '@/crypto/site-key';
import { wrapSiteKey } from '@/crypto/unlock-code';

import { buildErrorResponse } from '../../../../dev/in-memory-server/error-response';
import { buildSession } from '../../../../dev/stand-ins/scripted-api';
import { createPhone, KEY_OWNER, SITE_KEY, waitForStateChange } from '../../../../dev/testing/session-phone';
import type { SessionStore } from './session-store';

const UNLOCK_CODE = '0123456789ABCDEFGHJK';

async function refreshUntilStateChange(store: SessionStore) {
  await Promise.allSettled([waitForStateChange(store), store.requireSignedInState().api.refreshSession()]);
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

    expect(store.requireSignedInState().siteKey).toEqual(SITE_KEY);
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

  async function createPhoneKilledDuringSignOut() {
    const phone = await createPhone();
    const store = await phone.launchApp();
    await new Promise<void>((resolve) => {
      // A listener that never finishes stops the sign-out as a kill would.
      store.addEndListener(() => new Promise(() => resolve()));
      void store.signOut();
    });
    return phone;
  }

  test('an app killed during sign-out opens signed out', async () => {
    const phone = await createPhoneKilledDuringSignOut();

    expect((await phone.launchApp()).getState().status).toBe('signedOut');
  });

  test('an app killed during sign-out removes the local data at its next launch', async () => {
    const phone = await createPhoneKilledDuringSignOut();

    await phone.launchApp();

    expect(phone.removeLocalData).toHaveBeenCalledWith('user-1');
  });

  test('signing out removes the local data even if secure storage cannot be written', async () => {
    const phone = await createPhone();
    phone.secureStorage.setItem.mockRejectedValue(new Error('storage is full'));

    await (await phone.launchApp()).signOut();

    expect(phone.removeLocalData).toHaveBeenCalledWith('user-1');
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

  expect(store.requireSignedInState().cipher).toBeNull();
  expect(await readSiteKey(phone.secureStorage, KEY_OWNER)).toBeNull();
});

test('becoming a monitor locks identifiers even if storage fails', async () => {
  const phone = await createPhone();
  phone.api.handlers['POST /auth/refresh'] = () => Response.json(buildSession('new', { role: 'monitor' }));
  phone.secureStorage.setItem.mockRejectedValue(new Error('keystore failure'));
  const store = await phone.launchApp();

  await refreshUntilStateChange(store);

  expect(store.requireSignedInState().cipher).toBeNull();
});

test('a refresh keeps identifiers unlocked while secure storage cannot be read', async () => {
  const phone = await createPhone();
  phone.api.handlers['POST /auth/refresh'] = () => Response.json(buildSession('new'));
  const store = await phone.launchApp();
  phone.secureStorage.getItem.mockRejectedValue(new Error('the device is locked'));

  await refreshUntilStateChange(store);

  expect(store.requireSignedInState().siteKey).toEqual(SITE_KEY);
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

  const { session, api } = store.requireSignedInState();
  expect([session.user.id, api.getAccessToken()]).toEqual(['user-1', 'first']);
});
