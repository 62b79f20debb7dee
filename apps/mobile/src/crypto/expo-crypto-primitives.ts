import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

import type { CryptoPrimitives } from './crypto-primitives';

export const expoCryptoPrimitives: CryptoPrimitives = {
  // expo-crypto's own getRandomBytes can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  async computeSha256(message) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, message));
  },

  async encryptAesGcm(key, plaintext, additionalData) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return Uint8Array.from(await sealedData.combined());
  },

  async decryptAesGcm(key, sealedData, additionalData) {
    const importedKey = await AESEncryptionKey.import(key);
    return Uint8Array.from(
      await aesDecryptAsync(AESSealedData.fromCombined(sealedData), importedKey, { additionalData }),
    );
  },
};
