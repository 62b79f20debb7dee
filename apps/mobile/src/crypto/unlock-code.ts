import { type Bytes, encodeHex, encodeUtf8 } from './bytes';
import { decryptBytes, encryptBytes } from './ciphertext';
import { CROCKFORD_ALPHABET, parseCrockfordCode } from './crockford-code';
import type { CryptoPrimitives } from './crypto-primitives';
import { computeHmac } from './hmac';

// 100 random bits cannot be searched, so keys are derived from a code without stretching.
export const UNLOCK_CODE_LENGTH = 20;
const WRAPPING_CONTEXT = 'site-key';

/** What the server stores for an unlock code. Neither value reveals the code or the site key. */
export interface WrappedSiteKey {
  lookupId: string;
  wrappedKey: string;
}

export function generateUnlockCode(primitives: CryptoPrimitives): string {
  // 256 is a multiple of the alphabet's length, so the remainder is uniform.
  return Array.from(primitives.getRandomBytes(UNLOCK_CODE_LENGTH), (byte) =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  ).join('');
}

export function parseUnlockCode(input: string): string | null {
  return parseCrockfordCode(input, UNLOCK_CODE_LENGTH);
}

export function formatUnlockCode(code: string): string {
  return code.replace(/.{4}/g, '$& ').trimEnd();
}

function deriveFromCode(primitives: CryptoPrimitives, code: string, label: string): Promise<Bytes> {
  const parsedCode = parseUnlockCode(code);
  if (parsedCode === null) throw new Error(`code is not ${UNLOCK_CODE_LENGTH} Crockford base-32 characters`);
  return computeHmac(primitives, encodeUtf8(parsedCode), label);
}

function deriveWrappingKey(primitives: CryptoPrimitives, code: string): Promise<Bytes> {
  return deriveFromCode(primitives, code, 'graftline/v1/unlock-wrapping');
}

export async function computeLookupId(primitives: CryptoPrimitives, code: string): Promise<string> {
  return encodeHex(await deriveFromCode(primitives, code, 'graftline/v1/unlock-lookup'));
}

export async function wrapSiteKey(
  primitives: CryptoPrimitives,
  code: string,
  siteKey: Bytes,
): Promise<WrappedSiteKey> {
  const wrappingKey = await deriveWrappingKey(primitives, code);
  return {
    lookupId: await computeLookupId(primitives, code),
    wrappedKey: await encryptBytes(primitives, wrappingKey, siteKey, WRAPPING_CONTEXT),
  };
}

export async function unwrapSiteKey(
  primitives: CryptoPrimitives,
  code: string,
  wrappedKey: string,
): Promise<Bytes> {
  return decryptBytes(primitives, await deriveWrappingKey(primitives, code), wrappedKey, WRAPPING_CONTEXT);
}
