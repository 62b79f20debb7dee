import { USERS } from '../../../../../dev/in-memory-server/fixed-site';
import {
  buildCommentEdit,
  buildDrugEdit,
  buildScoreEdit,
} from '../../../../../dev/testing/sync/sample-edits';
import { createSyncedSite, openSecondPhone } from '../../../../../dev/testing/sync/test-phone';
import { buildConfirmEdit, buildStrikeEdit, buildUpdateEdits } from '../edits';

test('an unsent record follows the confirmed ones, with its author and no sequence', async () => {
  const { phone, toxicity } = await createSyncedSite();
  await phone.saveAndSync([buildScoreEdit(toxicity, { grade: 1 })]);

  await phone.engine.saveEdits([buildScoreEdit(toxicity, { grade: 3 })]);

  expect((await phone.readChart(toxicity)).scoreEntries).toMatchObject([
    { grade: 1, syncState: 'synced' },
    { grade: 3, syncState: 'pending', createdSequence: null, createdBy: USERS.coordinator.id },
  ]);
});

test('the patient list includes an unsent score as soon as it is saved', async () => {
  const { phone, toxicity } = await createSyncedSite();

  await phone.engine.saveEdits([buildScoreEdit(toxicity, { grade: 3 })]);

  expect(phone.engine.getPatientList()).toMatchObject([
    { summary: { highestOpenGrade: 3 }, syncState: 'pending' },
  ]);
});

describe('an unsent strike of a toxicity', () => {
  const STRIKE = { status: 'struck', struckReason: 'wrong patient', struckBy: USERS.coordinator.id };

  async function strikeToxicity() {
    const { phone, toxicity } = await createSyncedSite();
    await phone.saveAndSync([buildScoreEdit(toxicity), buildCommentEdit(toxicity)]);
    await phone.engine.saveEdits([
      buildStrikeEdit('toxicities', await phone.readToxicity(toxicity), 'wrong patient'),
    ]);
    return { phone, toxicity };
  }

  test('strikes its scores and comments', async () => {
    const { phone, toxicity } = await strikeToxicity();

    expect(await phone.readChart(toxicity)).toMatchObject({
      toxicities: [STRIKE],
      scoreEntries: [STRIKE],
      comments: [STRIKE],
    });
  });

  test('strikes a later score', async () => {
    const { phone, toxicity } = await strikeToxicity();

    await phone.engine.saveEdits([buildScoreEdit(toxicity)]);

    expect((await phone.readChart(toxicity)).scoreEntries).toMatchObject([STRIKE, STRIKE]);
  });

  test('keeps a later update from applying', async () => {
    const { phone, toxicity } = await strikeToxicity();

    await phone.updateToxicity(toxicity, { serious: true });

    expect(await phone.readToxicity(toxicity)).toMatchObject({ serious: false });
  });
});

test('a rejected strike leaves its record active', async () => {
  const error = { status: 403, code: 'forbidden', field: null, message: '' } as const;
  const { phone, toxicity } = await createSyncedSite({
    validateItem: ({ action }) => (action === 'strike' ? error : null),
  });

  await phone.saveAndSync([
    buildStrikeEdit('toxicities', await phone.readToxicity(toxicity), 'wrong patient'),
  ]);

  expect(await phone.readToxicity(toxicity)).toMatchObject({ status: 'active', syncState: 'rejected' });
});

describe('the setter of an attribution', () => {
  test.each([
    ['becomes the user who changes it', { attribution: 'definite' }, USERS.investigator],
    ['stays when another field changes', { serious: true }, USERS.coordinator],
  ] as const)('%s', async (_, fields, expectedUser) => {
    const { server, toxicity } = await createSyncedSite();
    const phone = await openSecondPhone(server);

    await phone.updateToxicity(toxicity, fields);

    expect((await phone.readToxicity(toxicity)).attributionSetBy).toBe(expectedUser.id);
  });

  test('becomes the investigator who confirms it', async () => {
    const { server, toxicity } = await createSyncedSite();
    const phone = await openSecondPhone(server);

    await phone.engine.saveEdits([buildConfirmEdit(await phone.readToxicity(toxicity))]);

    expect((await phone.readToxicity(toxicity)).attributionSetBy).toBe(USERS.investigator.id);
  });
});

describe('a drug course', () => {
  const stopDate = '2027-01-05';

  test('has an unsent stop date on each of its entries, and on no other course', async () => {
    const { phone, patient } = await createSyncedSite();
    const firstEntry = buildDrugEdit(patient);
    await phone.saveAndSync([
      firstEntry,
      buildDrugEdit(patient, { courseId: firstEntry.recordId }),
      buildDrugEdit(patient),
    ]);
    const [shownEntry] = (await phone.readChart(patient)).drugCourses;

    await phone.engine.saveEdits(buildUpdateEdits('drugCourses', shownEntry!, { stopDate }));

    expect((await phone.readChart(patient)).drugCourses).toMatchObject([
      { stopDate },
      { stopDate },
      { stopDate: null },
    ]);
  });

  test('gives its stop date to an unsent dose change', async () => {
    const { phone, patient } = await createSyncedSite();
    const firstEntry = buildDrugEdit(patient, { stopDate });

    await phone.engine.saveEdits([firstEntry, buildDrugEdit(patient, { courseId: firstEntry.recordId })]);

    expect((await phone.readChart(patient)).drugCourses).toMatchObject([{ stopDate }, { stopDate }]);
  });

  test('stays struck with an unsent dose change', async () => {
    const { phone, patient } = await createSyncedSite();
    await phone.saveAndSync([buildDrugEdit(patient)]);
    const [entry] = (await phone.readChart(patient)).drugCourses;
    await phone.saveAndSync([buildStrikeEdit('drugCourses', entry!, 'wrong drug')]);

    await phone.engine.saveEdits([buildDrugEdit(patient, { courseId: entry!.courseId })]);

    expect((await phone.readChart(patient)).drugCourses).toMatchObject([
      { status: 'struck' },
      { status: 'struck' },
    ]);
  });

  test('shows the reason of an unsent entry', async () => {
    const { phone, patient } = await createSyncedSite();

    await phone.engine.saveEdits([{ ...buildDrugEdit(patient), reason: 'high trough' }]);

    expect((await phone.readChart(patient)).drugCourses).toMatchObject([{ changeReason: 'high trough' }]);
  });
});
