import { USERS } from '../../../../dev/in-memory-server/fixed-site';
import {
  buildCommentEdit,
  buildPatientEdit,
  buildScoreEdit,
  buildToxicityEdit,
} from '../../../../dev/testing/sync/sample-edits';
import {
  createSyncedSite,
  openPhone,
  openSecondPhone,
  type TestSite,
} from '../../../../dev/testing/sync/test-phone';
import { removeLocalCopy } from './remove-local-copy';

/**
 * Runs `interruptedStep` on a new site once for each storage write that it makes, killing the app before that
 * write. Yields each site with its phone relaunched.
 */
async function* killAtEachWrite<Site extends TestSite>(
  createSite: () => Promise<Site>,
  interruptedStep: (site: Site) => Promise<void>,
) {
  for (let writeCount = 0; ; writeCount += 1) {
    const site = await createSite();
    site.phone.storage.remainingWriteCount = writeCount;
    await Promise.allSettled([interruptedStep(site)]);
    if (site.phone.storage.remainingWriteCount > 0) {
      expect(writeCount).toBeGreaterThan(2);
      return;
    }
    yield { ...site, phone: await site.phone.relaunch() };
  }
}

/** Checks that one sync empties the outbox and leaves the phone equal to one that pulled from the start. */
async function expectConvergence({ server, phone }: TestSite) {
  await phone.engine.syncNow();
  const { engine: referenceEngine } = await openSecondPhone(server);

  expect(phone.engine.getOutboxItems()).toEqual([]);
  expect(new Set(phone.engine.getPatientList())).toEqual(new Set(referenceEngine.getPatientList()));
  for (const patientId of server.tables.patients.keys()) {
    expect(await phone.engine.readChart(patientId)).toEqual(await referenceEngine.readChart(patientId));
  }
}

async function createSiteWithQueuedEdits() {
  const site = await createSyncedSite({ pageSize: 2 });
  const newPatient = buildPatientEdit({ subjectId: 'S-002' });
  await site.phone.engine.saveEdits([newPatient, buildToxicityEdit(newPatient)]);
  await site.phone.updateToxicity(site.toxicity, { attribution: 'probable' });
  await site.phone.updateToxicity(site.toxicity, { attribution: 'definite' });
  await (await openSecondPhone(site.server)).saveAndSync([buildCommentEdit(site.toxicity)]);
  return site;
}

const syncPhone = ({ phone }: TestSite) => phone.engine.syncNow();
const signOut = ({ phone }: TestSite) => removeLocalCopy(phone.storage, USERS.coordinator.id);

describe('after a kill at any storage write', () => {
  test('of a sync, the saved edits are on screen before the next sync', async () => {
    for await (const { phone, toxicity } of killAtEachWrite(createSiteWithQueuedEdits, syncPhone)) {
      expect(await phone.readToxicity(toxicity)).toMatchObject({ attribution: 'definite' });
      expect(phone.engine.getPatientList().map(({ summary }) => summary.openAeCount)).toEqual([1, 1]);
    }
  });

  test('of a sync, each edit is applied once', async () => {
    for await (const site of killAtEachWrite(createSiteWithQueuedEdits, syncPhone)) {
      await expectConvergence(site);
      expect(await site.phone.readToxicity(site.toxicity)).toMatchObject({
        attribution: 'definite',
        version: 3,
      });
    }
  });

  test('of a sync, a restore of the server loses no edit', async () => {
    const createSite = async () => {
      const site = await createSiteWithQueuedEdits();
      return { ...site, restoreBackup: site.server.createBackup() };
    };

    for await (const site of killAtEachWrite(createSite, syncPhone)) {
      site.restoreBackup();
      await expectConvergence(site);
      expect(await site.phone.readToxicity(site.toxicity)).toMatchObject({
        attribution: 'definite',
        version: 3,
      });
    }
  });

  test('of a first sync, the phone gets every record', async () => {
    const createSite = async () => {
      const site = await createSiteWithQueuedEdits();
      await syncPhone(site);
      return { ...site, phone: await openPhone(site.server) };
    };

    for await (const site of killAtEachWrite(createSite, syncPhone)) await expectConvergence(site);
  });

  test('of the recovery from a restore, the phone’s edits come back and a colleague’s are reported', async () => {
    const createSite = async () => {
      const site = await createSiteWithQueuedEdits();
      const restoreBackup = site.server.createBackup();
      await (await openSecondPhone(site.server)).saveAndSync([buildScoreEdit(site.toxicity)]);
      await syncPhone(site);
      await site.phone.updateToxicity(site.toxicity, { attribution: 'unlikely' });
      restoreBackup();
      return site;
    };

    for await (const site of killAtEachWrite(createSite, syncPhone)) {
      await expectConvergence(site);
      expect(await site.phone.readToxicity(site.toxicity)).toMatchObject({
        attribution: 'unlikely',
        version: 4,
      });
      expect(site.phone.engine.getMissingRecords()).toMatchObject([{ table: 'scoreEntries' }]);
    }
  });

  test('of a sign-out, the next sign-in gets every record', async () => {
    for await (const site of killAtEachWrite(createSiteWithQueuedEdits, signOut))
      await expectConvergence(site);
  });

  test('of a sign-out, each listed patient has a readable chart', async () => {
    for await (const { phone } of killAtEachWrite(createSyncedSite, signOut)) {
      for (const { patient } of phone.engine.getPatientList()) {
        expect(await phone.engine.readChart(patient.id)).toMatchObject({ patient });
      }
    }
  });

  test('of a move to another patient, all entries have moved or none has', async () => {
    const duplicate = buildPatientEdit();
    const toxicity = buildToxicityEdit(duplicate);
    const error = { status: 409, code: 'duplicate_subject_id', field: 'subjectId', message: '' } as const;
    const createSite = async () => {
      const site = await createSyncedSite({
        validateItem: (item) => (item.recordId === duplicate.recordId ? error : null),
      });
      for (const edit of [duplicate, toxicity, buildScoreEdit(toxicity)])
        await site.phone.saveAndSync([edit]);
      return site;
    };
    const moveEntries = ({ phone, patient }: TestSite) =>
      phone.engine.moveEntries(duplicate.patientId, patient.patientId);

    for await (const { phone, patient } of killAtEachWrite(createSite, moveEntries)) {
      const patientIds = phone.engine.getOutboxItems().map((item) => item.patientId);
      expect([Array(3).fill(duplicate.patientId), Array(2).fill(patient.patientId)]).toContainEqual(
        patientIds,
      );
    }
  });
});
