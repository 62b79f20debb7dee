import { TEST_PASSWORD } from '../../dev/test-logins';
import { signIn, submitAccount } from '../support/account-steps';
import { captureScene } from '../support/capture-scene';
import { test } from '../support/fixtures';
import { fillFields, getVisibleText, tapButton } from '../support/page-steps';

test('sign-in', async ({ openPhone }) => {
  const page = await openPhone(null);
  await getVisibleText(page, 'Forgot password?').waitFor();
  await captureScene(page, 'auth-sign-in');

  await page.context().setOffline(true);
  await signIn(page, 'coordinator@example.org');
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'auth-sign-in-offline');
});

test('expired session', async ({ openPhone, site }) => {
  const page = await openPhone(site.admin);
  await site.admin.api.post('/auth/password', {
    body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
  });
  await getVisibleText(page, 'Your session has expired').waitFor();
  await captureScene(page, 'auth-expired');
});

test('new account and site', async ({ openPhone }) => {
  const page = await openPhone(null, { path: '/create-account' });
  await tapButton(page, 'Create account');
  await captureScene(page, 'auth-create-account-errors');

  await submitAccount(page, 'founder@example.org');
  await getVisibleText(page, 'Create your site').waitFor();
  await captureScene(page, 'auth-create-site');

  await fillFields(page, { 'Site name': 'Transplant Research Unit', 'First study name': 'BMT-2701' });
  await tapButton(page, 'Create site');
  await captureScene(page, 'auth-confirm-site');

  await tapButton(page, 'Start a new site');
  await getVisibleText(page, 'Your recovery code').waitFor();
  await captureScene(page, 'auth-recovery-code');
});

test('password reset', async ({ openPhone }) => {
  const page = await openPhone(null, { path: '/reset-password' });
  await fillFields(page, { 'E-mail': 'coordinator@example.org' });
  await captureScene(page, 'auth-reset');

  await tapButton(page, 'Send code');
  await getVisibleText(page, 'Check your e-mail').waitFor();
  await captureScene(page, 'auth-reset-code');
});

test('links', async ({ openPhone, site }) => {
  const path = '/join?code=7K2M-9QXD-4HTB&email=nurse%40example.org';
  const page = await openPhone(null, { path });
  await getVisibleText(page, 'Join your team').waitFor();
  await captureScene(page, 'auth-join');

  const memberPhone = await openPhone(site.admin, { path });
  await getVisibleText(memberPhone, 'You already have a site').waitFor();
  await captureScene(memberPhone, 'auth-join-as-member');

  await memberPhone.goto('/unknown');
  await getVisibleText(memberPhone, 'This link does not work').waitFor();
  await captureScene(memberPhone, 'auth-unknown-link');
});
