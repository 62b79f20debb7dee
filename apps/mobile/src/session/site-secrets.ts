import type { User } from '@/api/api-types';
import { createIdentifierCipher } from '@/crypto/identifier-cipher';
import { readSiteKey, removeSiteKey } from '@/crypto/site-key';
import type { SecureStorage } from '@/device/device-services';

import type { SessionDependencies, SiteSecrets } from './session-state';
import type { UserReference } from './session-storage';
import { readSiteDraft, removeSiteDraft } from './site-draft';

/** Never rejects: a secret that cannot be read is reported as absent, and stays in storage. */
export async function readSiteSecrets(
  { secureStorage, cryptoPrimitives }: SessionDependencies,
  { id: userId, siteId, role }: User,
): Promise<SiteSecrets> {
  if (siteId === null || role === 'monitor')
    return { siteKey: null, cipher: null, unconfirmedRecoveryCode: null };

  const [siteKey, draft] = await Promise.all([
    readSiteKey(secureStorage, { userId, siteId }),
    readSiteDraft(secureStorage, userId).catch(() => null),
  ]);
  return {
    siteKey,
    cipher: siteKey && (await createIdentifierCipher(cryptoPrimitives, siteId, siteKey)),
    unconfirmedRecoveryCode: draft?.siteId === siteId ? draft.recoveryCode : null,
  };
}

export async function removeSiteSecrets(
  secureStorage: SecureStorage,
  { id: userId, siteId }: UserReference,
): Promise<void> {
  if (siteId !== null) await removeSiteKey(secureStorage, { userId, siteId });
  await removeSiteDraft(secureStorage, userId);
}
