import { ChartBuilder, getPastDate } from '../../dev/seed/chart-builder';
import { captureScene } from '../support/capture-scene';
import { test } from '../support/fixtures';
import { getVisibleText, tapButton } from '../support/page-steps';
import { getPatientRow } from '../support/patient-actions';

const LONG_SUBJECT_ID = 'BMT-2701-NORTH-CAMPUS-COHORT-B-000001017';
const LONG_STUDY_NAME = 'Post-transplant cyclophosphamide after mismatched unrelated donor transplant';
const LONG_MEMBER_NAME = 'Senior Transplant Research Nurse Coordinator';
const LONG_TERM = 'Reversible posterior leukoencephalopathy syndrome';

test('long study, subject, member and term names', async ({ site, openPhone }) => {
  const member = await site.addMember('investigator', { displayName: LONG_MEMBER_NAME });
  const study = await site.admin.api.post('/studies', {
    body: { name: LONG_STUDY_NAME, acuteCriteria: 'magic' },
  });
  const chart = new ChartBuilder(study.id, {
    subjectId: LONG_SUBJECT_ID,
    initials: 'WMW',
    transplantDate: getPastDate(1100),
  });
  chart.addAdverseEvent(LONG_TERM, 4, { serious: true, awareAt: new Date().toISOString() });
  await member.pushItems(chart.takeItems());

  const page = await openPhone(member);
  await getPatientRow(page, LONG_SUBJECT_ID).waitFor();
  await captureScene(page, 'long-patients');

  await getPatientRow(page, LONG_SUBJECT_ID).click();
  await page.getByRole('tab', { name: 'Chronic GVHD' }).click();
  await captureScene(page, 'long-chronic-empty');
  await page.getByRole('tab', { name: 'Acute GVHD' }).click();
  await tapButton(page, /^Assess/);
  await captureScene(page, 'long-acute-form');
  await tapButton(page, 'Close');

  await page.getByRole('tab', { name: 'Activity' }).click();
  await getVisibleText(page, 'Patient enrolled').waitFor();
  await captureScene(page, 'long-activity');
  await page.getByRole('tab', { name: 'Serious' }).click();
  await captureScene(page, 'long-activity-serious');
  await page.getByRole('tab', { name: 'To sign' }).click();
  await captureScene(page, 'long-activity-to-sign');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScene(page, 'long-settings');
  await tapButton(page, /^Studies/);
  await tapButton(page, new RegExp(LONG_STUDY_NAME));
  await captureScene(page, 'long-study');
  await tapButton(page, /^Study report/);
  await page.getByRole('group', { name: LONG_TERM }).waitFor();
  await captureScene(page, 'long-report');
});
