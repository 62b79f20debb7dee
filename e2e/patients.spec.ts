import { randomUUID } from 'node:crypto';

import { ChartBuilder } from '../dev/seed/chart-builder';
import type { TestSite } from '../dev/seed/test-site';
import { dumpTables } from '../dev/stack/database';
import { TEST_RECOVERY_CODE } from '../dev/test-logins';
import { submitAccount, submitSite, submitUnlockCode } from './support/account-steps';
import { expect, test } from './support/fixtures';
import { fillFields, getField, readStorage, tapButton } from './support/page-steps';
import { choosePatientMenuItem, getPatientRow, submitPatientForm } from './support/patient-actions';
import { createChartWithMrn, pullRecords } from './support/site-records';

const MRN = '447190286';
const NEW_PATIENT = { 'Subject ID': 'S-001', Initials: 'JD' };

async function pullPatients(site: TestSite) {
  return (await pullRecords(site.admin)).patients;
}

/** Returns the path of the patient's screen. */
async function enrollThroughApi(site: TestSite, subjectId = 'S-001', mrn = MRN) {
  const chart = await createChartWithMrn(site, mrn, subjectId);
  await site.admin.pushItems(chart.takeItems());
  return `/patients/${chart.patientId}`;
}

test('acceptance 1: a new account with a new site sees "No patients yet"', async ({ openPhone }) => {
  const page = await openPhone(null);

  await tapButton(page, 'Create account');
  await expect(getField(page, 'Name (optional)')).toBeVisible();
  await submitAccount(page, `admin-${randomUUID()}@example.org`);
  await submitSite(page);
  await page.getByRole('checkbox', { name: 'I have stored this code' }).click();
  await tapButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'No patients yet' })).toBeVisible();
});

test('acceptance 2: a saved patient is listed, and no plaintext identifier is sent or stored', async ({
  stack,
  site,
  coordinator,
  openPhone,
}) => {
  const page = await openPhone(coordinator);
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));

  await tapButton(page, 'Add patient');
  await submitPatientForm(page, {
    ...NEW_PATIENT,
    'Medical record number': MRN,
    'Date of birth': '23 Apr 1968',
  });
  await tapButton(page, 'Back');

  await expect(getPatientRow(page, 'S-001 · JD')).toHaveAccessibleName(/No open AEs$/);
  const [patient] = await pullPatients(site);
  expect(await site.cipher.decryptIdentifier(patient!.id, 'mrn', patient!.mrnEnc!)).toBe(MRN);
  expect(await site.cipher.decryptIdentifier(patient!.id, 'dob', patient!.dobEnc!)).toBe('1968-04-23');

  const textByStore = {
    database: JSON.stringify(await dumpTables(stack.databaseUrl)),
    requests: requests.join('\n'),
    asyncStorage: await readStorage(page),
  };
  for (const [storeName, text] of Object.entries(textByStore)) {
    expect(text, `${storeName} holds the patient`).toContain(patient!.mrnEnc);
    for (const plaintext of [MRN, btoa(MRN), '1968-04-23', '23 Apr 1968', btoa('1968-04-2')]) {
      expect(text, `${storeName} holds no plaintext`).not.toContain(plaintext);
    }
  }
});

test('an MRN finds its patient offline, and its leading zeros count', async ({ site, openPhone }) => {
  await enrollThroughApi(site, 'S-001', '001017');
  await enrollThroughApi(site, 'S-002', '1017');
  const page = await openPhone(site.admin);
  await expect(getPatientRow(page, 'S-00')).toHaveCount(2);
  await page.context().setOffline(true);

  await page.getByRole('searchbox').fill(' 00-1017');

  await expect(getPatientRow(page, 'S-00')).toHaveText([/S-001/]);
});

test('identifiers stay masked until they are tapped', async ({ site, openPhone }) => {
  const page = await openPhone(site.admin, { path: await enrollThroughApi(site) });
  await tapButton(page, 'Patient menu');
  await expect(page.getByRole('dialog')).not.toContainText(MRN);

  await tapButton(page, /^Show MRN/);

  await expect(page.getByRole('dialog')).toContainText(MRN);
});

test('a corrected MRN finds the patient on a second phone', async ({ site, coordinator, openPhone }) => {
  const page = await openPhone(coordinator, { path: await enrollThroughApi(site) });
  const secondPage = await openPhone(site.admin);
  await choosePatientMenuItem(page, 'Edit patient');
  await expect(page.getByRole('heading', { name: 'Edit patient' })).toBeVisible();
  await tapButton(page, /^Show MRN/);

  await submitPatientForm(page, { Initials: 'JB', 'Medical record number': '5508113' });

  await secondPage.getByRole('searchbox').fill('5508113');
  await expect(getPatientRow(secondPage, 'S-001 · JB')).toBeVisible();
});

test('a correction on a locked phone keeps the stored identifiers', async ({ site, openPhone }) => {
  const page = await openPhone(site.admin, { path: await enrollThroughApi(site), isUnlocked: false });
  const { mrnEnc, mrnIndex } = (await pullPatients(site))[0]!;
  await choosePatientMenuItem(page, 'Edit patient');

  await submitPatientForm(page, { Initials: 'JB' });

  await expect.poll(() => pullPatients(site)).toMatchObject([{ initials: 'JB', mrnEnc, mrnIndex }]);
});

test('unlocking from the form keeps what was typed', async ({ site, openPhone }) => {
  const page = await openPhone(site.admin, { isUnlocked: false });
  await tapButton(page, 'Add patient');
  await fillFields(page, NEW_PATIENT);

  await tapButton(page, 'Unlock');
  await submitUnlockCode(page, TEST_RECOVERY_CODE);
  await submitPatientForm(page, { 'Medical record number': MRN });

  const mrnIndex = await site.cipher.computeMrnIndex(MRN);
  await expect.poll(() => pullPatients(site)).toMatchObject([{ subjectId: 'S-001', mrnIndex }]);
});

test('a subject ID that the study already has is refused at its field', async ({ site, openPhone }) => {
  await enrollThroughApi(site);
  const page = await openPhone(site.admin);
  await expect(getPatientRow(page, 'S-001')).toBeVisible();
  await tapButton(page, 'Add');

  await submitPatientForm(page, NEW_PATIENT);

  await expect(page.getByRole('alert')).toContainText('S-001 · JD is already in this study');
});

test('a repeated MRN is saved after a warning that names the other patient', async ({ site, openPhone }) => {
  await enrollThroughApi(site, 'S-009');
  const page = await openPhone(site.admin);
  await expect(getPatientRow(page, 'S-009')).toBeVisible();
  await tapButton(page, 'Add');

  await submitPatientForm(page, { ...NEW_PATIENT, 'Medical record number': MRN });
  await expect(page.getByRole('dialog')).toContainText('It belongs to S-009 · JD');
  await tapButton(page, 'Save anyway');

  await expect.poll(() => pullPatients(site)).toHaveLength(2);
});

test('a patient who is taken off study moves to that section', async ({ site, openPhone }) => {
  const page = await openPhone(site.admin, { path: await enrollThroughApi(site) });

  await choosePatientMenuItem(page, 'Take off study');
  await page.getByRole('radio', { name: 'Withdrew consent' }).click();
  await tapButton(page, 'Take off study');
  await tapButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Off study · 1' })).toBeVisible();
  await expect.poll(() => pullPatients(site)).toMatchObject([{ offStudyReason: 'Withdrew consent' }]);
});

test('a patient can be put back on study', async ({ site, openPhone }) => {
  const chart = new ChartBuilder(site.study.id, { offStudyDate: '2024-03-01', offStudyReason: 'Relapse' });
  await site.admin.pushItems(chart.takeItems());
  const page = await openPhone(site.admin, { path: `/patients/${chart.patientId}` });

  await choosePatientMenuItem(page, 'Put back on study');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong patient');
  await tapButton(page, 'Put back on study');

  await expect.poll(() => pullPatients(site)).toMatchObject([{ offStudyDate: null, offStudyReason: null }]);
});

test('a struck patient is listed only under "Show struck"', async ({ site, openPhone }) => {
  const page = await openPhone(site.admin, { path: await enrollThroughApi(site) });
  await choosePatientMenuItem(page, 'Strike patient');
  await page.getByRole('radio', { name: 'Enrolled in error' }).click();
  await tapButton(page, 'Strike patient');
  await tapButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Struck · 1' })).toBeVisible();
  await expect(getPatientRow(page, 'S-001')).toBeHidden();

  await page.getByRole('switch', { name: 'Show struck' }).click();

  await expect(getPatientRow(page, 'S-001')).toContainText('Enrolled in error');
});

test('a monitor’s patient menu has only the audit trail', async ({ site, openPhone }) => {
  const page = await openPhone(await site.addMember('monitor'), { path: await enrollThroughApi(site) });

  await tapButton(page, 'Patient menu');

  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([/Audit trail/, 'Close']);
});
