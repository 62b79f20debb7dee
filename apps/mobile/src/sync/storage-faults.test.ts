import { USERS } from '../../../../dev/in-memory-server/fixed-site';
import {
  buildCommentEdit,
  buildDrugEdit,
  buildPatientEdit,
  buildScoreEdit,
} from '../../../../dev/testing/sync/sample-edits';
import { createSyncedSite, openSecondPhone, type TestPhone } from '../../../../dev/testing/sync/test-phone';
import { buildStrikeEdit, buildUpdateEdits } from './edits';
import { UnreadableRecordsError } from './local-copy/local-copy';
import { removeLocalCopy } from './remove-local-copy';
import { UnknownFormatError } from './storage/format-version';

function overwriteValues({ storage }: TestPhone, keyFragment: string, text: string) {
  const keys = storage.findKeys(keyFragment);
  expect(keys).not.toEqual([]);
  for (const key of keys) storage.values.set(key, text);
}

describe('saving', () => {
  test('one user action is one write', async () => {
    const { phone, toxicity } = await createSyncedSite();

    await phone.engine.saveEdits([buildScoreEdit(toxicity), buildCommentEdit(toxicity)]);

    expect(phone.storage.writtenKeys).toHaveLength(1);
  });

  test('the same action three times at once stores it once', async () => {
    const { phone, toxicity } = await createSyncedSite();
    const edits = [
      buildScoreEdit(toxicity),
      buildStrikeEdit('toxicities', await phone.readToxicity(toxicity), 'wrong patient'),
    ];

    await Promise.all([1, 2, 3].map(() => phone.engine.saveEdits(edits)));

    expect(phone.engine.getOutboxItems()).toMatchObject(edits);
  });

  test('an edit that equals an earlier one is stored if another action came between them', async () => {
    const { phone, patient } = await createSyncedSite();
    const firstEntry = buildDrugEdit(patient);
    await phone.saveAndSync([firstEntry, buildDrugEdit(patient, { courseId: firstEntry.recordId })]);
    async function saveStopDate(entryIndex: number, stopDate: string) {
      const entry = (await phone.readChart(patient)).drugCourses[entryIndex]!;
      await phone.engine.saveEdits(buildUpdateEdits('drugCourses', entry, { stopDate }));
    }

    await saveStopDate(0, '2026-12-20');
    await saveStopDate(1, '2026-12-25');
    await saveStopDate(0, '2026-12-20');

    expect((await phone.readChart(patient)).drugCourses[0]).toMatchObject({ stopDate: '2026-12-20' });
  });

  test('a create that reuses a record id for other values is refused', async () => {
    const { phone, toxicity } = await createSyncedSite();
    const edit = { ...toxicity, payload: { ...toxicity.payload, serious: true } };

    await expect(phone.engine.saveEdits([edit])).rejects.toThrow('already used');
  });

  test.each(['isFull', 'isUnreadable'] as const)(
    'with storage that %s rejects and leaves the outbox intact',
    async (fault) => {
      const { toxicity, ...site } = await createSyncedSite();
      const queuedEdit = buildPatientEdit({ subjectId: 'S-002' });
      await site.phone.engine.saveEdits([queuedEdit]);
      const phone = await site.phone.relaunch();
      phone.storage[fault] = true;

      await expect(phone.engine.saveEdits([buildScoreEdit(toxicity)])).rejects.toThrow();

      expect(phone.engine.getOutboxItems()).toMatchObject([queuedEdit]);
      expect((await phone.relaunch()).engine.getOutboxItems()).toMatchObject([queuedEdit]);
    },
  );
});

test('queued edits reach the server although storage is full', async () => {
  const { server, phone, toxicity } = await createSyncedSite();
  await phone.engine.saveEdits(Array.from({ length: 501 }, () => buildCommentEdit(toxicity)));
  phone.storage.isFull = true;

  await phone.engine.syncNow();

  expect(server.tables.comments.size).toBe(501);
});

describe('launch', () => {
  test('reads no patient and no retained item', async () => {
    const phone = await (await createSyncedSite()).phone.relaunch();

    expect(phone.engine.getPatientList()).toMatchObject([{ summary: { openAeCount: 1 } }]);
    expect(phone.storage.readKeys.filter((key) => /:(copy:patient|retained):/.test(key))).toEqual([]);
  });

  test.each([
    ['has another summary version', '{"summaryVersion":0,"entries":[]}'],
    ['is corrupt', '{'],
  ])('rebuilds an index that %s', async (_, text) => {
    const { phone } = await createSyncedSite();
    overwriteValues(phone, ':copy:index:', text);

    expect((await phone.relaunch()).engine.getPatientList()).toEqual(phone.engine.getPatientList());
  });

  test.each(['[{"id":', 'null', '[{}]'])('fails on the outbox entry %s', async (text) => {
    const { phone, toxicity } = await createSyncedSite();
    await phone.engine.saveEdits([buildScoreEdit(toxicity)]);
    overwriteValues(phone, ':outbox:', text);

    await expect(phone.relaunch()).rejects.toThrow('outbox:');
  });

  test('fails when storage cannot be read', async () => {
    const { phone } = await createSyncedSite();
    phone.storage.isUnreadable = true;

    await expect(phone.relaunch({ storage: phone.storage })).rejects.toThrow('unreadable');
  });

  test('fails on a newer format version', async () => {
    const { phone } = await createSyncedSite();
    overwriteValues(phone, ':formatVersion', '2');

    await expect(phone.relaunch()).rejects.toThrow(UnknownFormatError);
  });
});

describe('a corrupt patient value', () => {
  async function corruptPatient() {
    const site = await createSyncedSite();
    overwriteValues(site.phone, ':copy:patient:', '{');
    return { ...site, phone: await site.phone.relaunch() };
  }

  test('is an error, and not an empty chart', async () => {
    const { phone, patient } = await corruptPatient();

    await expect(phone.readChart(patient)).rejects.toThrow(UnreadableRecordsError);
  });

  test('is pulled again after a screen finds it', async () => {
    const { phone, patient } = await corruptPatient();
    await Promise.allSettled([phone.readChart(patient)]);

    await phone.engine.syncNow();

    expect((await phone.readChart(patient)).toxicities).toHaveLength(1);
  });

  test('is pulled again when a pull finds it', async () => {
    const { server, phone, toxicity } = await corruptPatient();
    const secondPhone = await openSecondPhone(server);
    await secondPhone.saveAndSync([buildScoreEdit(toxicity)]);

    await phone.engine.syncNow();

    expect(await phone.readChart(toxicity)).toEqual(await secondPhone.readChart(toxicity));
  });
});

test.each([':copy:state', ':historyId'])('a corrupt %s value leads to a full pull', async (keyFragment) => {
  const site = await createSyncedSite();
  overwriteValues(site.phone, keyFragment, '{');
  const phone = await site.phone.relaunch();

  await phone.engine.syncNow();

  expect(phone.network.listPullCursors().at(-1)).toBe(0);
  expect(phone.engine.getStatus()).toMatchObject({ syncError: null, missingRecordCount: 0 });
});

test('removing the local copy keeps the outbox, the retained items and the history', async () => {
  const { phone, toxicity } = await createSyncedSite();
  await phone.engine.saveEdits([buildScoreEdit(toxicity)]);

  await removeLocalCopy(phone.storage, USERS.coordinator.id);

  const names = (await phone.storage.getAllKeys()).map((key) => key.split(':')[2]);
  expect(names).toEqual(['formatVersion', 'historyId', 'outbox', 'retained']);
});
