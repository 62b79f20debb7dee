import { buildCommentEdit, buildScoreEdit } from '../../../../../dev/testing/sync/sample-edits';
import { createSyncedSite, openSecondPhone } from '../../../../../dev/testing/sync/test-phone';
import { buildStrikeEdit } from '../edits';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

test('a batch ends at 500 items', async () => {
  const { phone, toxicity } = await createSyncedSite();

  await phone.saveAndSync(Array.from({ length: 501 }, () => buildCommentEdit(toxicity)));

  expect(phone.network.listPushes().map(({ items }) => items.length)).toEqual([500, 1]);
});

test('a batch ends at 1 MB of UTF-8', async () => {
  const { server, phone, toxicity } = await createSyncedSite();

  await phone.saveAndSync(Array.from({ length: 400 }, () => buildCommentEdit(toxicity, '語'.repeat(1000))));

  const byteCounts = phone.network.requests.map(({ body }) => Buffer.byteLength(body));
  expect(Math.max(...byteCounts)).toBeLessThan(2 ** 20);
  expect(server.tables.comments.size).toBe(400);
});

describe('when two phones change the same onset date', () => {
  async function changeOnBothPhones() {
    const site = await createSyncedSite();
    const secondPhone = await openSecondPhone(site.server);
    await site.phone.updateToxicity(site.toxicity, { onsetDate: '2026-11-29' });
    await secondPhone.updateToxicity(site.toxicity, { onsetDate: '2026-11-30' });
    for (const { engine } of [secondPhone, site.phone, secondPhone]) await engine.syncNow();
    return { ...site, secondPhone };
  }

  test('both end with the value that reached the server last', async () => {
    const { phone, secondPhone, toxicity } = await changeOnBothPhones();

    expect(await phone.readToxicity(toxicity)).toMatchObject({ onsetDate: '2026-11-29' });
    expect(await secondPhone.readToxicity(toxicity)).toMatchObject({ onsetDate: '2026-11-29' });
  });

  test('the conflict is still listed after a relaunch', async () => {
    const { phone } = await changeOnBothPhones();

    expect((await phone.relaunch()).engine.getConflicts()).toMatchObject([
      { payload: { onsetDate: '2026-11-29' } },
    ]);
  });

  test('a dismissed conflict stays dismissed', async () => {
    const { phone } = await changeOnBothPhones();

    await phone.engine.dismissConflict(phone.engine.getConflicts()[0]!.id);

    expect((await phone.relaunch()).engine.getConflicts()).toEqual([]);
  });
});

test('a toxicity stays struck when an offline phone edits it and adds a score, and the server gets both', async () => {
  const { server, phone, toxicity } = await createSyncedSite();
  const secondPhone = await openSecondPhone(server);
  await secondPhone.saveAndSync([
    buildStrikeEdit('toxicities', await phone.readToxicity(toxicity), 'entered twice'),
  ]);
  await phone.updateToxicity(toxicity, { serious: true });

  await phone.saveAndSync([buildScoreEdit(toxicity)]);

  expect(await phone.readToxicity(toxicity)).toMatchObject({ status: 'struck', serious: false });
  expect(phone.engine.getConflicts()[0]).toMatchObject({ payload: { serious: true } });
  expect(server.tables.scoreEntries.size).toBe(1);
});

describe('a phone whose clock is two days ahead', () => {
  test('reports the offset', async () => {
    const phone = await (await createSyncedSite()).phone.relaunch({ clockOffsetMs: TWO_DAYS_MS });

    await phone.engine.syncNow();

    expect(phone.engine.getStatus().clockOffsetMs! / TWO_DAYS_MS).toBeCloseTo(1);
  });

  test('wins no conflict by that', async () => {
    const { server, toxicity, ...site } = await createSyncedSite();
    const phone = await site.phone.relaunch({ clockOffsetMs: TWO_DAYS_MS });
    const secondPhone = await openSecondPhone(server);
    await phone.updateToxicity(toxicity, { onsetDate: '2026-11-29' });
    await secondPhone.updateToxicity(toxicity, { onsetDate: '2026-11-30' });

    for (const { engine } of [phone, secondPhone, phone]) await engine.syncNow();

    expect(await phone.readToxicity(toxicity)).toMatchObject({ onsetDate: '2026-11-30' });
  });
});

test('a clock that is four minutes behind is not reported', async () => {
  const phone = await (await createSyncedSite()).phone.relaunch({ clockOffsetMs: -4 * 60 * 1000 });

  await phone.engine.syncNow();

  expect(phone.engine.getStatus()).toMatchObject({ syncError: null, clockOffsetMs: null });
});
