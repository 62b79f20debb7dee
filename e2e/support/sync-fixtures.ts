import type { Page } from '@playwright/test';

import { ChartBuilder, getPastDate } from '../../dev/seed/chart-builder';
import { createDatabaseBackup } from './database-backup';
import { test as baseTest, expect } from './fixtures';
import { submitPatientForm } from './patient-actions';

export const SYNC_PATH = '/settings/sync';
const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

/** Each `…Phone` fixture is an investigator's phone in that situation, on Settings › Sync. */
interface SyncFixtures {
  /** The screen of S-001's Nausea, which began five days ago. */
  eventPath: string;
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

export function pressButton(phone: Page, name: string | RegExp): Promise<void> {
  return phone.getByRole('button', { name, exact: true }).click();
}

export async function expectSyncStatus(phone: Page, status: string): Promise<void> {
  await expect(phone.getByText(status, { exact: true }).filter({ visible: true })).toBeVisible();
}

/** Starts on Patient Detail. */
export async function recordFatigue(phone: Page): Promise<void> {
  await pressButton(phone, 'Add AE');
  await pressButton(phone, 'Fatigue');
  await phone.getByRole('radio', { name: /^Grade 2/ }).click();
  await phone.getByRole('radio', { name: 'Unlikely' }).click();
  await pressButton(phone, 'Save adverse event');
  await expect(phone.getByRole('button', { name: /^Fatigue, Grade 2/ })).toBeVisible();
}

async function goOffline(phone: Page, path: string): Promise<void> {
  await phone.context().setOffline(true);
  await phone.goto(path);
}

async function reconnectPhone(phone: Page, expectedStatus: string): Promise<void> {
  await phone.goto(SYNC_PATH);
  await phone.context().setOffline(false);
  await expectSyncStatus(phone, expectedStatus);
}

async function enrollOffline(phone: Page): Promise<void> {
  await goOffline(phone, '/forms/patient');
  await submitPatientForm(phone, { 'Subject ID': 'S-002', Initials: 'MK' });
  await expect(phone.getByText('No adverse events')).toBeVisible();
}

async function changeAttributionOffline(phone: Page, eventPath: string, attribution: string): Promise<void> {
  await goOffline(phone, eventPath);
  await pressButton(phone, 'Edit');
  await phone.getByRole('radio', { name: attribution }).click();
  await pressButton(phone, 'Save changes');
  await expect(phone).toHaveURL(eventPath);
}

export const test = baseTest.extend<SyncFixtures, { hasOwnServer: boolean }>({
  // A worker fixture of their own keeps these tests off the other tests' server, which a restore would change.
  hasOwnServer: [true, { scope: 'worker' }],

  eventPath: async ({ site, coordinator }, provide) => {
    const chart = new ChartBuilder(site.study.id);
    const toxicityId = chart.addAdverseEvent('Nausea', 2, { onsetDate: getPastDate(5) });
    await coordinator.pushItems(chart.takeItems());
    await provide(`/patients/${chart.patientId}/adverse-events/${toxicityId}`);
  },

  colleaguePhone: async ({ openPhone, coordinator, eventPath: _ }, provide) => {
    const phone = await openPhone(coordinator, { path: SYNC_PATH });
    await expectSyncStatus(phone, 'Up to date');
    await provide(phone);
  },

  syncedPhone: async ({ openPhone, site, eventPath: _ }, provide) => {
    const phone = await openPhone(await site.addMember('investigator'), { path: SYNC_PATH });
    await expectSyncStatus(phone, 'Up to date');
    await provide(phone);
  },

  duplicatePhone: async ({ syncedPhone: phone, colleaguePhone }, provide) => {
    await enrollOffline(colleaguePhone);
    await enrollOffline(phone);
    await recordFatigue(phone);
    await reconnectPhone(colleaguePhone, 'Up to date');
    await reconnectPhone(phone, '1 not accepted');
    await provide(phone);
  },

  conflictPhone: async ({ syncedPhone: phone, colleaguePhone, eventPath }, provide) => {
    await changeAttributionOffline(colleaguePhone, eventPath, 'Probable');
    await changeAttributionOffline(phone, eventPath, 'Definite');
    await reconnectPhone(colleaguePhone, 'Up to date');
    await reconnectPhone(phone, '1 to review');
    await provide(phone);
  },

  futureDatePhone: async ({ syncedPhone: phone, eventPath }, provide) => {
    await phone.clock.setSystemTime(Date.now() + THREE_DAYS_MS);
    await phone.goto(eventPath);
    await pressButton(phone, 'New grade');
    await phone.getByRole('radio', { name: /^Grade 3/ }).click();
    await pressButton(phone, 'Save grade');
    await pressButton(phone, 'Review');
    await expectSyncStatus(phone, '1 not accepted');
    await provide(phone);
  },

  restoredPhone: async ({ stack, syncedPhone: phone, colleaguePhone, eventPath }, provide) => {
    const restoreBackup = await createDatabaseBackup(stack);
    for (const page of [phone, colleaguePhone]) await page.goto(getPatientPath(eventPath));
    await recordFatigue(colleaguePhone);
    await expect(phone.getByRole('button', { name: /^Fatigue, Grade 2/ })).toBeVisible();
    for (const page of [phone, colleaguePhone]) await goOffline(page, SYNC_PATH);
    await restoreBackup();
    await reconnectPhone(phone, '2 missing');
    await provide(phone);
  },
});

export function getPatientPath(eventPath: string): string {
  return eventPath.replace(/\/adverse-events\/.*/, '');
}
