import { USERS } from '../../../../dev/in-memory-server/fixed-site';
import { buildCommentEdit, buildScoreEdit } from '../../../../dev/testing/sync/sample-edits';
import { createSyncedSite, openSecondPhone } from '../../../../dev/testing/sync/test-phone';
import { countUnsentEdits } from './count-unsent-edits';

const DAY_MS = 24 * 60 * 60 * 1000;

test('an edit made offline reaches a second phone once the connection is back', async () => {
  const { server, phone, toxicity } = await createSyncedSite();
  phone.network.isOffline = true;
  await phone.saveAndSync([buildScoreEdit(toxicity, { grade: 3 })]);

  phone.network.isOffline = false;
  await phone.engine.syncNow();

  const secondPhone = await openSecondPhone(server);
  expect((await secondPhone.readChart(toxicity)).scoreEntries).toMatchObject([
    { grade: 3, syncState: 'synced' },
  ]);
  expect(phone.engine.getStatus()).toMatchObject({ isOffline: false, waitingCount: 0 });
});

test('each failed push increments the stored attempts', async () => {
  const { phone, toxicity } = await createSyncedSite();
  phone.network.isOffline = true;

  await phone.saveAndSync([buildScoreEdit(toxicity)]);
  await phone.engine.syncNow();

  expect((await phone.relaunch()).engine.getOutboxItems()).toMatchObject([{ state: 'pending', attempts: 2 }]);
});

test('a push whose reply is lost is applied once', async () => {
  const { server, phone, toxicity } = await createSyncedSite();
  await phone.updateToxicity(toxicity, { serious: true });
  phone.network.dropNextReply('POST');

  await phone.engine.syncNow();
  await phone.engine.syncNow();

  expect(server.tables.toxicities.get(toxicity.recordId)).toMatchObject({ serious: true, version: 2 });
  expect(phone.engine.getOutboxItems()).toEqual([]);
});

test.each([
  [
    'a Wi-Fi login page',
    () => new Response('<html>Sign in</html>', { headers: { 'Content-Type': 'text/html' } }),
  ],
  ['JSON from another service', () => Response.json({ status: 'ok' })],
  [
    'the reply to another push',
    () => Response.json({ historyId: 'x', results: [{ id: 'x', outcome: 'applied' }] }),
  ],
])('%s with HTTP 200 acknowledges nothing', async (_, createResponse) => {
  const { phone, toxicity } = await createSyncedSite();
  phone.network.interceptNext('POST', async () => createResponse());

  await phone.saveAndSync([buildScoreEdit(toxicity)]);

  expect(phone.engine.getOutboxItems()).toMatchObject([{ state: 'pending' }]);
  expect(phone.engine.getStatus()).toMatchObject({ isOffline: true, syncError: { kind: 'unexpectedReply' } });
});

test('after a Wi-Fi login page the same session sends the item', async () => {
  const { server, phone, toxicity } = await createSyncedSite();
  phone.network.interceptNext('POST', async () => new Response('<html>Sign in</html>'));
  await phone.saveAndSync([buildScoreEdit(toxicity)]);

  await phone.engine.syncNow();

  expect(server.tables.scoreEntries.size).toBe(1);
});

test('an edit made while its record is being pushed survives the pull and is sent', async () => {
  const { server, phone, toxicity } = await createSyncedSite();
  await phone.updateToxicity(toxicity, { attribution: 'probable' });
  phone.network.interceptNext('POST', async (forwardRequest) => {
    await phone.updateToxicity(toxicity, { attribution: 'definite' });
    return forwardRequest();
  });

  await phone.engine.syncNow();

  expect(await phone.readToxicity(toxicity)).toMatchObject({ attribution: 'definite' });
  expect(server.tables.toxicities.get(toxicity.recordId)).toMatchObject({ attribution: 'definite' });
});

test('an edit made during a pull stays applied over the pulled record', async () => {
  const { phone, toxicity } = await createSyncedSite();
  await phone.updateToxicity(toxicity, { attribution: 'probable' });
  phone.network.interceptNext('GET', async (forwardRequest) => {
    await phone.updateToxicity(toxicity, { attribution: 'definite' });
    return forwardRequest();
  });

  await phone.engine.syncNow();

  expect(await phone.readToxicity(toxicity)).toMatchObject({ attribution: 'definite', syncState: 'pending' });
});

test('an acknowledged edit stays applied when the pull after it fails', async () => {
  const { phone, toxicity } = await createSyncedSite();
  phone.network.dropNextReply('GET');

  await phone.saveAndSync([buildScoreEdit(toxicity)]);

  expect(phone.engine.getOutboxItems()).toMatchObject([{ state: 'acknowledged' }]);
  expect((await phone.readChart(toxicity)).scoreEntries).toHaveLength(1);
});

test('a server error on the push does not keep the phone from pulling', async () => {
  const { server, phone, toxicity } = await createSyncedSite();
  await (await openSecondPhone(server)).saveAndSync([buildCommentEdit(toxicity)]);
  const errorReply = { code: 'internal_error', message: '', field: null };
  phone.network.interceptNext('POST', async () => Response.json(errorReply, { status: 500 }));

  await phone.saveAndSync([buildScoreEdit(toxicity)]);

  expect((await phone.readChart(toxicity)).comments).toHaveLength(1);
  expect(phone.engine.getStatus()).toMatchObject({ isOffline: true, waitingCount: 1 });
});

describe('an app that is killed mid-request and opened 30 days later', () => {
  async function killDuringPush() {
    const site = await createSyncedSite();
    await site.phone.updateToxicity(site.toxicity, { serious: true });
    await new Promise((reportCommit) => {
      site.phone.network.interceptNext(
        'POST',
        (forwardRequest) => new Promise(() => forwardRequest().then(reportCommit)),
      );
      void site.phone.engine.syncNow();
    });
    jest.clearAllTimers();
    jest.advanceTimersByTime(30 * DAY_MS);
    return { ...site, phone: await site.phone.relaunch() };
  }

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  test('has its patients and its outbox without a request', async () => {
    const { phone } = await killDuringPush();

    expect(phone.engine.getPatientList()).toMatchObject([{ summary: { hasOpenSae: true } }]);
    expect(phone.engine.getOutboxItems()).toHaveLength(1);
    expect(phone.network.requests).toEqual([]);
  });

  test('syncs each item once', async () => {
    const { phone, toxicity } = await killDuringPush();

    await phone.engine.syncNow();

    expect(await phone.readToxicity(toxicity)).toMatchObject({
      serious: true,
      version: 2,
      syncState: 'synced',
    });
  });
});

describe('an edit that is queued when the session expires', () => {
  async function expireWithQueuedScore() {
    const site = await createSyncedSite();
    site.server.expireSessions();
    await site.phone.saveAndSync([buildScoreEdit(site.toxicity)]);
    const nextUsersPhone = await site.phone.relaunch({ user: USERS.investigator });
    return { ...site, nextUsersPhone };
  }

  test('is neither shown to the next user nor sent by them', async () => {
    const { server, nextUsersPhone, toxicity } = await expireWithQueuedScore();

    await nextUsersPhone.engine.syncNow();

    expect((await nextUsersPhone.readChart(toxicity)).scoreEntries).toEqual([]);
    expect(server.tables.scoreEntries.size).toBe(0);
  });

  test('leaves the next user, who may be of another site, no patient before their own pull', async () => {
    const { nextUsersPhone } = await expireWithQueuedScore();

    expect(nextUsersPhone.engine.getPatientList()).toEqual([]);
  });

  test('is counted for the sign-in screen', async () => {
    const { nextUsersPhone } = await expireWithQueuedScore();

    expect(await countUnsentEdits(nextUsersPhone.storage)).toEqual({ [USERS.coordinator.id]: 1 });
  });

  test('is sent under its author when they sign in again', async () => {
    const { server, nextUsersPhone } = await expireWithQueuedScore();
    const authorsPhone = await nextUsersPhone.relaunch({ user: USERS.coordinator });

    await authorsPhone.engine.syncNow();

    expect([...server.tables.scoreEntries.values()]).toMatchObject([{ createdBy: USERS.coordinator.id }]);
  });
});
