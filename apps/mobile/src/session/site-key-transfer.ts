import type { ApiClient } from '@/api/api-client';
import type { Schemas } from '@/api/api-types';
import type { Bytes } from '@/crypto/bytes';
import type { CryptoPrimitives } from '@/crypto/crypto-primitives';
import { computeLookupId, unwrapSiteKey, wrapSiteKey } from '@/crypto/unlock-code';

interface SiteKeyUpload {
  kind: Schemas['UnlockCodeKind'];
  code: string;
  siteKey: Bytes;
}

/** Sends `siteKey` wrapped with `code`. The server receives neither of them. */
export async function uploadSiteKey(
  api: ApiClient,
  primitives: CryptoPrimitives,
  { kind, code, siteKey }: SiteKeyUpload,
): Promise<void> {
  const wrappedSiteKey = await wrapSiteKey(primitives, code, siteKey);
  await api.post('/unlock-codes', { body: { kind, ...wrappedSiteKey } });
}

/** Redeems `code` and returns the site key that it unwraps. */
export async function downloadSiteKey(
  api: ApiClient,
  primitives: CryptoPrimitives,
  code: string,
): Promise<Bytes> {
  const lookupId = await computeLookupId(primitives, code);
  const { wrappedKey } = await api.post('/unlock-codes/redeem', { body: { lookupId } });
  return unwrapSiteKey(primitives, code, wrappedKey);
}
