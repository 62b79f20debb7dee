import type { Locator, Page } from '@playwright/test';

export function getPatientRow(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

/** Fills the open Patient Form's text fields, which are keyed by their label. */
export async function fillPatientForm(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function submitPatientForm(page: Page, textByLabel: Record<string, string>): Promise<void> {
  await fillPatientForm(page, textByLabel);
  await page.getByRole('button', { name: 'Save patient' }).click();
}

export async function choosePatientMenuItem(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Patient menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
