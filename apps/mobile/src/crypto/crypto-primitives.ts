import type { Bytes } from './bytes';

/** The platform's cryptography. Sealed data is laid out as IV (12 bytes), ciphertext, tag (16 bytes). */
export interface CryptoPrimitives {
  getRandomBytes(byteCount: number): Bytes;
  computeSha256(message: Bytes): Promise<Bytes>;
  encryptAesGcm(key: Bytes, plaintext: Bytes, additionalData: Bytes): Promise<Bytes>;
  /** Rejects unless `key` and `additionalData` are those that sealed the unaltered `sealedData`. */
  decryptAesGcm(key: Bytes, sealedData: Bytes, additionalData: Bytes): Promise<Bytes>;
}
