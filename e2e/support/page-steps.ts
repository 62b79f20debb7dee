import type { Locator, Page } from '@playwright/test';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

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
