import type { Browser, BrowserContext } from '@playwright/test';

import { PREVIEW_SETTING_KEYS, SECURE_KEY_PREFIX } from '../../dev/preview/preview-settings';
import type { TestMember } from '../../dev/seed/test-site';
import { createMemorySecureStorage, storeCredentials } from '../../dev/stand-ins/memory-secure-storage';
import { PREVIEW_ORIGIN, servePreview } from './preview';

export interface PhoneOptions {
  /** Whether the phone has the site key. The default is true. */
  isUnlocked?: boolean;
  hasMailAccount?: boolean;
  timezoneId?: string;
}

export async function createPhoneContext(
  browser: Browser,
  apiUrl: string,
  member: TestMember | null,
  { isUnlocked = true, hasMailAccount = true, timezoneId }: PhoneOptions,
): Promise<BrowserContext> {
  const secureStorage = createMemorySecureStorage();
  if (member !== null) {
    await storeCredentials(secureStorage, await member.createSession(), isUnlocked ? member.siteKey : null);
  }
  const localStorage = [
    { name: PREVIEW_SETTING_KEYS.apiUrl, value: apiUrl },
    ...(hasMailAccount ? [] : [{ name: PREVIEW_SETTING_KEYS.hasNoMailAccount, value: 'true' }]),
    ...[...secureStorage.values].map(([key, value]) => ({ name: SECURE_KEY_PREFIX + key, value })),
  ];
  const context = await browser.newContext({
    timezoneId,
    reducedMotion: 'reduce',
    // Chromium treats a page that is served by interception as public, and the API as local.
    permissions: ['local-network-access'],
    storageState: { cookies: [], origins: [{ origin: PREVIEW_ORIGIN, localStorage }] },
  });
  // NetInfo prefers navigator.connection, whose change event setOffline does not fire.
  await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'connection'));
  await servePreview(context);
  return context;
}
