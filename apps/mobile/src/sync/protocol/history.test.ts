import { USERS } from '../../../../../dev/in-memory-server/fixed-site';
import {
  buildCommentEdit,
  buildScoreEdit,
  buildToxicityEdit,
} from '../../../../../dev/testing/sync/sample-edits';
import { createSyncedSite, openSecondPhone } from '../../../../../dev/testing/sync/test-phone';
import { removeLocalCopy } from '../remove-local-copy';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Both phones have a toxicity that the coordinator's phone entered after the backup. */
async function createSiteAheadOfBackup() {
  const site = await createSyncedSite();
  const restoreBackup = site.server.createBackup();
  const lostToxicity = buildToxicityEdit(site.patient);
  await site.phone.saveAndSync([lostToxicity]);
  return { ...site, restoreBackup, lostToxicity, secondPhone: await openSecondPhone(site.server) };
}

test('after a restore and writes past the old cursor, both phones and the server have every record once', async () => {
  const { server, phone, secondPhone, toxicity, restoreBackup } = await createSiteAheadOfBackup();
  restoreBackup();

  await secondPhone.saveAndSync([buildCommentEdit(toxicity), buildCommentEdit(toxicity)]);
  await phone.engine.syncNow();
  await secondPhone.engine.syncNow();

  const serverChart = {
    toxicities: [...server.tables.toxicities.values()],
    comments: [...server.tables.comments.values()],
  };
  expect([serverChart.toxicities.length, serverChart.comments.length]).toEqual([2, 2]);
  expect(await phone.readChart(toxicity)).toMatchObject(serverChart);
  expect(await secondPhone.readChart(toxicity)).toMatchObject(serverChart);
});

test('retained items are sent ahead of pending ones, with the time of their first result', async () => {
  const { phone, lostToxicity, restoreBackup } = await createSiteAheadOfBackup();
  restoreBackup();

  await phone.saveAndSync([buildScoreEdit(lostToxicity)]);

  expect(phone.network.listPushes().at(-1)!.items.slice(-2)).toMatchObject([
    { recordId: lostToxicity.recordId, firstAppliedAt: expect.any(String) },
    { table: 'scoreEntries', firstAppliedAt: null },
  ]);
});

test('a score is blocked until its toxicity comes back from another phone', async () => {
  const { server, phone, secondPhone, lostToxicity, restoreBackup } = await createSiteAheadOfBackup();
  restoreBackup();
  await secondPhone.saveAndSync([buildScoreEdit(lostToxicity)]);
  expect(secondPhone.engine.getOutboxItems()).toMatchObject([{ state: 'blocked' }]);

  await phone.engine.syncNow();
  await secondPhone.engine.syncNow();

  expect(server.tables.scoreEntries.size).toBe(1);
});

test('a record that did not come back is reported, and is no longer in the chart', async () => {
  const { secondPhone, toxicity, lostToxicity, restoreBackup } = await createSiteAheadOfBackup();
  restoreBackup();

  await secondPhone.engine.syncNow();

  const phone = await secondPhone.relaunch();
  expect(phone.engine.getMissingRecords()).toMatchObject([
    { record: { id: lostToxicity.recordId }, hasOlderVersion: false, patient: { subjectId: 'S-001' } },
  ]);
  expect((await phone.readChart(toxicity)).toxicities).toMatchObject([{ id: toxicity.recordId }]);
});

test('a record whose last update did not come back is reported', async () => {
  const { server, phone, toxicity } = await createSyncedSite();
  const restoreBackup = server.createBackup();
  await phone.updateToxicity(toxicity, { serious: true });
  await phone.engine.syncNow();
  const secondPhone = await openSecondPhone(server);
  restoreBackup();

  await secondPhone.engine.syncNow();

  expect(secondPhone.engine.getMissingRecords()).toMatchObject([
    { record: { serious: true }, hasOlderVersion: true },
  ]);
});

test('a record that has the same content at a lower version is not reported', async () => {
  const { server, phone, toxicity } = await createSyncedSite();
  const restoreBackup = server.createBackup();
  for (const serious of [true, false]) await phone.updateToxicity(toxicity, { serious });
  await phone.engine.syncNow();
  const secondPhone = await openSecondPhone(server);
  restoreBackup();

  await secondPhone.engine.syncNow();

  expect(await secondPhone.readToxicity(toxicity)).toMatchObject({ version: 1 });
  expect(secondPhone.engine.getMissingRecords()).toEqual([]);
});

test('a record leaves the report when it comes back', async () => {
  const { phone, secondPhone, restoreBackup } = await createSiteAheadOfBackup();
  restoreBackup();

  for (const { engine } of [secondPhone, phone, secondPhone]) await engine.syncNow();

  expect(secondPhone.engine.getMissingRecords()).toEqual([]);
});

test('a restore between a push and its pull loses nothing', async () => {
  const { server, phone, toxicity, restoreBackup } = await createSiteAheadOfBackup();
  phone.network.interceptNext('GET', (forwardRequest) => {
    restoreBackup();
    return forwardRequest();
  });

  await phone.saveAndSync([buildScoreEdit(toxicity)]);

  expect(server.tables.scoreEntries.size).toBe(1);
});

test('a user who was signed out during the restore sends their items on signing in', async () => {
  const { server, phone, lostToxicity, restoreBackup } = await createSiteAheadOfBackup();
  await removeLocalCopy(phone.storage, USERS.coordinator.id);
  restoreBackup();

  await (await phone.relaunch()).engine.syncNow();

  expect(server.tables.toxicities.has(lostToxicity.recordId)).toBe(true);
});

test.each([
  [29, 1],
  [31, 0],
])('after %i days by the server’s clock, %i batches are retained', async (dayCount, expectedCount) => {
  const { phone } = await createSyncedSite();
  const serverTime = new Date(Date.now() + dayCount * DAY_MS).toISOString();
  phone.network.rewritePage = (page) => ({ ...page, serverTime });

  await phone.engine.syncNow();

  expect(phone.storage.findKeys(':retained:')).toHaveLength(expectedCount);
});

test('a wrong clock on the phone expires no retained item', async () => {
  const phone = await (await createSyncedSite()).phone.relaunch({ clockOffsetMs: 365 * DAY_MS });

  await phone.engine.syncNow();

  expect(phone.storage.findKeys(':retained:')).toHaveLength(1);
});
