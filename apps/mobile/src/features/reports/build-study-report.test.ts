import { buildStrikeEdit, buildUpdateEdits } from '@/sync/edits';

import { STUDY } from '../../../../../dev/in-memory-server/fixed-site';
import { buildPatientEdit, buildScoreEdit } from '../../../../../dev/testing/sync/sample-edits';
import { createSyncedSite, openPhone, type TestPhone } from '../../../../../dev/testing/sync/test-phone';
import { buildStudyReport, type ReportCache } from './build-study-report';
import { UNCANCELLED_TASK } from './report.fixtures';

const REJECTION = { status: 422, code: 'invalid_value', field: null, message: '' } as const;

function buildReport({ engine }: TestPhone, cache?: ReportCache) {
  return buildStudyReport(engine, { study: STUDY, filters: [], cache }, UNCANCELLED_TASK);
}

test('a patient who is off study is enrolled, and one of another study is not', async () => {
  const { phone } = await createSyncedSite();
  await phone.saveAndSync([
    buildPatientEdit({ subjectId: 'S-002', offStudyDate: '2026-12-20', offStudyReason: 'Completed' }),
    buildPatientEdit({ subjectId: 'C-001', studyId: 'another study' }),
  ]);

  expect(await buildReport(phone)).toMatchObject({ enrolledCount: 2, unsentWarning: null });
});

test('a struck patient is in no count', async () => {
  const { phone, patient } = await createSyncedSite();
  await phone.saveAndSync([
    buildStrikeEdit('patients', (await phone.readChart(patient)).patient, 'duplicate'),
  ]);

  expect(await buildReport(phone)).toMatchObject({
    enrolledCount: 0,
    events: { total: { patientCount: 0 } },
  });
});

test('an unsent score is counted, with a warning', async () => {
  const { phone, toxicity } = await createSyncedSite();
  await phone.engine.saveEdits([buildScoreEdit(toxicity, { grade: 3 })]);

  const { events, unsentWarning } = await buildReport(phone);

  expect(events.total.countsByGrade).toEqual([0, 0, 0, 1, 0, 0]);
  expect(unsentWarning).toContain('1 change waiting to sync');
});

test('there is no report while an edit of the study is rejected', async () => {
  const { phone, patient } = await createSyncedSite({
    validateItem: ({ action }) => (action === 'update' ? REJECTION : null),
  });
  const { toxicities } = await phone.readChart(patient);
  await phone.saveAndSync(buildUpdateEdits('toxicities', toxicities[0]!, { attribution: 'unrelated' }));

  await expect(buildReport(phone)).rejects.toThrow('rejected outbox item');
});

describe('a rejected enrollment', () => {
  async function rejectEnrollment(studyId: string) {
    const { phone } = await createSyncedSite({
      validateItem: ({ payload }) => ('initials' in payload && payload.initials === 'XX' ? REJECTION : null),
    });
    await phone.saveAndSync([buildPatientEdit({ initials: 'XX', studyId })]);
    return phone;
  }

  test('prevents the report of its study', async () => {
    await expect(buildReport(await rejectEnrollment(STUDY.id))).rejects.toThrow('rejected outbox item');
  });

  test('does not affect the report of another study', async () => {
    expect(await buildReport(await rejectEnrollment('another study'))).toMatchObject({ enrolledCount: 1 });
  });
});

test('there is no report before the first sync has finished', async () => {
  const { server } = await createSyncedSite();

  await expect(buildReport(await openPhone(server))).rejects.toThrow('first sync');
});

test('a recount reads only the charts that have changed', async () => {
  const { phone, patient, toxicity } = await createSyncedSite();
  await phone.saveAndSync([buildPatientEdit({ subjectId: 'S-002' })]);
  const cache: ReportCache = new WeakMap();
  await buildReport(phone, cache);
  await phone.saveAndSync([buildScoreEdit(toxicity)]);
  const readChart = jest.spyOn(phone.engine, 'readChart');

  await buildReport(phone, cache);

  expect(readChart.mock.calls).toEqual([[patient.patientId]]);
});
