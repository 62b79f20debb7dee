import { aesDecryptAsync } from 'expo-crypto';

import { expoCryptoPrimitives } from './expo-crypto-primitives';

jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), aesDecryptAsync: jest.fn() }));

test('decryption drops the unused end of the native output buffer', async () => {
  const key = new Uint8Array(32);
  const plaintext = Uint8Array.of(1, 2, 0);
  const additionalData = Uint8Array.of(9);
  const sealedData = await expoCryptoPrimitives.encryptAesGcm(key, plaintext, additionalData);
  jest.mocked(aesDecryptAsync).mockResolvedValue(Uint8Array.of(...plaintext, ...new Uint8Array(16)));

  expect(await expoCryptoPrimitives.decryptAesGcm(key, sealedData, additionalData)).toEqual(plaintext);
});
