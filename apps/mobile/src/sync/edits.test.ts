import { createSyncedSite } from '../../../../dev/testing/sync/test-phone';
import { buildUpdateEdits } from './edits';

async function readShownToxicity() {
  const { phone, toxicity } = await createSyncedSite();
  return phone.readToxicity(toxicity);
}

test('an update has only the changed fields, with what the user saw in them', async () => {
  const [edit] = buildUpdateEdits('toxicities', await readShownToxicity(), {
    attribution: 'possible',
    serious: true,
  });

  expect(edit).toEqual(
    expect.objectContaining({ version: 1, payload: { serious: true }, previousValues: { serious: false } }),
  );
});

test('an equal list and an undefined value are not changes', async () => {
  expect(
    buildUpdateEdits('toxicities', await readShownToxicity(), { seriousCriteria: [], outcome: undefined }),
  ).toEqual([]);
});

test('a changed MRN is sent with its blind index although the index is the same', async () => {
  const { phone, patient } = await createSyncedSite();
  const shownPatient = { ...(await phone.readChart(patient)).patient, mrnEnc: 'old', mrnIndex: 'index' };

  const [edit] = buildUpdateEdits('patients', shownPatient, { mrnEnc: 'new', mrnIndex: 'index' });

  expect(edit!.payload).toEqual({ mrnEnc: 'new', mrnIndex: 'index' });
});
