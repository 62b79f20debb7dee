import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

import type { CryptoPrimitives } from '@/crypto/crypto-primitives';

const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const nodeCryptoPrimitives: CryptoPrimitives = {
  getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),

  async computeSha256(message) {
    return Uint8Array.from(createHash('sha256').update(message).digest());
  },

  async encryptAesGcm(key, plaintext, additionalData) {
    const iv = randomBytes(IV_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
    return Uint8Array.from(
      Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
    );
  },

  async decryptAesGcm(key, sealedData, additionalData) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealedData.subarray(0, IV_BYTE_COUNT))
      .setAAD(additionalData)
      .setAuthTag(sealedData.subarray(-TAG_BYTE_COUNT));
    const ciphertext = sealedData.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
    return Uint8Array.from(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
