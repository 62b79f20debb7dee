import type { Schemas } from '@/api/api-types';
import { decodeBase64, encodeBase64 } from '@/crypto/bytes';
import { generateSiteKey, storeSiteKey } from '@/crypto/site-key';
import { generateUnlockCode, wrapSiteKey } from '@/crypto/unlock-code';
import type { SecureStorage } from '@/device/device-services';

import type { SessionDependencies } from './session-state';

/** A new site's secrets, kept from before the first request until the user has stored the recovery code. */
interface SiteDraft {
  siteId: string;
  siteKeyBase64: string;
  recoveryCode: string;
}

function getDraftKey(userId: string): string {
  return `siteDraft.${userId}`;
}

export async function readSiteDraft(secureStorage: SecureStorage, userId: string): Promise<SiteDraft | null> {
  const text = await secureStorage.getItem(getDraftKey(userId));
  return text === null ? null : JSON.parse(text);
}

export function removeSiteDraft(secureStorage: SecureStorage, userId: string): Promise<void> {
  return secureStorage.removeItem(getDraftKey(userId));
}

/**
 * Stores the new site's key and recovery code, and returns their part of the request that creates it.
 * A retry gets the same site, so a lost reply or a killed app cannot leave a site without its key.
 */
export async function prepareSiteRequest(
  { secureStorage, cryptoPrimitives, createId }: SessionDependencies,
  userId: string,
): Promise<Pick<Schemas['SiteRequest'], 'id' | 'recoveryCode'>> {
  const draft = (await readSiteDraft(secureStorage, userId)) ?? {
    siteId: createId(),
    siteKeyBase64: encodeBase64(generateSiteKey(cryptoPrimitives)),
    recoveryCode: generateUnlockCode(cryptoPrimitives),
  };
  const siteKey = decodeBase64(draft.siteKeyBase64);
  await secureStorage.setItem(getDraftKey(userId), JSON.stringify(draft));
  await storeSiteKey(secureStorage, { userId, siteId: draft.siteId }, siteKey);
  return { id: draft.siteId, recoveryCode: await wrapSiteKey(cryptoPrimitives, draft.recoveryCode, siteKey) };
}
