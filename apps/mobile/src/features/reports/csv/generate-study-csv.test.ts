import { createApiClient } from '@/api/api-client';
import { buildNewGradeEdits } from '@/features/adverse-events/forms/new-grade-form';
import { UNCANCELLED_TASK } from '@/features/reports/report.fixtures';
import { buildStrikeEdit } from '@/sync/edits';

import { STUDY, USERS } from '../../../../../../dev/in-memory-server/fixed-site';
import { createScriptedApi } from '../../../../../../dev/stand-ins/scripted-api';
import {
  buildDrugEdit,
  buildPatientEdit,
  buildScoreEdit,
  buildToxicityEdit,
} from '../../../../../../dev/testing/sync/sample-edits';
import { createSyncedSite, type TestPhone } from '../../../../../../dev/testing/sync/test-phone';
import { buildCsvFileName, type CsvKind, generateStudyCsv } from './generate-study-csv';

/** Exports with an unreachable API, and returns the named columns of each row. No test value has a comma. */
async function exportColumns({ engine }: TestPhone, kind: CsvKind, columnNames: string[]) {
  const source = { engine, api: createApiClient(createScriptedApi()), userId: USERS.coordinator.id };
  let text = '';
  for await (const chunk of generateStudyCsv(kind, { source, study: STUDY, control: UNCANCELLED_TASK }))
    text += chunk;
  const [headings, ...rows] = text
    .trim()
    .replaceAll('"', '')
    .split('\r\n')
    .map((line) => line.split(','));
  return rows.map((cells) => columnNames.map((name) => cells[headings!.indexOf(name)]));
}

async function createSiteWithTwoGrades() {
  const { phone, toxicity } = await createSyncedSite();
  await phone.updateToxicity(toxicity, { resolvedDate: '2026-12-20', outcome: 'recovered' });
  await phone.saveAndSync([
    buildScoreEdit(toxicity, { grade: 1, assessedOn: '2026-12-02' }),
    buildScoreEdit(toxicity, { grade: 3, assessedOn: '2026-12-10' }),
  ]);
  return phone;
}

test('an adverse event has one row for each grade period', async () => {
  const phone = await createSiteWithTwoGrades();

  expect(await exportColumns(phone, 'adverse-events', ['AESEQ', 'AETOXGR', 'AESTDTC', 'AEENDTC'])).toEqual([
    ['1', '1', '2026-12-01', '2026-12-10'],
    ['2', '3', '2026-12-10', '2026-12-20'],
  ]);
});

test('only the last period has the outcome of the event', async () => {
  const phone = await createSiteWithTwoGrades();

  expect(await exportColumns(phone, 'adverse-events', ['AEOUT'])).toEqual([
    ['NOT RECOVERED/NOT RESOLVED'],
    ['RECOVERED/RESOLVED'],
  ]);
});

test('a fatal event ends on the date of death', async () => {
  const { phone, toxicity } = await createSyncedSite();
  const ids = { scoreId: 'score', commentId: 'comment', reportCommentId: 'report comment' };
  const values = { grade: 5, assessedOn: '2026-12-10', comment: null };
  await phone.saveAndSync(buildNewGradeEdits(await phone.readToxicity(toxicity), ids, values));

  expect(await exportColumns(phone, 'adverse-events', ['AEOUT', 'AEENDTC'])).toEqual([
    ['FATAL', '2026-12-10'],
  ]);
});

test('an event with no active score has a row without a grade', async () => {
  const { phone } = await createSyncedSite();

  expect(await exportColumns(phone, 'adverse-events', ['AETERM', 'AETOXGR'])).toEqual([['Nausea', '']]);
});

test('the subject IDs 001017 and 1017 become distinct text', async () => {
  const { phone } = await createSyncedSite();
  const patients = ['1017', '001017'].map((subjectId) => buildPatientEdit({ subjectId }));
  await phone.saveAndSync(patients.flatMap((patient) => [patient, buildDrugEdit(patient)]));

  expect(await exportColumns(phone, 'drugs', ['USUBJID'])).toEqual([['BMT-2701_001017'], ['BMT-2701_1017']]);
});

test('a row says whether the server has it', async () => {
  const { phone, patient } = await createSyncedSite();
  await phone.engine.saveEdits([buildToxicityEdit(patient)]);

  expect(await exportColumns(phone, 'adverse-events', ['SYNC_STATE'])).toEqual([['synced'], ['pending']]);
});

test('an unsent strike removes its row and marks the file name', async () => {
  const { phone, toxicity } = await createSyncedSite();
  await phone.engine.saveEdits([
    buildStrikeEdit('toxicities', await phone.readToxicity(toxicity), 'duplicate'),
  ]);

  expect(await exportColumns(phone, 'adverse-events', ['AETERM'])).toEqual([]);
  expect(buildCsvFileName('adverse-events', phone.engine, STUDY)).toContain('_not-synced_');
});
