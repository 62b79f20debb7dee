import { captureScene } from '../support/capture-scene';
import { printDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { tapButton, tapSheetButton } from '../support/page-steps';
import { submitPatientForm } from '../support/patient-actions';

test('study report', async ({ sampleSite, openPhone }) => {
  const path = `/settings/studies/${sampleSite.study.id}/report`;
  const page = await openPhone(sampleSite.members.investigator, { path });
  await tapButton(page, 'Share PDF');
  await printDocument(page, 'output/screenshots/report.pdf');
  await tapSheetButton(page, 'Close');
  await captureScene(page, 'report');

  await page.getByRole('checkbox', { name: 'Grade 3+' }).click();
  await page.getByRole('checkbox', { name: 'Related' }).click();
  await captureScene(page, 'report-filtered');

  await page.getByRole('tab', { name: 'GVHD' }).click();
  await captureScene(page, 'report-gvhd');

  await page.getByRole('tab', { name: 'Export' }).click();
  await page.route('**/audit?*', () => undefined);
  await tapButton(page, /Audit trail/);
  await captureScene(page, 'report-export');
});

test('study report with no patients, then with an unsent one', async ({ site, openPhone }) => {
  const path = `/settings/studies/${site.study.id}/report`;
  const page = await openPhone(site.admin, { path });
  await expect(page.getByText('No patients enrolled')).toBeVisible();
  await captureScene(page, 'report-empty');

  await page.context().setOffline(true);
  await page.goto('/forms/patient');
  await submitPatientForm(page, { 'Subject ID': 'S-001', Initials: 'JD' });
  await expect(page.getByRole('button', { name: 'Save patient' })).toBeHidden();
  await page.goto(path);
  await expect(page.getByText(/1 change waiting to sync, so/)).toBeVisible();
  await captureScene(page, 'report-unsent');
});
