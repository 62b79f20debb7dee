import type { Page } from '@playwright/test';

import { ChartBuilder, getPastDate } from '../../dev/seed/chart-builder';
import type { TestMember } from '../../dev/seed/test-site';
import { createDatabaseBackup } from './database-backup';
import { expect, test as baseTest } from './fixtures';
import { openTab, tapButton, tapRadio } from './page-steps';
import { getPatientRow, submitPatientForm } from './patient-actions';

const SYNC_PATH = '/settings/sync';
const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

/** Each `…Phone` fixture is an investigator's phone in that situation, on Settings › Sync. */
interface SyncFixtures {
  /** The site has patient S-001, whose Nausea began five days ago. */
  openSyncedPhone(member: TestMember): Promise<Page>;
  syncedPhone: Page;
  /** The exception: the coordinator's phone, synced. */
  colleaguePhone: Page;
  /** It enrolled S-002 with Fatigue while offline, and the colleague's enrollment of S-002 arrived first. */
  duplicatePhone: Page;
  /** It changed the attribution to Definite while offline, and the colleague changed it to Probable. */
  conflictPhone: Page;
  /** Its clock was three days ahead when it added a grade. */
  futureDatePhone: Page;
  /** It had pulled the colleague's Fatigue before a restore lost it. The colleague is offline. */
  restoredPhone: Page;
}

export async function expectSyncStatus(phone: Page, status: string): Promise<void> {
  await expect(phone.getByText(status, { exact: true }).filter({ visible: true })).toBeVisible();
}

export async function openPatient(phone: Page): Promise<void> {
  await openTab(phone, 'Patients');
  await getPatientRow(phone, 'S-001').click();
}

/** Starts on Patient Detail. */
export async function recordFatigue(phone: Page): Promise<void> {
  await tapButton(phone, 'Add AE');
  await tapButton(phone, 'Fatigue');
  await tapRadio(phone, /^Grade 2/);
  await tapRadio(phone, 'Unlikely');
  await tapButton(phone, 'Save adverse event');
  await expect(phone.getByRole('button', { name: /^Fatigue .*Grade 2/ })).toBeVisible();
}

export async function reconnectPhone(phone: Page, expectedStatus: string): Promise<void> {
  await openTab(phone, 'Settings');
  await phone.context().setOffline(false);
  await tapButton(phone, 'Sync now');
  await expectSyncStatus(phone, expectedStatus);
}

async function enrollOffline(phone: Page): Promise<void> {
  await phone.context().setOffline(true);
  await openTab(phone, 'Patients');
  await tapButton(phone, /^Add/);
  await submitPatientForm(phone, { 'Subject ID': 'S-002', Initials: 'MK' });
  await expect(phone.getByText('No adverse events')).toBeVisible();
}

async function changeAttributionOffline(phone: Page, attribution: string): Promise<void> {
  await phone.context().setOffline(true);
  await openPatient(phone);
  await tapButton(phone, /^Nausea .*Grade/);
  await tapButton(phone, 'Edit');
  await tapRadio(phone, attribution);
  await tapButton(phone, 'Save changes');
}

export const test = baseTest.extend<SyncFixtures, { hasOwnServer: boolean }>({
  // A worker fixture of their own keeps these tests off the other tests' server, which a restore would change.
  hasOwnServer: [true, { scope: 'worker' }],

  openSyncedPhone: async ({ openPhone, site, coordinator }, provide) => {
    const chart = new ChartBuilder(site.study.id);
    chart.addAdverseEvent('Nausea', 2, { onsetDate: getPastDate(5) });
    await coordinator.pushItems(chart.takeItems());
    await provide(async (member) => {
      const phone = await openPhone(member, { path: SYNC_PATH });
      await expectSyncStatus(phone, 'Up to date');
      return phone;
    });
  },

  syncedPhone: async ({ openSyncedPhone, site }, provide) =>
    provide(await openSyncedPhone(await site.addMember('investigator'))),

  colleaguePhone: async ({ openSyncedPhone, coordinator }, provide) =>
    provide(await openSyncedPhone(coordinator)),

  duplicatePhone: async ({ syncedPhone: phone, colleaguePhone }, provide) => {
    await enrollOffline(colleaguePhone);
    await enrollOffline(phone);
    await recordFatigue(phone);
    await reconnectPhone(colleaguePhone, 'Up to date');
    await reconnectPhone(phone, '1 not accepted');
    await provide(phone);
  },

  conflictPhone: async ({ syncedPhone: phone, colleaguePhone }, provide) => {
    await changeAttributionOffline(colleaguePhone, 'Probable');
    await changeAttributionOffline(phone, 'Definite');
    await reconnectPhone(colleaguePhone, 'Up to date');
    await reconnectPhone(phone, '1 to review');
    await provide(phone);
  },

  futureDatePhone: async ({ syncedPhone: phone }, provide) => {
    await phone.clock.setSystemTime(Date.now() + THREE_DAYS_MS);
    await openPatient(phone);
    await tapButton(phone, /^Nausea .*Grade/);
    await tapButton(phone, 'New grade');
    await tapRadio(phone, /^Grade 3/);
    await tapButton(phone, 'Save grade');
    await tapButton(phone, 'Review');
    await expectSyncStatus(phone, '1 not accepted');
    await provide(phone);
  },

  restoredPhone: async ({ stack, syncedPhone: phone, colleaguePhone }, provide) => {
    const restoreBackup = await createDatabaseBackup(stack);
    for (const page of [phone, colleaguePhone]) await openPatient(page);
    await recordFatigue(colleaguePhone);
    await expect(phone.getByRole('button', { name: /^Fatigue .*Grade 2/ })).toBeVisible();
    for (const page of [phone, colleaguePhone]) await page.context().setOffline(true);
    await restoreBackup();
    await reconnectPhone(phone, '2 missing');
    await provide(phone);
  },
});
