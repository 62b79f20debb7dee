import type { SecureStorage } from '@/device/device-services';

import { type Bytes, decodeBase64, encodeBase64 } from './bytes';
import type { CryptoPrimitives } from './crypto-primitives';

const SITE_KEY_BYTE_COUNT = 32;

export interface SiteKeyOwner {
  userId: string;
  siteId: string;
}

function getStorageKey({ userId, siteId }: SiteKeyOwner): string {
  return `siteKey.${userId}.${siteId}`;
}

export function generateSiteKey(primitives: CryptoPrimitives): Bytes {
  return primitives.getRandomBytes(SITE_KEY_BYTE_COUNT);
}

export function storeSiteKey(
  secureStorage: SecureStorage,
  owner: SiteKeyOwner,
  siteKey: Bytes,
): Promise<void> {
  return secureStorage.setItem(getStorageKey(owner), encodeBase64(siteKey));
}

/** Resolves to null for an absent or unreadable key: both leave identifiers locked until a code is entered. */
export async function readSiteKey(secureStorage: SecureStorage, owner: SiteKeyOwner): Promise<Bytes | null> {
  try {
    const siteKey = decodeBase64((await secureStorage.getItem(getStorageKey(owner))) ?? '');
    return siteKey.length === SITE_KEY_BYTE_COUNT ? siteKey : null;
  } catch {
    return null;
  }
}

export function removeSiteKey(secureStorage: SecureStorage, owner: SiteKeyOwner): Promise<void> {
  return secureStorage.removeItem(getStorageKey(owner));
}
