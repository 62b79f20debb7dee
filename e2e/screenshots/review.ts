import { getPastDate } from '../../dev/seed/chart-builder';
import { captureScene } from '../support/capture-scene';
import { expect } from '../support/fixtures';
import { getVisibleText, tapButton } from '../support/page-steps';
import { getAuditEntry, submitSignature, test } from '../support/review-fixtures';

const LONG_TERM = 'Electrocardiogram QT corrected interval prolonged';

test('audit trails', async ({ sampleSite, openPhone }) => {
  const path = `/patients/${sampleSite.getPatientId('S-014')}`;
  const page = await openPhone(sampleSite.members.investigator, { path });
  await tapButton(page, /^Mucositis oral/);
  await expect(getVisibleText(page, 'Changed since the investigator signed')).toBeVisible();
  await captureScene(page, 'signature-state');
  await getVisibleText(page, 'an earlier version').scrollIntoViewIfNeeded();
  await captureScene(page, 'signature-history');

  await tapButton(page, 'Audit trail');
  await expect(getAuditEntry(page, 'Reviewed and signed')).toBeVisible();
  await captureScene(page, 'audit-record');

  await page.goto(`${path}/audit`);
  await expect(getAuditEntry(page, 'Reviewed and signed')).toBeVisible();
  await page.context().setOffline(true);
  await getAuditEntry(page, 'Reviewed and signed').hover();
  await page.mouse.wheel(0, 450);
  await captureScene(page, 'audit-patient-offline');
});

test('activity', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.investigator, { path: '/activity' });
  await expect(getVisibleText(page, 'Headache struck')).toBeVisible();
  await captureScene(page, 'activity-recent');

  await page.getByRole('tab', { name: 'Serious' }).click();
  await expect(getVisibleText(page, 'Sepsis')).toBeVisible();
  await captureScene(page, 'activity-serious');

  await page.getByRole('tab', { name: 'To sign' }).click();
  await captureScene(page, 'activity-to-sign');

  await tapButton(page, /^Review all/);
  await expect(page.getByRole('checkbox', { name: 'Sepsis' })).toBeVisible();
  await captureScene(page, 'sign-several');
});

test('activity at a new site', async ({ site, openPhone }) => {
  const page = await openPhone(site.admin, { path: '/activity' });
  await expect(getVisibleText(page, 'Site created')).toBeVisible();
  await captureScene(page, 'activity-new-site');

  await page.getByRole('tab', { name: 'To sign' }).click();
  await captureScene(page, 'activity-to-sign-empty');
  await page.getByRole('tab', { name: 'Serious' }).click();
  await captureScene(page, 'activity-serious-empty');
});

test('a refused signature and unsent edits', async ({ coordinator, investigator, nausea, openPhone }) => {
  const { chart } = nausea;
  const toxicityId = chart.addAdverseEvent(LONG_TERM, 2);
  await coordinator.pushItems(chart.takeItems());
  const page = await openPhone(investigator, {
    path: `/patients/${chart.patientId}/adverse-events/${toxicityId}`,
  });
  await tapButton(page, 'Sign');
  await submitSignature(page, 'not the password');
  await expect(getVisibleText(page, 'The password is not correct.')).toBeVisible();
  await captureScene(page, 'sign-wrong-password');

  chart.addScore(toxicityId, 3, getPastDate(0));
  await coordinator.pushItems(chart.takeItems());
  await submitSignature(page);
  await expect(getVisibleText(page, 'Nothing was signed.')).toBeVisible();
  await captureScene(page, 'sign-outdated');

  await tapButton(page, 'Close');
  await page.context().setOffline(true);
  await tapButton(page, 'Edit');
  await page.getByRole('switch', { name: 'Serious' }).click();
  await tapButton(page, 'Save changes');
  await tapButton(page, 'Audit trail');
  await expect(getVisibleText(page, 'unsent changes are shown')).toBeVisible();
  await captureScene(page, 'audit-unsent');

  await page.getByRole('tab', { name: 'Activity' }).click();
  await page.getByRole('tab', { name: 'Serious' }).click();
  await captureScene(page, 'activity-serious-unsent');
  await page.getByRole('tab', { name: 'To sign' }).click();
  await tapButton(page, /^Review S-001/);
  await captureScene(page, 'sign-offline');
});
