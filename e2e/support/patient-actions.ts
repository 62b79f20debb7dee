import type { Locator, Page } from '@playwright/test';

import { fillFields, tapButton, tapSheetButton } from './page-steps';

export function getPatientRow(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

export async function submitPatientForm(page: Page, textByLabel: Record<string, string>): Promise<void> {
  await fillFields(page, textByLabel);
  await tapButton(page, 'Save patient');
}

export async function choosePatientMenuItem(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Patient menu');
  await tapSheetButton(page, name);
}
