import { randomUUID } from 'node:crypto';

import { type Page } from '@playwright/test';

import { getPastDate } from '../dev/seed/chart-builder';
import { readMailedCode } from '../dev/stack/mail-catcher';
import { TEST_PASSWORD } from '../dev/test-logins';
import { readUnlockCode, signIn, submitAccount, submitSite, submitUnlockCode } from './support/account-steps';
import { getDocumentField, readDocument } from './support/documents';
import { expect, test } from './support/fixtures';
import {
  chooseDate,
  chooseOption,
  fillFields,
  getVisibleText,
  openTab,
  tapButton,
  tapRadio,
  tapSheetButton,
} from './support/page-steps';
import { choosePatientMenuItem, getPatientRow, submitPatientForm } from './support/patient-actions';
import { getAuditEntry, submitSignature } from './support/review-fixtures';

async function tapButtons(phone: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await tapButton(phone, name);
}

async function joinSite(phone: Page, email: string, code: string) {
  await tapButton(phone, 'I have an invitation code');
  await fillFields(phone, { 'Invitation code': code, 'E-mail': email, Password: TEST_PASSWORD });
  await tapButton(phone, 'Join site');
}

async function enterEvent(phone: Page, term: string, grade: number) {
  await tapButtons(phone, 'Add AE', term);
  await tapRadio(phone, new RegExp(`^Grade ${grade}`));
  await tapRadio(phone, 'Possible');
}

test('a new site does a week’s work through the screens alone', async ({ openPhone, stack }) => {
  const emailsByRole = {
    Coordinator: `coordinator-${randomUUID()}@example.org`,
    Investigator: `investigator-${randomUUID()}@example.org`,
  };
  const takeCode = async (email: string) => readMailedCode(await stack.mailCatcher.takeMail(email));
  const adminPhone = await openPhone(null, { path: '/create-account' });
  const phone = await openPhone(null);

  await test.step('the admin creates the site and invites the team', async () => {
    await submitAccount(adminPhone, `admin-${randomUUID()}@example.org`);
    await submitSite(adminPhone);
    await adminPhone.getByRole('checkbox', { name: 'I have stored this code' }).click();
    await tapButton(adminPhone, 'Continue');
    await openTab(adminPhone, 'Settings');
    await tapButton(adminPhone, /^Team/);
    for (const [role, email] of Object.entries(emailsByRole)) {
      await tapButton(adminPhone, 'Invite a colleague');
      await fillFields(adminPhone, { 'E-mail': email });
      await chooseOption(adminPhone, 'Role', role);
      await tapButton(adminPhone, 'Send invitation');
    }
    await expect(getVisibleText(adminPhone, 'Until an investigator joins')).toBeVisible();
  });

  await test.step('the coordinator joins, pairs the ward’s phone and enrolls two patients', async () => {
    await joinSite(phone, emailsByRole.Coordinator, await takeCode(emailsByRole.Coordinator));
    await tapButtons(adminPhone, 'Back', /^Patient identifiers/, 'Show pairing code');
    await tapButtons(phone, 'Add patient', 'Unlock');
    await submitUnlockCode(phone, await readUnlockCode(adminPhone));
    await adminPhone.close();
    await chooseDate(phone, 'Transplant date', getPastDate(20));
    await submitPatientForm(phone, {
      'Subject ID': 'S-001',
      Initials: 'JD',
      'Medical record number': '7700001',
    });
    await tapButtons(phone, 'Back', 'Add');
    await submitPatientForm(phone, { 'Subject ID': 'S-002', Initials: 'MK' });
    await tapButton(phone, 'Back');
    await expect(getPatientRow(phone, 'S-001')).toContainText('GVHD due');
    await expect(getPatientRow(phone, 'S-002')).toHaveAccessibleName(/No open AEs$/);
  });

  await test.step('rounds done offline survive a restart', async () => {
    await phone.context().setOffline(true);
    await tapButton(phone, /^S-001/);
    await enterEvent(phone, 'Nausea', 2);
    await tapButton(phone, 'Save adverse event');
    await enterEvent(phone, 'Fatigue', 3);
    await chooseDate(phone, 'Onset', getPastDate(3));
    await expect(phone.getByText('Date of this grade')).toBeInViewport();
    await tapRadio(phone, 'At onset');
    await tapButton(phone, 'Save adverse event');
    await enterEvent(phone, 'Diarrhea', 3);
    await phone.getByRole('switch', { name: 'Serious' }).click();
    await tapButton(phone, 'Save adverse event');
    await openTab(phone, 'Acute GVHD');
    await tapButton(phone, 'Assess');
    await fillFields(phone, { 'Rash area': '30', 'Total bilirubin': '1.6', 'Stool volume': '1200' });
    await tapButtons(phone, 'Save assessment', 'Back');
    await expect(phone).toHaveURL('/');
    await phone.reload();
    await expect(getPatientRow(phone, 'S-001')).toHaveText(/SAE due.*aGVHD III.*3 open AEs/);
  });

  await test.step('a wrong patient and a wrong grade are corrected', async () => {
    await tapButtons(phone, /^S-001/, /^Nausea/, 'Strike toxicity');
    await tapRadio(phone, 'Wrong patient');
    await tapSheetButton(phone, 'Strike toxicity');
    await tapButtons(phone, 'Enter again', /^S-002/, 'Save adverse event', 'Back');
    await tapButtons(phone, /^Fatigue/, /^Strike score/);
    await tapRadio(phone, 'Wrong grade');
    await tapSheetButton(phone, 'Strike score');
    await tapButton(phone, /^Replace score/);
    await tapRadio(phone, /^Grade 2/);
    await tapButton(phone, 'Save grade');
    await expect(phone.getByRole('group', { name: /^Grade 2/ })).toContainText('Day +17');
    await expect(phone.getByRole('button', { name: 'Open patient' })).toBeHidden();
  });

  await test.step('the investigator takes the phone, and sees only a count of the unsent changes', async () => {
    await openTab(phone, 'Settings');
    await tapButton(phone, 'Sign out');
    await expect(phone.getByRole('dialog')).toContainText('No one has been alerted to the serious event');
    await tapButton(phone, 'Sign out anyway');
    await expect(getVisibleText(phone, 'when the author signs in again')).toBeVisible();
    await phone.context().setOffline(false);
    await joinSite(phone, emailsByRole.Investigator, await takeCode(emailsByRole.Investigator));
    await expect(getPatientRow(phone, 'S-001')).toContainText('No open AEs');
    await openTab(phone, 'Settings');
    await tapButton(phone, /^Sync/);
    await expect(getVisibleText(phone, '12 unsent changes on this phone')).toBeVisible();
    await tapButtons(phone, 'Back', 'Sign out');
    await tapSheetButton(phone, 'Sign out');
  });

  await test.step('the coordinator signs in again, and reports the serious event', async () => {
    await signIn(phone, emailsByRole.Coordinator);
    expect((await stack.mailCatcher.takeMail(emailsByRole.Investigator)).text).toContain('S-001');
    await openTab(phone, 'Activity');
    await openTab(phone, 'Serious · 1');
    await tapButtons(phone, /^Diarrhea/, 'Mark reported', 'Save as reported', 'Audit trail');
    await expect(getAuditEntry(phone, 'Marked reported')).not.toContainText('Waiting to sync');
  });

  await test.step('the investigator signs on their own phone', async () => {
    const investigatorPhone = await openPhone(null);
    await signIn(investigatorPhone, emailsByRole.Investigator);
    await openTab(investigatorPhone, 'Activity');
    await openTab(investigatorPhone, 'To sign · 3');
    await tapButton(investigatorPhone, 'Review all 3');
    await submitSignature(investigatorPhone);
    await expect(getAuditEntry(phone, 'Reviewed and signed')).toBeVisible();
    await investigatorPhone.close();
  });

  await test.step('a steroid taper appears on the timeline', async () => {
    await tapButtons(phone, 'Back', 'Open patient');
    await openTab(phone, 'Drugs');
    await tapButtons(phone, 'Add drug', 'Prednisone');
    await fillFields(phone, { Dose: '80' });
    await chooseOption(phone, 'Unit', 'mg');
    await chooseOption(phone, 'Route', 'Oral');
    await chooseOption(phone, 'Frequency', 'Once daily');
    await chooseDate(phone, 'Start date', getPastDate(6));
    await tapButtons(phone, 'Save drug', /^Change dose/);
    await tapRadio(phone, 'Taper');
    await fillFields(phone, { Dose: '60' });
    await tapButtons(phone, 'Save dose', 'Timeline', /^Prednisone, mg:.*60 mg/);
    await expect(phone.getByRole('group', { name: /^60 mg, current/ })).toContainText('Taper');
    await tapButtons(phone, 'Back', 'Back');
  });

  await test.step('the summary is mailed, and the patient goes off study', async () => {
    await tapButton(phone, 'E-mail summary');
    await fillFields(phone, { To: 'monitor@example.org' });
    await tapButton(phone, 'Open in mail');
    await expect(getDocumentField(phone, 'Attachment')).toContainText('S-001_summary');
    await tapSheetButton(phone, 'Close');
    await tapButton(phone, 'Close');
    await choosePatientMenuItem(phone, 'Take off study');
    await expect(phone.getByRole('dialog')).toContainText('2 adverse events stay open');
    await tapRadio(phone, 'Withdrew consent');
    await tapButton(phone, 'Take off study');
    await expect(getVisibleText(phone, 'Off study since')).toBeVisible();
  });

  await test.step('the report and the export count the corrected, signed events', async () => {
    await openTab(phone, 'Settings');
    await tapButtons(phone, /^Studies/, /^BMT-2701/, /^Study report/);
    await expect(
      phone.getByRole('group', { name: 'Fatigue, 1 of 2 patients, 50%, Grade 2: 1' }),
    ).toBeVisible();
    await openTab(phone, 'Export');
    await tapButton(phone, /^Adverse events/);
    expect((await readDocument(phone)).trim().split('\r\n').slice(1)).toEqual([
      expect.stringMatching(/S-001.*Fatigue.*"signed"/),
      expect.stringMatching(/S-001.*Diarrhea.*"signed"/),
      expect.stringMatching(/S-002.*Nausea.*"signed"/),
    ]);
  });
});
