import { expoCryptoPrimitives } from '@/crypto/expo-crypto-primitives';
import { unwrapSiteKey, type WrappedSiteKey } from '@/crypto/unlock-code';

import { buildErrorResponse } from '../../../../dev/in-memory-server/error-response';
import { buildSession, type RecordedRequest } from '../../../../dev/stand-ins/scripted-api';
import { createPhone, waitForStateChange } from '../../../../dev/testing/session-phone';
import { createSite, joinSite } from './site-membership';

test('joining again after a lost reply opens the site', async () => {
  const phone = await createPhone({ siteId: null, role: null });
  phone.api.handlers['POST /team/join'] = () => buildErrorResponse(409, 'already_member');
  phone.api.handlers['POST /auth/refresh'] = () => Response.json(buildSession('new'));
  const store = await phone.launchApp();

  await Promise.all([waitForStateChange(store), joinSite(store, '7K2M9QX04HT1')]);

  expect(store.requireSignedInState().session.user.siteId).toBe('site-1');
});

describe('creating a site', () => {
  const NO_SITE = { siteId: null, role: null };
  const buildAdminReply = ({ body }: RecordedRequest) =>
    Response.json(buildSession('new', { siteId: String(body.id), role: 'admin' }));

  async function createSiteWithLostReply() {
    const phone = await createPhone(NO_SITE);
    await expect(createSite(await phone.launchApp(), 'Unit', 'Study')).rejects.toThrow();
    return { phone, request: phone.api.listRequests('POST /sites')[0]! };
  }

  test('no request is sent if the site key cannot be stored', async () => {
    const phone = await createPhone(NO_SITE);
    phone.secureStorage.setItem.mockRejectedValue(new Error('storage is full'));

    await expect(createSite(await phone.launchApp(), 'Unit', 'Study')).rejects.toThrow('storage is full');

    expect(phone.api.listRequests('POST /sites')).toEqual([]);
  });

  test('a retry after a lost reply and a relaunch shows the code that the first request stored', async () => {
    const { phone, request } = await createSiteWithLostReply();
    phone.api.handlers['POST /sites'] = buildAdminReply;
    const store = await phone.launchApp();

    await createSite(store, 'Unit', 'Study');

    const { session, siteKey, unconfirmedRecoveryCode } = store.requireSignedInState();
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

    expect(store.requireSignedInState().siteKey).toHaveLength(32);
    expect(store.requireSignedInState().unconfirmedRecoveryCode).toHaveLength(20);
  });

  test('the recovery code is shown at each launch until it is confirmed', async () => {
    const phone = await createPhone(NO_SITE);
    phone.api.handlers['POST /sites'] = buildAdminReply;
    await createSite(await phone.launchApp(), 'Unit', 'Study');

    const store = await phone.launchApp();
    expect(store.requireSignedInState().unconfirmedRecoveryCode).toHaveLength(20);
    await store.confirmRecoveryCode();

    expect((await phone.launchApp()).requireSignedInState().unconfirmedRecoveryCode).toBeNull();
  });
});
