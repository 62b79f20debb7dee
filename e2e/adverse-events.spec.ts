import { type Page } from '@playwright/test';

import { ChartBuilder } from '../dev/seed/chart-builder';
import { test as baseTest, expect } from './support/fixtures';

const OFFLINE_BANNER = 'Offline – changes will sync';

const test = baseTest.extend<{ patientPath: string; phone: Page }>({
  patientPath: async ({ site, coordinator }, provide) => {
    const chart = new ChartBuilder(site.study.id, { subjectId: 'S-001' });
    await coordinator.pushItems(chart.takeItems());
    await provide(`/patients/${chart.patientId}`);
  },
  phone: async ({ openPhone, coordinator, patientPath }, provide) => {
    const phone = await openPhone(coordinator, { path: patientPath });
    await expect(phone.getByText('No adverse events')).toBeVisible();
    await provide(phone);
  },
});

async function recordNausea(phone: Page) {
  await phone.getByRole('button', { name: 'Add AE' }).click();
  await phone.getByRole('button', { name: 'Nausea', exact: true }).click();
  await phone.getByRole('radio', { name: /^Grade 2/ }).click();
  await saveAsPossible(phone);
}

async function searchForTerm(phone: Page, query: string) {
  await phone.getByRole('button', { name: 'Add AE' }).click();
  await phone.getByRole('searchbox', { name: 'Search terms' }).fill(query);
}

async function saveAsPossible(phone: Page) {
  await phone.getByRole('radio', { name: 'Possible', exact: true }).click();
  await phone.getByRole('button', { name: 'Save adverse event' }).click();
}

test('acceptance 3: Nausea grade 2 with attribution "possible" shows in its row', async ({ phone }) => {
  await recordNausea(phone);

  const row = phone.getByRole('button', { name: /^Nausea .*Grade/ });
  await expect(row).toContainText('Grade 2');
  await expect(row).toContainText('Possible');
});

test('a frequent AE takes five taps from Patient Detail', async ({ phone }) => {
  let tapCount = 0;
  await phone.exposeFunction('countTap', () => (tapCount += 1));
  await phone.evaluate("addEventListener('pointerdown', () => countTap(), true)");

  await recordNausea(phone);

  await expect(phone.getByRole('button', { name: /^Nausea .*Grade 2/ })).toBeVisible();
  expect(tapCount).toBe(5);
});

test('acceptance 10: an AE added offline reaches a second phone after reconnecting', async ({
  phone,
  openPhone,
  site,
  patientPath,
}) => {
  const secondPhone = await openPhone(site.admin, { path: patientPath });
  await phone.context().setOffline(true);
  await recordNausea(phone);
  await expect(phone.getByRole('button', { name: /^Nausea .*Grade/ })).toContainText('Waiting to sync');
  await expect(phone.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(secondPhone.getByText('No adverse events')).toBeVisible();

  await phone.context().setOffline(false);

  await expect(phone.getByText(OFFLINE_BANNER)).toBeHidden();
  await expect(secondPhone.getByRole('button', { name: /^Nausea .*Grade 2/ })).toBeVisible();
});

test('a synonym finds its term ahead of a term that merely contains it', async ({ phone }) => {
  await searchForTerm(phone, 'neutropenia');

  await expect(phone.getByRole('button', { name: /Grades? \d/ }).first()).toContainText(
    'Neutrophil count decreased',
  );
});

test('an "Other, specify" term, found by browsing, is listed under its own text', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Add AE' }).click();
  await phone.getByRole('button', { name: 'Immune system disorders' }).click();
  await phone.getByRole('button', { name: 'Other, specify' }).click();
  await phone.getByLabel('Specify the event').fill('Engraftment syndrome');
  await phone.getByRole('radio', { name: /^Grade 2/ }).click();

  await saveAsPossible(phone);

  await expect(phone.getByRole('button', { name: /^Engraftment syndrome .*Grade 2/ })).toBeVisible();
});

test('a grade 5 event says that no one is alerted until it syncs', async ({ phone }) => {
  await phone.context().setOffline(true);
  await searchForTerm(phone, 'sepsis');
  await phone.getByRole('button', { name: /^Sepsis/ }).click();
  await phone.getByRole('radio', { name: /^Grade 5/ }).click();
  await phone.getByRole('button', { name: 'Confirm grade 5' }).click();
  await saveAsPossible(phone);
  await expect(phone.getByText('No one has been alerted yet')).toBeVisible();

  await phone.context().setOffline(false);

  await expect(phone.getByText('No one has been alerted yet')).toBeHidden();
});

test('closing the editor asks before it discards a grade', async ({ phone }) => {
  await searchForTerm(phone, 'headache');
  await phone.getByRole('button', { name: /^Headache/ }).click();
  await phone.getByRole('radio', { name: /^Grade 1/ }).click();
  await phone.getByRole('button', { name: 'Change term' }).click();
  await phone.getByRole('button', { name: 'Back', exact: true }).click();

  await phone.getByRole('button', { name: 'Close' }).click();

  await expect(phone.getByRole('button', { name: 'Discard' })).toBeVisible();
});
