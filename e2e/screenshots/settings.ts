import { readUnlockCode } from '../support/account-steps';
import { captureScene } from '../support/capture-scene';
import { test } from '../support/fixtures';
import { fillFields, getVisibleText, tapButton, tapSheetButton } from '../support/page-steps';

test('home, profile and about', async ({ openPhone, site }) => {
  const page = await openPhone(site.admin, { path: '/settings' });
  await getVisibleText(page, 'Up to date').waitFor();
  await captureScene(page, 'settings-home');

  await tapButton(page, 'Sign out');
  await captureScene(page, 'settings-sign-out');
  await tapSheetButton(page, 'Cancel');

  await tapButton(page, 'About and criteria');
  await captureScene(page, 'settings-about');
  await tapButton(page, 'Back');

  await tapButton(page, /^Site Administrator/);
  await captureScene(page, 'settings-profile');

  await tapButton(page, 'Change name');
  await captureScene(page, 'settings-name');
  await tapSheetButton(page, 'Cancel');

  await tapButton(page, 'Change password');
  await captureScene(page, 'settings-password');
});

test('identifiers', async ({ openPhone, site }) => {
  const page = await openPhone(site.admin, { path: '/settings/identifiers' });
  await getVisibleText(page, 'Unlocked on this phone').waitFor();
  await captureScene(page, 'settings-identifiers');

  await tapButton(page, 'Show pairing code');
  await readUnlockCode(page);
  await captureScene(page, 'settings-pairing');
  await tapSheetButton(page, 'Done');

  await tapButton(page, 'Replace recovery code');
  await captureScene(page, 'settings-recovery-code');
});

test('locked identifiers', async ({ openPhone, site }) => {
  const page = await openPhone(site.admin, { path: '/settings/identifiers', isUnlocked: false });
  await getVisibleText(page, 'Locked on this phone').waitFor();
  await captureScene(page, 'settings-identifiers-locked');

  await tapButton(page, 'Unlock with a code');
  await captureScene(page, 'settings-unlock');
});

test('studies', async ({ openPhone, sampleSite }) => {
  const page = await openPhone(sampleSite.members.admin, { path: '/settings/studies' });
  await getVisibleText(page, 'Add study').waitFor();
  await captureScene(page, 'settings-studies');

  await tapButton(page, /BMT-2701/);
  await captureScene(page, 'settings-study');

  await tapButton(page, 'Edit study');
  await page.getByRole('radio', { name: 'MAGIC' }).click();
  await captureScene(page, 'settings-study-form');
});

test('stay informed', async ({ openPhone, site }) => {
  const page = await openPhone(site.admin, { path: '/forms/stay-informed' });
  await fillFields(page, { 'NPI (optional)': '1234567893' });
  await getVisibleText(page, 'EXAMPLE PROVIDER').waitFor();
  await captureScene(page, 'settings-stay-informed');

  await fillFields(page, { 'NPI (optional)': '2222222228' });
  await getVisibleText(page, 'The lookup did not work').waitFor();
  await captureScene(page, 'settings-stay-informed-lookup-failed');
});

test('link to record system', async ({ openPhone, site }) => {
  const page = await openPhone(site.admin, { path: '/settings/link' });
  await getVisibleText(page, 'Connect your systems').waitFor();
  await captureScene(page, 'settings-link-empty');

  await tapButton(page, 'Request a link');
  await fillFields(page, {
    'Record system': 'Hospital EHR',
    Message: 'Please send BMT-2701’s adverse events to our record system every night.',
  });
  await captureScene(page, 'settings-link-form');

  await tapButton(page, 'Send request');
  await getVisibleText(page, 'Received').waitFor();
  await captureScene(page, 'settings-link-sent');
});
