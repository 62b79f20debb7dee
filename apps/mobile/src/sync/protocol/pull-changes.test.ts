import { USERS } from '../../../../../dev/in-memory-server/fixed-site';
import { createInMemoryServer } from '../../../../../dev/in-memory-server/in-memory-server';
import {
  buildCommentEdit,
  buildPatientEdit,
  buildScoreEdit,
} from '../../../../../dev/testing/sync/sample-edits';
import { createSyncedSite, openPhone, openSecondPhone } from '../../../../../dev/testing/sync/test-phone';
import { buildUpdateEdits } from '../edits';
import type { PullPage } from './messages';

test('a sync with nothing new is one request and writes no records', async () => {
  const { phone } = await createSyncedSite();

  await phone.engine.syncNow();

  expect(phone.network.requests).toHaveLength(1);
  expect(phone.storage.writtenKeys).toEqual([expect.stringMatching(/:copy:state$/)]);
});

test('a pull keeps the identity of the patients that it does not change', async () => {
  const { server, phone, toxicity } = await createSyncedSite();
  await phone.saveAndSync([buildPatientEdit({ subjectId: 'S-002' })]);
  const [changedEntry, unchangedEntry] = phone.engine.getPatientList();
  await (await openSecondPhone(server)).saveAndSync([buildScoreEdit(toxicity)]);

  await phone.engine.syncNow();

  expect(phone.engine.getPatientList()).toContain(unchangedEntry);
  expect(phone.engine.getPatientList()).not.toContain(changedEntry);
});

test('a record that arrives a page before its patient is kept', async () => {
  const { server, phone, patient } = await createSyncedSite({ pageSize: 1 });
  await phone.saveAndSync(
    buildUpdateEdits('patients', (await phone.readChart(patient)).patient, { initials: 'AB' }),
  );

  const secondPhone = await openSecondPhone(server);

  expect((await secondPhone.readChart(patient)).toxicities).toHaveLength(1);
});

test('a first sync reports its progress', async () => {
  const { server } = await createSyncedSite({ pageSize: 1 });
  const { engine } = await openPhone(server);
  const fractions = new Set<number | null>();
  engine.statusChanges.addListener(() => fractions.add(engine.getStatus().firstSyncProgress));

  await engine.syncNow();

  expect([...fractions]).toEqual([0, 1 / 3, 2 / 3, null]);
});

test('an interrupted long pull resumes at its last checkpoint', async () => {
  const { server, toxicity, ...site } = await createSyncedSite({ pageSize: 4 });
  await site.phone.saveAndSync([buildCommentEdit(toxicity), buildScoreEdit(toxicity)]);
  const interruptedPhone = await openPhone(server);
  interruptedPhone.network.rewritePage = (page) => {
    const comments = page.records.comments.flatMap((comment) =>
      Array.from({ length: 25_000 }, (_, index) => ({ ...comment, id: `comment-${index}` })),
    );
    interruptedPhone.network.isOffline = true;
    return { ...page, records: { ...page.records, comments } };
  };
  await interruptedPhone.engine.syncNow();
  const phone = await interruptedPhone.relaunch();

  await phone.engine.syncNow();

  const { comments, scoreEntries } = await phone.readChart(toxicity);
  expect(phone.network.listPullCursors()).toEqual([4]);
  expect([comments.length, scoreEntries.length]).toEqual([25_000, 1]);
});

test('the reply to a pull that ends after the engine has stopped is not stored', async () => {
  const { server } = await createSyncedSite();
  const phone = await openPhone(server);
  phone.network.interceptNext('GET', (forwardRequest) => phone.engine.stop().then(forwardRequest));

  await phone.engine.syncNow();

  expect(phone.storage.findKeys(':copy:')).toEqual([]);
});

describe('a user who becomes a monitor', () => {
  const CIPHERTEXT = 'Y2lwaGVydGV4dA==';

  function filterForRole(role: 'monitor' | 'coordinator') {
    return (page: PullPage): PullPage => ({
      ...page,
      members: [{ ...USERS.coordinator, role, isActive: true, sequence: page.cursor }],
      records: {
        ...page.records,
        patients: page.records.patients.map((patient) =>
          role === 'monitor' ? { ...patient, mrnEnc: null } : patient,
        ),
      },
    });
  }

  async function becomeMonitor() {
    const phone = await openPhone(createInMemoryServer());
    await phone.saveAndSync([buildPatientEdit({ mrnEnc: CIPHERTEXT })]);
    phone.network.rewritePage = filterForRole('monitor');
    await phone.engine.syncNow();
    return phone;
  }

  test('has no ciphertext left in the local copy', async () => {
    const { storage } = await becomeMonitor();

    expect(
      storage
        .findKeys(':copy:')
        .map((key) => storage.values.get(key))
        .join(),
    ).not.toContain(CIPHERTEXT);
  });

  test.each([0, 1, 2, 3, 4])(
    'gets the ciphertext back although the sync as a monitor was killed after %i writes',
    async (writeCount) => {
      const server = createInMemoryServer();
      const killedPhone = await openPhone(server);
      await killedPhone.engine.syncNow();
      await (await openSecondPhone(server)).saveAndSync([buildPatientEdit({ mrnEnc: CIPHERTEXT })]);
      killedPhone.network.rewritePage = filterForRole('monitor');
      killedPhone.storage.remainingWriteCount = writeCount;
      await killedPhone.engine.syncNow();

      const phone = await killedPhone.relaunch();
      phone.network.rewritePage = filterForRole('coordinator');
      await phone.engine.syncNow();

      expect(phone.engine.getPatientList()).toMatchObject([{ patient: { mrnEnc: CIPHERTEXT } }]);
    },
  );

  test('pulls the ciphertext again on becoming a coordinator', async () => {
    const phone = await becomeMonitor();
    phone.network.rewritePage = filterForRole('coordinator');

    await phone.engine.syncNow();

    expect(phone.engine.getPatientList()).toMatchObject([{ patient: { mrnEnc: CIPHERTEXT } }]);
  });
});
