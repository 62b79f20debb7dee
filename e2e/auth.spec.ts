import { randomUUID } from 'node:crypto';

import { ChartBuilder } from '../dev/seed/chart-builder';
import { readMailedCode } from '../dev/stack/mail-catcher';
import { TEST_PASSWORD } from '../dev/test-logins';
import { readUnlockCode, signIn, submitAccount, submitSite, submitUnlockCode } from './support/account-steps';
import { expect, test } from './support/fixtures';
import {
  fillFields,
  getField,
  getVisibleText,
  readStorage,
  tapButton,
  tapSheetButton,
} from './support/page-steps';

const NEW_PASSWORD = 'another-test-password';

const createEmail = () => `founder-${randomUUID()}@example.org`;

test('the recovery code of a new site unlocks a second phone', async ({ openPhone }) => {
  const email = createEmail();
  const firstPhone = await openPhone(null, { path: '/create-account' });
  await submitAccount(firstPhone, email);
  await submitSite(firstPhone);
  const recoveryCode = await readUnlockCode(firstPhone);

  const secondPhone = await openPhone(null);
  await signIn(secondPhone, email);
  await secondPhone.getByRole('tab', { name: 'Settings' }).click();
  await tapButton(secondPhone, 'Patient identifiers Locked');
  await tapButton(secondPhone, 'Unlock with a code');
  await submitUnlockCode(secondPhone, recoveryCode.toLowerCase().replaceAll(' ', '-'));

  await expect(getVisibleText(secondPhone, 'Unlocked on this phone')).toBeVisible();
});

test('a new site opens only after its recovery code is confirmed as stored', async ({ openPhone }) => {
  const page = await openPhone(null, { path: '/create-account' });
  await submitAccount(page, createEmail());
  await submitSite(page);

  await tapButton(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('Store the code first');
  await page.getByRole('checkbox', { name: 'I have stored this code' }).click();
  await tapButton(page, 'Continue');

  await expect(getVisibleText(page, 'No patients yet')).toBeVisible();
});

test('a site whose reply was lost shows its recovery code at the next launch', async ({
  openPhone,
  stack,
}) => {
  const page = await openPhone(null, { path: '/create-account' });
  await page.route(`${stack.apiUrl}/sites`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await submitAccount(page, createEmail());
  await submitSite(page);
  await expect(page.getByRole('alert')).toContainText('Could not reach the server');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Your recovery code' })).toBeVisible();
});

test('sign-in that takes over 10 seconds asks to try again, and the retry works', async ({
  openPhone,
  site,
  stack,
}) => {
  const page = await openPhone(null);
  await page.route(`${stack.apiUrl}/auth/login`, () => new Promise(() => undefined), { times: 1 });

  await signIn(page, site.admin.email);
  await expect(page.getByRole('alert')).toContainText('The server is taking too long');
  await tapButton(page, 'Sign in');

  await expect(getVisibleText(page, 'No patients yet')).toBeVisible();
});

test('a mailed code resets a forgotten password', async ({ openPhone, site, stack }) => {
  const page = await openPhone(null);
  await fillFields(page, { 'E-mail': site.admin.email });
  await tapButton(page, 'Forgot password?');
  await tapButton(page, 'Send code');
  const code = readMailedCode(await stack.mailCatcher.takeMail(site.admin.email));
  await fillFields(page, { 'Reset code': code, 'New password': NEW_PASSWORD });
  await tapButton(page, 'Set password and sign in');
  await expect(getVisibleText(page, 'No patients yet')).toBeVisible();

  const secondPhone = await openPhone(null);
  await signIn(secondPhone, site.admin.email, NEW_PASSWORD);

  await expect(getVisibleText(secondPhone, 'No patients yet')).toBeVisible();
});

test('a password change keeps this phone signed in and returns the other to sign-in', async ({
  openPhone,
  site,
}) => {
  const otherPhone = await openPhone(site.admin);
  const page = await openPhone(site.admin, { path: '/settings/profile' });

  await tapButton(page, 'Change password');
  await fillFields(page, { 'Current password': TEST_PASSWORD, 'New password': NEW_PASSWORD });
  await tapButton(page, 'Change password');

  await expect(getVisibleText(otherPhone, 'Your session has expired')).toBeVisible();
  await expect(getField(otherPhone, 'E-mail')).toHaveValue(site.admin.email);
  await page.goto('/settings/team');
  await expect(getVisibleText(page, 'Admin · You')).toBeVisible();
});

test('an open confirmation closes when the session ends', async ({ openPhone, site, coordinator }) => {
  const page = await openPhone(coordinator, { path: '/settings' });
  await tapButton(page, 'Sign out');
  await expect(getVisibleText(page, 'Sign out?')).toBeVisible();

  await site.admin.api.patch('/team/members/{userId}', {
    path: { userId: coordinator.id },
    body: { isActive: false },
  });

  await expect(getVisibleText(page, 'Sign out?')).toBeHidden();
});

test('signing out removes the site’s records and cache from the phone', async ({ openPhone, site }) => {
  await site.admin.pushItems(new ChartBuilder(site.study.id).takeItems());
  const page = await openPhone(site.admin, { path: '/settings/team' });
  await expect.poll(() => readStorage(page)).toContain('S-001');
  await expect.poll(() => readStorage(page)).toContain('invitations');

  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await tapSheetButton(page, 'Sign out');

  await expect(getField(page, 'E-mail')).toBeEmpty();
  expect(await readStorage(page)).not.toMatch(/S-001|invitations/);
});

test('a link to a patient opens in the Patients tab, with Back to the list', async ({
  openPhone,
  sampleSite,
}) => {
  const page = await openPhone(sampleSite.members.coordinator, {
    path: `/patients/${sampleSite.getPatientId('S-014')}`,
  });

  await expect(page.getByRole('tab', { name: 'Patients', selected: true })).toBeVisible();
  await tapButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Patients', exact: true })).toBeVisible();
});
