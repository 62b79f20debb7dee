import type { Locator, Page } from '@playwright/test';

import { TEST_PASSWORD } from '../dev/test-logins';

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function tapSheetButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

// Screens lower in a stack stay in the document, hidden.
export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
}

export async function signIn(page: Page, email: string, password = TEST_PASSWORD): Promise<void> {
  await fillFields(page, { 'E-mail': email, Password: password });
  await tapButton(page, 'Sign in');
}

export async function submitAccount(page: Page, email: string): Promise<void> {
  await fillFields(page, { 'E-mail': email, Password: TEST_PASSWORD });
  await tapButton(page, 'Create account');
}

export async function submitSite(page: Page): Promise<void> {
  await fillFields(page, { 'Site name': 'Transplant Research Unit', 'First study name': 'BMT-2701' });
  await tapButton(page, 'Create site');
  await tapButton(page, 'Start a new site');
}

export function readUnlockCode(page: Page): Promise<string> {
  return getVisibleText(page, /^([0-9A-Z]{4} ){4}[0-9A-Z]{4}$/).innerText();
}

export async function submitUnlockCode(page: Page, code: string): Promise<void> {
  await fillFields(page, { 'Pairing or recovery code': code });
  await tapButton(page, 'Unlock');
}

/** The preview keeps both AsyncStorage and its secure storage stand-in in localStorage. */
export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

export async function chooseOption(page: Page, fieldLabel: string, optionLabel: string): Promise<void> {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByRole('menuitem', { name: optionLabel, exact: true }).click();
}

export async function chooseDate(page: Page, fieldLabel: string, date: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel}.*:`) }).click();
  await page.getByLabel('Calendar').fill(date);
  await tapButton(page, 'Done');
}

export function tapRadio(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}
