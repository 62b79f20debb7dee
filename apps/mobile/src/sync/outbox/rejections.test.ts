import type { ErrorCode } from '@/api/api-types';

import {
  buildCommentEdit,
  buildDrugEdit,
  buildPatientEdit,
  buildScoreEdit,
  buildToxicityEdit,
} from '../../../../../dev/testing/sync/sample-edits';
import { createSyncedSite } from '../../../../../dev/testing/sync/test-phone';
import { buildStrikeEdit, type FieldValues } from '../edits';

const FUTURE_DATE = '2099-01-01';

function createSiteThatRejects(
  isInvalid: (payload: FieldValues) => boolean,
  code: ErrorCode = 'future_date',
) {
  const error = { status: 422, code, field: null, message: '' };
  return createSyncedSite({ validateItem: ({ payload }) => (isInvalid(payload) ? error : null) });
}

describe('when item 2 of 50 is rejected', () => {
  async function pushFiftyItems() {
    const site = await createSiteThatRejects(({ onsetDate }) => onsetDate === FUTURE_DATE);
    const rejected = buildToxicityEdit(site.patient, { onsetDate: FUTURE_DATE });
    const comments = Array.from({ length: 47 }, () => buildCommentEdit(site.toxicity));
    for (const edit of [buildCommentEdit(site.toxicity), rejected, buildScoreEdit(rejected), ...comments]) {
      await site.phone.engine.saveEdits([edit]);
    }
    await site.phone.engine.syncNow();
    return { ...site, rejected, rejectedItemId: site.phone.engine.getOutboxItems()[0]!.id };
  }

  test('the independent items sync', async () => {
    const { server } = await pushFiftyItems();

    expect(server.tables.comments.size).toBe(48);
  });

  test('it is stored with its reason, and its child waits', async () => {
    const { phone } = await pushFiftyItems();

    expect((await phone.relaunch()).engine.getOutboxItems()).toMatchObject([
      { table: 'toxicities', state: 'rejected', error: { code: 'future_date' } },
      { table: 'scoreEntries', state: 'blocked' },
    ]);
  });

  test('its record and its patient are marked', async () => {
    const { phone, rejected } = await pushFiftyItems();

    expect(await phone.readToxicity(rejected)).toMatchObject({ syncState: 'rejected' });
    expect(phone.engine.getPatientList()).toMatchObject([{ syncState: 'rejected' }]);
  });

  test('the next sync sends neither it nor its child', async () => {
    const { phone } = await pushFiftyItems();

    await phone.engine.syncNow();

    expect(phone.network.listPushes()).toHaveLength(1);
  });

  test('an ordinary update corrects it, and its child follows', async () => {
    const { server, phone, rejected } = await pushFiftyItems();

    await phone.updateToxicity(rejected, { onsetDate: '2026-12-02' });
    await phone.engine.syncNow();

    expect(server.tables.toxicities.get(rejected.recordId)).toMatchObject({
      onsetDate: '2026-12-02',
      version: 1,
    });
    expect(server.tables.scoreEntries.size).toBe(1);
  });

  test('the corrected item has a new id', async () => {
    const { phone, rejected, rejectedItemId } = await pushFiftyItems();

    await phone.updateToxicity(rejected, { onsetDate: '2026-12-02' });

    expect(phone.engine.getOutboxItems().map(({ id }) => id)).not.toContain(rejectedItemId);
  });

  test('a retry sends it again with its child', async () => {
    const { phone, rejectedItemId } = await pushFiftyItems();

    await phone.engine.retryItem(rejectedItemId);
    await phone.engine.syncNow();

    expect(phone.network.listPushes()[1]!.items).toMatchObject([
      { id: rejectedItemId },
      { table: 'scoreEntries' },
    ]);
  });

  test('discarding it removes its child and nothing else', async () => {
    const { phone, toxicity, rejectedItemId } = await pushFiftyItems();
    const unrelatedScore = buildScoreEdit(toxicity);
    await phone.engine.saveEdits([unrelatedScore]);

    await phone.engine.discardItem(rejectedItemId);

    expect(phone.engine.getOutboxItems()).toMatchObject([unrelatedScore]);
  });
});

describe('a rejected update', () => {
  async function rejectUpdate() {
    const site = await createSiteThatRejects(
      ({ attribution }) => attribution === 'definite',
      'attribution_locked',
    );
    await site.phone.updateToxicity(site.toxicity, { attribution: 'definite', serious: true });
    await site.phone.engine.syncNow();
    return site;
  }

  test('loses a field that the user changes back', async () => {
    const { phone, toxicity } = await rejectUpdate();

    await phone.updateToxicity(toxicity, { attribution: 'possible' });

    expect(phone.engine.getOutboxItems()).toEqual([
      expect.objectContaining({
        state: 'pending',
        payload: { serious: true },
        previousValues: { serious: false },
      }),
    ]);
  });

  test('keeps the previous values that the user first saw', async () => {
    const { phone, toxicity } = await rejectUpdate();

    await phone.updateToxicity(toxicity, { attribution: 'probable' });

    expect(phone.engine.getOutboxItems()).toMatchObject([{ previousValues: { attribution: 'possible' } }]);
  });

  test('leaves the outbox when the user changes every field back', async () => {
    const { phone, toxicity } = await rejectUpdate();

    await phone.updateToxicity(toxicity, { attribution: 'possible', serious: false });

    expect(phone.engine.getOutboxItems()).toEqual([]);
  });
});

test('a mistake that was corrected before the push needs no review', async () => {
  const { server, phone, patient } = await createSiteThatRejects(
    ({ onsetDate }) => onsetDate === FUTURE_DATE,
  );
  const toxicity = buildToxicityEdit(patient, { onsetDate: FUTURE_DATE });
  await phone.engine.saveEdits([toxicity, buildScoreEdit(toxicity)]);
  await phone.updateToxicity(toxicity, { onsetDate: '2026-12-02' });

  await phone.engine.syncNow();

  expect(server.tables.toxicities.get(toxicity.recordId)).toMatchObject({ onsetDate: '2026-12-02' });
  expect(phone.engine.getOutboxItems()).toEqual([]);
});

test('a rejected score syncs after its date is corrected', async () => {
  const { server, phone, toxicity } = await createSiteThatRejects(
    ({ assessedOn }) => assessedOn === FUTURE_DATE,
  );
  await phone.saveAndSync([buildScoreEdit(toxicity, { assessedOn: FUTURE_DATE })]);

  await phone.engine.correctItem(phone.engine.getOutboxItems()[0]!.id, { assessedOn: '2026-12-11' });
  await phone.engine.syncNow();

  expect([...server.tables.scoreEntries.values()]).toMatchObject([{ grade: 2, assessedOn: '2026-12-11' }]);
});

test('a dose change waits for the rejected first entry of its course', async () => {
  const { server, phone, patient } = await createSiteThatRejects(({ dose }) => dose === 2);
  const firstEntry = buildDrugEdit(patient, { dose: 2 });
  await phone.saveAndSync([firstEntry]);

  await phone.saveAndSync([buildDrugEdit(patient, { courseId: firstEntry.recordId, dose: 1.5 })]);

  expect(server.tables.drugCourses.size).toBe(0);
});

test('a pending item cannot be discarded, because the server may have it', async () => {
  const { phone, toxicity } = await createSyncedSite();
  await phone.engine.saveEdits([buildScoreEdit(toxicity)]);

  await phone.engine.discardItem(phone.engine.getOutboxItems()[0]!.id);

  expect(phone.engine.getOutboxItems()).toHaveLength(1);
});

describe('moving entries to another patient', () => {
  async function moveFromDuplicate() {
    const site = await createSiteThatRejects(({ initials }) => initials === 'DUP', 'duplicate_subject_id');
    const duplicate = buildPatientEdit({ initials: 'DUP' });
    const movedToxicity = buildToxicityEdit(duplicate);
    const score = buildScoreEdit(movedToxicity);
    const strike = buildStrikeEdit('scoreEntries', { ...score, id: score.recordId }, 'wrong grade');
    await site.phone.saveAndSync([duplicate, movedToxicity, score, strike]);
    await site.phone.engine.moveEntries(duplicate.patientId, site.patient.patientId);
    await site.phone.engine.syncNow();
    return { ...site, movedToxicity };
  }

  test('syncs the entries of a patient who was enrolled twice, with their later changes', async () => {
    const { phone, patient, movedToxicity } = await moveFromDuplicate();

    expect((await phone.readChart(patient)).scoreEntries).toMatchObject([
      { toxicityId: movedToxicity.recordId, status: 'struck', syncState: 'synced' },
    ]);
  });

  test('drops the duplicate enrollment', async () => {
    const { phone } = await moveFromDuplicate();

    expect(phone.engine.getPatientList()).toMatchObject([{ patient: { initials: 'JD' } }]);
  });

  test('leaves a score whose toxicity the server has under the struck patient', async () => {
    let struckPatientId: string | null = null;
    const site = await createSiteThatRejects(
      ({ patientId }) => patientId === struckPatientId,
      'patient_struck',
    );
    struckPatientId = site.patient.patientId;
    const target = buildPatientEdit({ subjectId: 'S-002' });
    await site.phone.saveAndSync([buildScoreEdit(site.toxicity), buildDrugEdit(site.patient)]);
    await site.phone.engine.saveEdits([target]);

    await site.phone.engine.moveEntries(struckPatientId, target.patientId);
    await site.phone.engine.syncNow();

    expect([...site.server.tables.drugCourses.values()]).toMatchObject([{ patientId: target.patientId }]);
    expect(site.phone.engine.getOutboxItems()).toMatchObject([{ table: 'scoreEntries', state: 'rejected' }]);
  });
});
