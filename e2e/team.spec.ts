import { randomUUID } from 'node:crypto';

import { ChartBuilder } from '../dev/seed/chart-builder';
import type { TestSite } from '../dev/seed/test-site';
import { readMailedCode } from '../dev/stack/mail-catcher';
import type { ServerStack } from '../dev/stack/server-stack';
import { TEST_PASSWORD } from '../dev/test-logins';
import { readUnlockCode, signIn, submitAccount, submitUnlockCode } from './support/account-steps';
import { expect, test } from './support/fixtures';
import {
  chooseOption,
  fillFields,
  getField,
  getVisibleText,
  readStorage,
  tapButton,
  tapSheetButton,
} from './support/page-steps';
import { createChartWithMrn } from './support/site-records';

const MRN = '4481207';

const createEmail = () => `nurse+${randomUUID()}@example.org`;

async function inviteColleague(site: TestSite, stack: ServerStack) {
  const email = createEmail();
  await site.admin.api.post('/team/invite', { body: { email, role: 'coordinator' } });
  const mail = await stack.mailCatcher.takeMail(email);
  return { email, code: readMailedCode(mail), linkPath: /graftline:\/(\S+)/.exec(mail.text)![1] };
}

async function enrollPatientWithMrn(site: TestSite) {
  const chart = await createChartWithMrn(site, MRN);
  await site.admin.pushItems(chart.takeItems());
}

test('team: an invited colleague joins, pairs, finds a patient by MRN and is locked out on deactivation', async ({
  openPhone,
  site,
  stack,
}) => {
  const email = createEmail();
  await enrollPatientWithMrn(site);
  await site.admin.pushItems(new ChartBuilder(site.study.id, { subjectId: 'S-002' }).takeItems());
  const admin = await openPhone(site.admin, { path: '/settings/team' });
  const colleague = await openPhone(null);

  await test.step('the admin invites a colleague', async () => {
    await tapButton(admin, 'Invite a colleague');
    await fillFields(admin, { 'E-mail': email });
    await chooseOption(admin, 'Role', 'Investigator');
    await tapButton(admin, 'Send invitation');
    await expect(admin.getByRole('button', { name: email })).toContainText('Investigator');
  });

  await test.step('the colleague joins with the mailed code', async () => {
    const code = readMailedCode(await stack.mailCatcher.takeMail(email));
    await tapButton(colleague, 'I have an invitation code');
    await fillFields(colleague, {
      'Invitation code': code,
      'E-mail': email,
      'Name (optional)': 'Study Nurse',
      Password: TEST_PASSWORD,
    });
    await tapButton(colleague, 'Join site');
    await expect(getVisibleText(colleague, 'S-001')).toBeVisible();
    await expect(getVisibleText(admin, 'Study Nurse')).toBeVisible();
  });

  await test.step('the locked phone finds nobody by MRN', async () => {
    await colleague.getByRole('searchbox').fill(MRN);
    await expect(getVisibleText(colleague, 'S-001')).toBeHidden();
  });

  await test.step('the colleague pairs with the admin’s phone', async () => {
    await tapButton(admin, 'Back');
    await tapButton(admin, 'Patient identifiers Unlocked');
    await tapButton(admin, 'Show pairing code');
    await colleague.getByRole('tab', { name: 'Settings' }).click();
    await tapButton(colleague, 'Patient identifiers Locked');
    await tapButton(colleague, 'Unlock with a code');
    await submitUnlockCode(colleague, await readUnlockCode(admin));
    await tapSheetButton(admin, 'Done');
  });

  await test.step('the colleague finds the patient by MRN', async () => {
    await colleague.getByRole('tab', { name: 'Patients' }).click();
    await colleague.getByRole('searchbox').fill(MRN);
    await expect(getVisibleText(colleague, 'S-001')).toBeVisible();
    await expect(getVisibleText(colleague, 'S-002')).toBeHidden();
  });

  await test.step('deactivation locks the colleague out', async () => {
    await tapButton(admin, 'Back');
    await tapButton(admin, 'Team 2');
    await tapButton(admin, /^Study Nurse/);
    await tapSheetButton(admin, 'Deactivate');
    await tapSheetButton(admin, 'Deactivate member');

    await expect(colleague.getByRole('alert')).toContainText('This account was deactivated');
    expect(await readStorage(colleague)).not.toMatch(/S-001|siteKey/);
    await colleague.reload();
    await signIn(colleague, email);
    await expect(colleague.getByRole('alert')).toContainText('This account was deactivated');
  });
});

test('an invitation’s link fills in its code and address', async ({ openPhone, site, stack }) => {
  const { linkPath } = await inviteColleague(site, stack);
  const page = await openPhone(null, { path: linkPath });

  await fillFields(page, { Password: TEST_PASSWORD });
  await tapButton(page, 'Join site');

  await expect(getVisibleText(page, 'No patients yet')).toBeVisible();
});

test('an account without a site joins with the code alone', async ({ openPhone, site, stack }) => {
  const { email, code } = await inviteColleague(site, stack);
  const page = await openPhone(null, { path: '/create-account' });
  await submitAccount(page, email);

  await tapButton(page, 'I have an invitation code');
  await fillFields(page, { 'Invitation code': code });
  await tapButton(page, 'Join site');

  await expect(getVisibleText(page, 'No patients yet')).toBeVisible();
});

test('after a resend, the first code is refused and the new one joins', async ({
  openPhone,
  site,
  stack,
}) => {
  const { email, linkPath } = await inviteColleague(site, stack);
  const admin = await openPhone(site.admin, { path: '/settings/team' });
  await admin.getByRole('button', { name: email }).click();
  await tapSheetButton(admin, 'Resend invitation');
  await tapSheetButton(admin, 'Resend');
  const newCode = readMailedCode(await stack.mailCatcher.takeMail(email));
  const page = await openPhone(null, { path: linkPath });

  await fillFields(page, { Password: TEST_PASSWORD });
  await tapButton(page, 'Join site');
  await expect(page.getByRole('alert')).toContainText('This code is not correct');
  await fillFields(page, { 'Invitation code': newCode });
  await tapButton(page, 'Join site');

  await expect(getVisibleText(page, 'No patients yet')).toBeVisible();
});

test('a revoked invitation leaves the list', async ({ openPhone, site, stack }) => {
  const { email } = await inviteColleague(site, stack);
  const admin = await openPhone(site.admin, { path: '/settings/team' });

  await admin.getByRole('button', { name: email }).click();
  await tapSheetButton(admin, 'Revoke invitation');
  await tapSheetButton(admin, 'Revoke');

  await expect(admin.getByText(email)).toHaveCount(0);
});

test('a member who becomes a monitor loses the site key', async ({ openPhone, site, coordinator }) => {
  const member = await openPhone(coordinator, { path: '/settings' });
  const admin = await openPhone(site.admin, { path: '/settings/team' });

  await tapButton(admin, /^Coordinator/);
  await tapSheetButton(admin, 'Change role');
  await chooseOption(admin, 'Role', 'Monitor');
  await tapSheetButton(admin, 'Save');

  await expect(getVisibleText(member, 'Monitor · Transplant Research Unit')).toBeVisible();
  expect(await readStorage(member)).not.toContain('siteKey');
});

test('a reactivated member can sign in again', async ({ openPhone, site, coordinator }) => {
  await site.admin.api.patch('/team/members/{userId}', {
    path: { userId: coordinator.id },
    body: { isActive: false },
  });
  const admin = await openPhone(site.admin, { path: '/settings/team' });

  await tapButton(admin, /^Coordinator/);
  await tapSheetButton(admin, 'Reactivate');
  await tapSheetButton(admin, 'Reactivate member');
  await expect(getVisibleText(admin, 'Members · 2')).toBeVisible();
  const member = await openPhone(null);
  await signIn(member, coordinator.email);

  await expect(getVisibleText(member, 'No patients yet')).toBeVisible();
});

test('the only admin is told why they cannot give up the role', async ({ openPhone, site }) => {
  const admin = await openPhone(site.admin, { path: '/settings/team' });

  await tapButton(admin, /^Site Administrator/);
  await tapSheetButton(admin, 'Change role');
  await chooseOption(admin, 'Role', 'Coordinator');
  await tapSheetButton(admin, 'Save');

  await expect(admin.getByRole('alert')).toContainText('A site needs at least one active admin');
});

test('correcting an invitation’s address replaces the invitation', async ({ openPhone, site, stack }) => {
  const { email: mistypedEmail } = await inviteColleague(site, stack);
  const email = `corrected-${mistypedEmail}`;
  const admin = await openPhone(site.admin, { path: '/settings/team' });
  await admin.getByRole('button', { name: mistypedEmail }).click();

  await tapSheetButton(admin, 'Correct address or role');
  await expect(getField(admin, 'E-mail')).toHaveValue(mistypedEmail);
  await fillFields(admin, { 'E-mail': email });
  await tapButton(admin, 'Send invitation');

  await expect.poll(() => site.admin.api.get('/team')).toMatchObject({ invitations: [{ email }] });
});

test('an invitee who declines to start a new site can still join', async ({ openPhone, site, stack }) => {
  const { email, code } = await inviteColleague(site, stack);
  const page = await openPhone(null, { path: '/create-account' });
  await submitAccount(page, email);
  await fillFields(page, { 'Site name': 'Second Unit', 'First study name': 'BMT-2701' });
  await tapButton(page, 'Create site');

  await tapSheetButton(page, 'Cancel');
  await tapButton(page, 'I have an invitation code');
  await fillFields(page, { 'Invitation code': code });
  await tapButton(page, 'Join site');

  await expect(getVisibleText(page, 'No patients yet')).toBeVisible();
});
