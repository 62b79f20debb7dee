import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/test-logins';
import { fillFields, getVisibleText, tapButton } from './page-steps';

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
