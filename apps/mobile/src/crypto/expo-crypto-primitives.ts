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
    const parsedData = AESSealedData.fromCombined(sealedData);
    const output = await aesDecryptAsync(parsedData, importedKey, { additionalData });
    // On Android, expo-crypto returns the cipher's whole output buffer, which can be longer than the plaintext.
    return Uint8Array.from(output).slice(0, parsedData.combinedSize - parsedData.ivSize - parsedData.tagSize);
  },
};
