import { type Bytes, concatenateBytes, decodeBase64, encodeBase64, encodeUtf8 } from './bytes';
import type { CryptoPrimitives } from './crypto-primitives';

const FORMAT_VERSION = 1;

/** Returns the base64 of a version byte followed by AES-GCM sealed data that is bound to `context`. */
export async function encryptBytes(
  primitives: CryptoPrimitives,
  key: Bytes,
  plaintext: Bytes,
  context: string,
): Promise<string> {
  const sealedData = await primitives.encryptAesGcm(key, plaintext, encodeUtf8(context));
  return encodeBase64(concatenateBytes(Uint8Array.of(FORMAT_VERSION), sealedData));
}

export async function decryptBytes(
  primitives: CryptoPrimitives,
  key: Bytes,
  ciphertext: string,
  context: string,
): Promise<Bytes> {
  const bytes = decodeBase64(ciphertext);
  if (bytes[0] !== FORMAT_VERSION) {
    throw new Error(`ciphertext has format version ${bytes[0]}; expected ${FORMAT_VERSION}`);
  }
  return primitives.decryptAesGcm(key, bytes.slice(1), encodeUtf8(context));
}
