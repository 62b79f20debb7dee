import type { Page } from '@playwright/test';

import { captureScene } from '../support/capture-scene';
import { test } from '../support/fixtures';
import { getVisibleText } from '../support/page-steps';

/** Replaces `pattern` in every patient's stored records. The app reads them at its next start. */
async function corruptStoredPatients(page: Page, pattern: RegExp): Promise<void> {
  await getVisibleText(page, 'Up to date').waitFor();
  // Online, the next sync would repair the local copy.
  await page.context().setOffline(true);
  await page.evaluate((searchPattern) => {
    for (const [key, value] of Object.entries<string>(localStorage)) {
      if (key.includes(':copy:patient:')) localStorage.setItem(key, value.replace(searchPattern, 'corrupt'));
    }
  }, pattern);
}

test('records that are not on the phone', async ({ sampleSite, openPhone }) => {
  const patientPath = `/patients/${sampleSite.getPatientId('S-014')}`;
  const page = await openPhone(sampleSite.members.coordinator, { path: '/settings' });
  await getVisibleText(page, 'Up to date').waitFor();

  for (const [sceneName, path] of Object.entries({
    'patient-missing': '/patients/missing',
    'acute-missing': `${patientPath}/acute-assessments/missing`,
    'drugs-missing': `${patientPath}/drug-courses/missing`,
    'settings-study-missing': '/settings/studies/missing',
  })) {
    await page.goto(path);
    await getVisibleText(page, 'not on this phone').waitFor();
    await captureScene(page, sceneName);
  }
});

test('forms that need another role', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.monitor, { path: 'about:blank' });

  for (const [sceneName, path] of Object.entries({
    'sign-no-permission': `/forms/sign?patientIds=${sampleSite.getPatientId('S-014')}`,
    'team-invitation-no-permission': '/forms/invitation',
  })) {
    await page.goto(path);
    await getVisibleText(page, 'No access').waitFor();
    await captureScene(page, sceneName);
  }
});

test('stored records that cannot be parsed', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.coordinator, { path: '/settings' });
  await corruptStoredPatients(page, /}$/);

  await page.goto(`/patients/${sampleSite.getPatientId('S-014')}`);
  await getVisibleText(page, 'Could not load this').waitFor();
  await captureScene(page, 'patient-read-error');

  await page.goto(`/settings/studies/${sampleSite.study.id}/report`);
  await getVisibleText(page, 'Could not read every patient').waitFor();
  await captureScene(page, 'report-read-error');
});

test('a crash while rendering an invalid date', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.coordinator, { path: '/settings' });
  await corruptStoredPatients(page, /\d{4}-\d\d-\d\d(?=")/g);
  // The preview reports a crash as an uncaught error, which would fail the test.
  await page.addInitScript(() => window.addEventListener('error', (event) => event.preventDefault()));

  await page.goto(`/patients/${sampleSite.getPatientId('S-014')}/timeline`);
  await getVisibleText(page, 'Something went wrong').waitFor();
  await captureScene(page, 'crash');
});
