import { addDays } from 'date-fns/addDays';

import { getPastDate } from '../dev/seed/chart-builder';
import { expect } from './support/fixtures';
import { openTab, tapButton } from './support/page-steps';
import { getPatientRow, submitPatientForm } from './support/patient-actions';
import { pullRecords } from './support/site-records';
import { expectSyncStatus, openPatient, reconnectPhone, test } from './support/sync-fixtures';

test.describe('a subject ID that two offline phones enrolled', () => {
  test('ends as one patient after the entries are moved', async ({
    duplicatePhone: phone,
    colleaguePhone,
  }) => {
    await tapButton(phone, 'Move to another patient');
    await tapButton(phone, 'Move 2 entries');

    await expectSyncStatus(phone, 'Up to date');
    for (const page of [phone, colleaguePhone]) {
      await openTab(page, 'Patients');
      await tapButton(page, 'Back');
      await expect(getPatientRow(page, 'S-002')).toHaveText([/1 open AE/]);
    }
  });

  test('ends as two patients after the ID is corrected', async ({
    duplicatePhone: phone,
    colleaguePhone,
  }) => {
    await tapButton(phone, 'Correct');
    await submitPatientForm(phone, { 'Subject ID': 'S-003' });

    await expectSyncStatus(phone, 'Up to date');
    await openTab(colleaguePhone, 'Patients');
    await tapButton(colleaguePhone, 'Back');
    await expect(getPatientRow(colleaguePhone, 'S-003')).toContainText('1 open AE');
  });

  test('is discarded after a confirmation that lists its entries', async ({ duplicatePhone: phone }) => {
    await tapButton(phone, 'Discard');
    await expect(phone.getByRole('dialog')).toContainText(
      /Patient enrolled.*Adverse event added.*Score added/,
    );

    await tapButton(phone, 'Discard 3 changes');

    await expectSyncStatus(phone, 'Up to date');
  });
});

test('a conflict stays listed until it is dismissed', async ({ conflictPhone: phone }) => {
  await phone.reload();
  await expect(phone.getByRole('button', { name: /Attribution changed/ })).toContainText(
    'Possible → Definite',
  );

  await tapButton(phone, 'Dismiss');

  await expectSyncStatus(phone, 'Up to date');
});

test('a grade that a wrong clock dated in the future syncs once corrected', async ({
  futureDatePhone: phone,
  coordinator,
}) => {
  await expect(phone.getByRole('alert').filter({ hasText: 'clock is 3 days ahead' })).toBeVisible();
  await phone.clock.setSystemTime(Date.now());

  await tapButton(phone, 'Correct');
  await tapButton(phone, /^Date:/);
  await tapButton(phone, 'Today');
  await tapButton(phone, 'Save and resend');

  await expectSyncStatus(phone, 'Up to date');
  expect((await pullRecords(coordinator)).scoreEntries.at(-1)).toMatchObject({
    grade: 3,
    assessedOn: getPastDate(0),
  });
});

test('a death that a wrong clock dated in the future syncs once corrected', async ({
  syncedPhone: phone,
  coordinator,
}) => {
  await phone.clock.setSystemTime(addDays(new Date(), 3));
  await openPatient(phone);
  await tapButton(phone, 'Add AE');
  await tapButton(phone, 'Diarrhea');
  await phone.getByRole('radio', { name: /^Grade 5/ }).click();
  await tapButton(phone, 'Confirm grade 5');
  await phone.getByRole('radio', { name: 'Unlikely' }).click();
  await tapButton(phone, 'Save adverse event');
  await tapButton(phone, /^Diarrhea .*Grade 5/);
  await tapButton(phone, 'Review');
  await phone.clock.setSystemTime(Date.now());

  await tapButton(phone, 'Correct');
  await tapButton(phone, /^Onset/);
  await tapButton(phone, 'Today');
  await tapButton(phone, /^Site became aware/);
  await tapButton(phone, 'Now');
  await tapButton(phone, 'Save changes');
  // The server then rejects the event's end date, and after it the score's date.
  for (const itemTitle of ['Adverse event added', 'Score added']) {
    await tapButton(phone, 'Correct');
    await expect(phone.getByRole('dialog').getByText(itemTitle)).toBeVisible();
    await tapButton(phone, /^Date:/);
    await tapButton(phone, 'Today');
    await tapButton(phone, 'Save and resend');
  }

  await expectSyncStatus(phone, 'Up to date');
  const { toxicities, scoreEntries } = await pullRecords(coordinator);
  expect(toxicities.at(-1)).toMatchObject({ outcome: 'fatal', resolvedDate: getPastDate(0) });
  expect(scoreEntries.at(-1)).toMatchObject({ grade: 5, assessedOn: getPastDate(0) });
});

test('records that a restore lost are listed until their author’s phone sends them again', async ({
  restoredPhone: phone,
  colleaguePhone,
  coordinator,
}) => {
  await expect(phone.getByText(/^Fatigue, onset/)).toBeVisible();

  await reconnectPhone(colleaguePhone, 'Up to date');

  await expectSyncStatus(phone, 'Up to date');
  expect((await pullRecords(coordinator)).toxicities).toHaveLength(2);
});

test('the study report waits until a rejected change has been dealt with', async ({
  duplicatePhone: phone,
  site,
}) => {
  await phone.goto(`/settings/studies/${site.study.id}/report`);
  await expect(phone.getByRole('heading', { name: '1 change was not accepted' })).toBeVisible();

  await tapButton(phone, 'Review');
  await tapButton(phone, 'Move to another patient');
  await tapButton(phone, 'Move 2 entries');
  await tapButton(phone, 'Back');

  await expect(phone.getByText('2 of 2')).toBeVisible();
});
