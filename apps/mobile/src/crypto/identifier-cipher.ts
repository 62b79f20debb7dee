import { type Bytes, decodeUtf8, encodeHex, encodeUtf8 } from './bytes';
import { decryptBytes, encryptBytes } from './ciphertext';
import type { CryptoPrimitives } from './crypto-primitives';
import { computeHmac } from './hmac';
import { normalizeMrn } from './mrn';

// AES-GCM preserves length, so every identifier is padded to one size. It fits MRN_MAX_LENGTH in UTF-8.
const PADDED_BYTE_COUNT = 96;

type IdentifierField = 'mrn' | 'dob';

export interface IdentifierCipher {
  encryptIdentifier(patientId: string, field: IdentifierField, text: string): Promise<string>;
  /** Rejects if `ciphertext` was altered, or made for another site, patient or field. */
  decryptIdentifier(patientId: string, field: IdentifierField, ciphertext: string): Promise<string>;
  /** The blind index of the normalized `mrn`, as 64 hexadecimal characters. */
  computeMrnIndex(mrn: string): Promise<string>;
}

function padText(text: string): Bytes {
  const bytes = encodeUtf8(text);
  if (bytes.length > PADDED_BYTE_COUNT) {
    throw new RangeError(`identifier has ${bytes.length} bytes; the maximum is ${PADDED_BYTE_COUNT}`);
  }
  const paddedBytes = new Uint8Array(PADDED_BYTE_COUNT);
  paddedBytes.set(bytes);
  return paddedBytes;
}

function unpadText(paddedBytes: Bytes): string {
  return decodeUtf8(paddedBytes.filter((byte) => byte !== 0));
}

export async function createIdentifierCipher(
  primitives: CryptoPrimitives,
  siteId: string,
  siteKey: Bytes,
): Promise<IdentifierCipher> {
  const encryptionKey = await computeHmac(primitives, siteKey, 'graftline/v1/identifier-encryption');
  const indexKey = await computeHmac(primitives, siteKey, 'graftline/v1/mrn-index');
  const buildContext = (patientId: string, field: IdentifierField): string =>
    `${siteId}/${patientId}/${field}`;

  return {
    encryptIdentifier: async (patientId, field, text) =>
      encryptBytes(primitives, encryptionKey, padText(text), buildContext(patientId, field)),
    decryptIdentifier: async (patientId, field, ciphertext) =>
      unpadText(await decryptBytes(primitives, encryptionKey, ciphertext, buildContext(patientId, field))),
    computeMrnIndex: async (mrn) => encodeHex(await computeHmac(primitives, indexKey, normalizeMrn(mrn))),
  };
}
