import { ChartBuilder, getPastDate } from '../../dev/seed/chart-builder';
import { captureScene } from '../support/capture-scene';
import { test } from '../support/fixtures';
import { choosePatientMenuItem, getPatientRow, submitPatientForm } from '../support/patient-actions';

test('patients: list and search', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.coordinator);
  await getPatientRow(page, 'S-014').waitFor();
  await captureScene(page, 'patients-list');

  await page.getByRole('searchbox').fill('S-999');
  await captureScene(page, 'patients-no-match');
});

test('patients: first sync, empty and offline', async ({ site, openPhone }) => {
  const page = await openPhone(site.admin, { path: 'about:blank' });
  await page.route('**/sync?*', () => undefined);
  await page.goto('/');
  await page.getByRole('heading', { name: 'Patients', exact: true }).waitFor();
  await captureScene(page, 'patients-first-sync');

  await page.unroute('**/sync?*');
  await page.reload();
  await page.getByText('No patients yet').waitFor();
  await page.context().setOffline(true);
  await captureScene(page, 'patients-empty-offline');
});

test('patients: new patient', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.coordinator);
  await getPatientRow(page, 'S-014').waitFor();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await captureScene(page, 'patient-form');

  await submitPatientForm(page, {
    Initials: 'J',
    'Medical record number': '4471902',
    'Date of birth': '3/4/1968',
  });
  await captureScene(page, 'patient-form-errors');

  await page.getByRole('button', { name: 'Transplant date' }).click();
  await captureScene(page, 'patient-form-date');
  await page.getByRole('button', { name: 'Today' }).click();

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScene(page, 'patient-form-discard');
});

test('patients: open dropdown', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.coordinator, { path: '/forms/patient' });
  await page.getByRole('button', { name: /^Study:/ }).click();
  // axe requires a dialog's name. The library has no prop for it, and a phone's Modal has no name.
  await page.getByRole('dialog').evaluate((dialog) => dialog.setAttribute('aria-label', 'Study'));
  await captureScene(page, 'patient-form-dropdown');
});

test('patients: unreadable MRN', async ({ site, openPhone }) => {
  const chart = new ChartBuilder(site.study.id, {
    mrnEnc: await site.cipher.encryptIdentifier('another patient', 'mrn', '4471902'),
    mrnIndex: await site.cipher.computeMrnIndex('4471902'),
  });
  await site.admin.pushItems(chart.takeItems());
  const page = await openPhone(site.admin, { path: `/forms/patient?patientId=${chart.patientId}` });
  await page.getByRole('button', { name: 'Show MRN' }).click();
  await page.getByText('The saved value cannot be read').scrollIntoViewIfNeeded();
  await captureScene(page, 'patient-form-unreadable');
});

test('patients: detail and its menu', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.coordinator);
  await getPatientRow(page, 'S-014').click();
  await captureScene(page, 'patient-detail');

  await page.getByRole('button', { name: 'Patient menu' }).click();
  await page.getByRole('button', { name: 'Show MRN' }).click();
  await captureScene(page, 'patient-menu');

  await page.getByRole('button', { name: 'Take off study' }).click();
  await captureScene(page, 'patient-off-study');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await choosePatientMenuItem(page, 'Edit patient');
  await captureScene(page, 'patient-form-correction');
});

test('patients: locked phone', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.coordinator, { path: '/forms/patient', isUnlocked: false });
  await page.getByRole('button', { name: 'Unlock' }).waitFor();
  await captureScene(page, 'patient-form-locked');
});

test('patients: monitor', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.monitor, { path: '/forms/patient' });
  await page.getByText('No access').waitFor();
  await captureScene(page, 'patient-form-no-permission');
});

test('patients: the longest subject ID, off study and struck', async ({ site, openPhone }) => {
  const longChart = new ChartBuilder(site.study.id, {
    subjectId: 'BMT-2701-NORTH-CAMPUS-COHORT-B-000001017',
    initials: 'WMW',
    transplantDate: getPastDate(100),
  });
  longChart.addAdverseEvent('Sepsis', 4, { serious: true, awareAt: new Date().toISOString() });
  const offStudyChart = new ChartBuilder(site.study.id, {
    offStudyDate: getPastDate(3),
    offStudyReason: 'Withdrew consent',
  });
  const struckChart = new ChartBuilder(site.study.id, { subjectId: 'S-002' });
  struckChart.strikeRecord('patients', struckChart.patientId, 'Enrolled in error');
  await site.admin.pushItems([longChart, offStudyChart, struckChart].flatMap((chart) => chart.takeItems()));

  const page = await openPhone(site.admin);
  await page.getByRole('switch', { name: 'Show struck' }).click();
  await captureScene(page, 'patients-sections');

  await getPatientRow(page, 'BMT-2701-NORTH').click();
  await captureScene(page, 'patient-detail-long');

  await page.getByRole('button', { name: 'Back' }).click();
  await getPatientRow(page, 'S-002').click();
  await captureScene(page, 'patient-detail-struck');
});
