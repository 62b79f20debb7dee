import { captureScene } from '../support/capture-scene';
import { expect } from '../support/fixtures';
import { openTab, tapButton } from '../support/page-steps';
import { expectSyncStatus, openPatient, recordFatigue, test } from '../support/sync-fixtures';

test('up to date, then offline', async ({ syncedPhone: phone }) => {
  await captureScene(phone, 'sync-up-to-date');
  await phone.context().setOffline(true);
  await openPatient(phone);
  await recordFatigue(phone);
  await openTab(phone, 'Settings');
  await expectSyncStatus(phone, '2 waiting');
  await captureScene(phone, 'sync-offline');
});

test('a subject ID enrolled twice', async ({ duplicatePhone: phone, site }) => {
  await captureScene(phone, 'sync-rejected');
  await tapButton(phone, 'Move to another patient');
  await captureScene(phone, 'sync-move');
  await tapButton(phone, 'Cancel');
  await tapButton(phone, 'Discard');
  await captureScene(phone, 'sync-discard');
  await tapButton(phone, 'Cancel');
  await openTab(phone, 'Patients');
  await tapButton(phone, 'Back');
  await expect(phone.getByText('1 change was not accepted')).toBeVisible();
  await captureScene(phone, 'sync-rejected-notice');

  await phone.goto(`/settings/studies/${site.study.id}/report`);
  await expect(phone.getByRole('heading', { name: '1 change was not accepted' })).toBeVisible();
  await captureScene(phone, 'report-rejected');
});

test('a conflict', async ({ conflictPhone: phone }) => {
  await captureScene(phone, 'sync-conflict');
});

test('a wrong clock', async ({ futureDatePhone: phone }) => {
  await captureScene(phone, 'sync-wrong-clock');
  await tapButton(phone, 'Correct');
  await captureScene(phone, 'sync-correct-date');
});

test('a restore', async ({ restoredPhone: phone }) => {
  await captureScene(phone, 'sync-restore');
});

test('a first sync', async ({ syncedPhone: phone }) => {
  await phone.context().setOffline(true);
  await phone.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.includes(':copy:')) localStorage.removeItem(key);
  });
  await phone.reload();
  await openTab(phone, 'Patients');
  await expect(phone.getByText('Not downloaded yet')).toBeVisible();
  await captureScene(phone, 'sync-first-offline');

  // The first page claims to be 40% of the site, and the second never arrives.
  await phone.route(/\/sync\?since=/, async (route) => {
    if (!route.request().url().includes('since=0')) return;
    const response = await route.fetch();
    const page = await response.json();
    await route.fulfill({ response, json: { ...page, hasMore: true, siteSequence: page.cursor / 0.4 } });
  });
  await phone.context().setOffline(false);
  await phone.reload();
  await expect(phone.getByRole('progressbar', { name: 'Downloading records' })).toHaveAttribute(
    'aria-valuenow',
    '40',
  );
  await captureScene(phone, 'sync-first');
  await phone.goto('/settings/sync');
  await expect(phone.getByText('40%')).toBeVisible();
  await captureScene(phone, 'sync-progress');
});

test('an unreadable outbox', async ({ colleaguePhone: phone, coordinator }) => {
  await phone.evaluate((userId) => localStorage.setItem(`sync:${userId}:outbox:1`, '{'), coordinator.id);
  await phone.reload();
  await expect(phone.getByText('Saved data could not be read')).toBeVisible();
  await captureScene(phone, 'sync-unreadable');
});
