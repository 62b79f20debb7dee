import { nodeCryptoPrimitives } from '../../../../dev/stand-ins/node-crypto-primitives';
import { decodeBase64, encodeBase64 } from './bytes';
import { expoCryptoPrimitives } from './expo-crypto-primitives';
import { createIdentifierCipher } from './identifier-cipher';
import { MRN_MAX_LENGTH } from './mrn';

// Computed with node:crypto alone. Stored patients become unreadable if these values stop matching.
const SITE_KEY = Uint8Array.from({ length: 32 }, (_, index) => index);
const MRN = '00-4481207';
const MRN_CIPHERTEXT =
  'AQcHBwcHBwcHBwcHB2sM9pIzlAp4Q9wmfahoOUM1MDXVID+1hr5KdZb5mftWAFDISMQ0+gDe3IzE1IBVorwzpYFPIBKplavZbJH22A9GT6iLMQnEdvWIOrhJVS60HhbPhfZ0o73hu1gQkiVfbW/ATnpnqRmEUDh8y2eREs8=';
const MRN_INDEX = '40995d21af47dda6a06a72406abf3234c006280526dae3a546116acb9f4862df';

const createCipher = (siteId = 'site-1', siteKey = SITE_KEY) =>
  createIdentifierCipher(expoCryptoPrimitives, siteId, siteKey);

function replaceByte(ciphertext: string, index: number, value: number) {
  const bytes = decodeBase64(ciphertext);
  bytes[index] = value;
  return encodeBase64(bytes);
}

describe('encryption', () => {
  test('decrypts the version 1 test vector', async () => {
    const cipher = await createCipher();

    expect(await cipher.decryptIdentifier('patient-1', 'mrn', MRN_CIPHERTEXT)).toBe(MRN);
  });

  test('node:crypto decrypts what expo-crypto encrypted', async () => {
    const ciphertext = await (await createCipher()).encryptIdentifier('patient-1', 'dob', '1968-03-14');
    const nodeCipher = await createIdentifierCipher(nodeCryptoPrimitives, 'site-1', SITE_KEY);

    expect(await nodeCipher.decryptIdentifier('patient-1', 'dob', ciphertext)).toBe('1968-03-14');
  });

  test('encrypting one MRN twice gives different ciphertexts', async () => {
    const cipher = await createCipher();

    expect(await cipher.encryptIdentifier('patient-1', 'mrn', MRN)).not.toBe(
      await cipher.encryptIdentifier('patient-1', 'mrn', MRN),
    );
  });

  test.each(['7', '7'.repeat(MRN_MAX_LENGTH), '号'.repeat(MRN_MAX_LENGTH)])(
    'the ciphertext of %s has the same length as any other',
    async (mrn) => {
      const cipher = await createCipher();

      expect(await cipher.encryptIdentifier('patient-1', 'mrn', mrn)).toHaveLength(MRN_CIPHERTEXT.length);
    },
  );

  test('an identifier over the padded size is refused, not truncated', async () => {
    const cipher = await createCipher();

    await expect(cipher.encryptIdentifier('patient-1', 'mrn', '7'.repeat(97))).rejects.toThrow('97 bytes');
  });

  test.each([
    ['site', 'site-2', 'patient-1', 'mrn'],
    ['patient', 'site-1', 'patient-2', 'mrn'],
    ['field', 'site-1', 'patient-1', 'dob'],
  ] as const)('a ciphertext moved to another %s does not decrypt', async (_, siteId, patientId, field) => {
    const cipher = await createCipher(siteId);

    await expect(cipher.decryptIdentifier(patientId, field, MRN_CIPHERTEXT)).rejects.toBeDefined();
  });

  test('an altered ciphertext does not decrypt', async () => {
    const cipher = await createCipher();

    await expect(
      cipher.decryptIdentifier('patient-1', 'mrn', replaceByte(MRN_CIPHERTEXT, 20, 0)),
    ).rejects.toBeDefined();
  });

  test('an unknown format version is named in the error', async () => {
    const cipher = await createCipher();

    await expect(
      cipher.decryptIdentifier('patient-1', 'mrn', replaceByte(MRN_CIPHERTEXT, 0, 2)),
    ).rejects.toThrow('format version 2');
  });
});

describe('blind index', () => {
  test.each([MRN, '004481207', ' 004 481 207 '])('%j has the test vector’s index', async (mrn) => {
    expect(await (await createCipher()).computeMrnIndex(mrn)).toBe(MRN_INDEX);
  });

  test('leading zeros change the index', async () => {
    const cipher = await createCipher();

    expect(await cipher.computeMrnIndex('001017')).not.toBe(await cipher.computeMrnIndex('1017'));
  });

  test('another site key gives another index', async () => {
    const cipher = await createCipher('site-1', new Uint8Array(32));

    expect(await cipher.computeMrnIndex(MRN)).not.toBe(MRN_INDEX);
  });
});
