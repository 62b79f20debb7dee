import type { Page } from '@playwright/test';

import { LINK_REQUEST_RECIPIENT } from '../dev/stack/server-stack';
import { TEST_RECOVERY_CODE } from '../dev/test-logins';
import { readUnlockCode, submitUnlockCode } from './support/account-steps';
import { expect, test } from './support/fixtures';
import { fillFields, getVisibleText, tapButton, tapSheetButton } from './support/page-steps';

const NPI = '1234567893';

async function attachFile(page: Page, name: string, byteCount: number) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Attach a file');
  await (await fileChooser).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.alloc(byteCount) });
}

test('a changed name appears on the profile', async ({ openPhone, site }) => {
  const page = await openPhone(site.admin, { path: '/settings/profile' });

  await tapButton(page, 'Change name');
  await fillFields(page, { Name: ' Data Manager ' });
  await tapSheetButton(page, 'Save');

  await expect(getVisibleText(page, 'Data Manager')).toBeVisible();
});

test('a study that the admin adds reaches a coordinator, who cannot edit it', async ({
  openPhone,
  site,
  coordinator,
}) => {
  const member = await openPhone(coordinator, { path: '/settings/studies' });
  const admin = await openPhone(site.admin, { path: '/settings/studies' });

  await tapButton(admin, 'Add study');
  await fillFields(admin, { 'Study name': 'Chronic GVHD Cohort', 'Protocol number (optional)': 'GVH-2604' });
  await tapButton(admin, 'Save study');

  await tapButton(member, /^Chronic GVHD Cohort/);
  await expect(getVisibleText(member, 'Protocol GVH-2604')).toBeVisible();
  await expect(member.getByRole('button', { name: 'Edit study' })).toHaveCount(0);
});

test('an admin changes a study’s acute criteria', async ({ openPhone, site }) => {
  const page = await openPhone(site.admin, { path: `/settings/studies/${site.study.id}` });

  await tapButton(page, 'Edit study');
  await page.getByRole('radio', { name: 'MAGIC' }).click();
  await tapButton(page, 'Save study');

  await expect(getVisibleText(page, 'Grading criteria')).toBeVisible();
  await expect(getVisibleText(page, 'MAGIC')).toBeVisible();
});

test('a new recovery code unlocks in place of the old one', async ({ openPhone, site }) => {
  const page = await openPhone(site.admin, { path: '/settings/identifiers' });
  await tapButton(page, 'Replace recovery code');
  const newCode = await readUnlockCode(page);
  await page.getByRole('checkbox', { name: 'I have stored this code' }).click();
  await tapButton(page, 'Replace code');
  await expect(getVisibleText(page, 'Recovery code replaced')).toBeVisible();
  const lockedPhone = await openPhone(site.admin, { path: '/forms/unlock', isUnlocked: false });

  await submitUnlockCode(lockedPhone, TEST_RECOVERY_CODE);
  await expect(lockedPhone.getByRole('alert')).toContainText('This code is not correct');
  await submitUnlockCode(lockedPhone, newCode);

  await expect(getVisibleText(lockedPhone, 'Identifiers unlocked')).toBeVisible();
});

test('a pairing code leaves the screen after 15 minutes, and a new one can be shown', async ({
  openPhone,
  coordinator,
}) => {
  const page = await openPhone(coordinator, { path: '/settings/identifiers' });
  await tapButton(page, 'Show pairing code');
  const expiredCode = await readUnlockCode(page);

  await page.clock.setSystemTime(Date.now() + 15 * 60_000);
  await expect(getVisibleText(page, expiredCode)).toBeHidden();
  await tapSheetButton(page, 'Show a new code');

  expect(await readUnlockCode(page)).not.toBe(expiredCode);
});

test('Stay informed stores the confirmed provider name and only the chosen opt-in', async ({
  openPhone,
  site,
}) => {
  const page = await openPhone(site.admin, { path: '/forms/stay-informed' });

  await fillFields(page, { Role: 'Research nurse', 'NPI (optional)': NPI });
  await page.getByRole('checkbox', { name: 'EXAMPLE PROVIDER, MD' }).click();
  await page.getByRole('checkbox', { name: 'Newsletter' }).click();
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Preferences saved')).toBeVisible();
  const { registration } = await site.admin.api.get('/registration');
  expect(registration).toMatchObject({
    providerName: 'EXAMPLE PROVIDER, MD',
    newsletterOptIn: true,
    updatesOptIn: false,
  });
});

test('Stay informed saves without a match when the NPI lookup times out', async ({
  openPhone,
  site,
  stack,
}) => {
  const page = await openPhone(site.admin, { path: '/forms/stay-informed' });
  await page.route(`${stack.apiUrl}/registration/npi/*`, () => undefined);

  await fillFields(page, { Role: 'Research nurse', 'NPI (optional)': NPI });
  await expect(getVisibleText(page, 'The lookup did not work')).toBeVisible();
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Preferences saved')).toBeVisible();
  const { registration } = await site.admin.api.get('/registration');
  expect(registration).toMatchObject({ npi: NPI, providerName: null });
});

test('a link request is mailed with its attachment and listed afterwards', async ({
  openPhone,
  site,
  stack,
}) => {
  const page = await openPhone(site.admin, { path: '/settings/link' });

  await tapButton(page, 'Request a link');
  await fillFields(page, { 'Record system': 'Hospital EHR', Message: 'Please link our adverse events.' });
  await attachFile(page, 'data dictionary.pdf', 2048);
  await tapButton(page, 'Send request');

  expect((await stack.mailCatcher.takeMail(LINK_REQUEST_RECIPIENT)).attachmentNames).toEqual([
    'data dictionary.pdf',
  ]);
  await expect(getVisibleText(page, 'Hospital EHR')).toBeVisible();
});

test('an attachment over 10 MB is refused as soon as it is picked', async ({ openPhone, site }) => {
  const page = await openPhone(site.admin, { path: '/forms/link-request' });

  await attachFile(page, 'scan.pdf', 10 * 1024 * 1024 + 1);

  await expect(page.getByRole('alert')).toContainText('This file is over 10 MB');
});
