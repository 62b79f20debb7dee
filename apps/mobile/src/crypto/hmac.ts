import { type Bytes, concatenateBytes, encodeUtf8 } from './bytes';
import type { CryptoPrimitives } from './crypto-primitives';

const SHA256_BLOCK_BYTE_COUNT = 64;
const INNER_PAD = 0x36;
const OUTER_PAD = 0x5c;

/** HMAC-SHA-256 (RFC 2104) of a UTF-8 message. expo-crypto has no HMAC. */
export async function computeHmac(primitives: CryptoPrimitives, key: Bytes, message: string): Promise<Bytes> {
  const blockKey = new Uint8Array(SHA256_BLOCK_BYTE_COUNT);
  blockKey.set(key.length > SHA256_BLOCK_BYTE_COUNT ? await primitives.computeSha256(key) : key);
  const innerKey = blockKey.map((byte) => byte ^ INNER_PAD);
  const outerKey = blockKey.map((byte) => byte ^ OUTER_PAD);

  const innerHash = await primitives.computeSha256(concatenateBytes(innerKey, encodeUtf8(message)));
  return primitives.computeSha256(concatenateBytes(outerKey, innerHash));
}
