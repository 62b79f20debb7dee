import { expoCryptoPrimitives } from '@/crypto/expo-crypto-primitives';
import { createIdentifierCipher, type IdentifierCipher } from '@/crypto/identifier-cipher';
import { decryptIdentifiers, NO_IDENTIFIERS, type Identifiers } from '@/features/patients/identifiers';
import type { Patient } from '@/sync/local-records';

import { SITE, SITE_KEY, STUDY } from '../../../../../../dev/in-memory-server/fixed-site';
import { buildPatient } from '../../../../../../dev/testing/patient-fixtures';
import { buildPatientEdits } from './build-patient-edits';
import type { PatientFormValues } from './patient-schema';

const IDENTIFIERS = { mrn: '001017', birthDate: '1968-04-23' };
const INPUT = {
  ...IDENTIFIERS,
  subjectId: 'S-001',
  initials: 'JD',
  studyId: STUDY.id,
  transplantDate: null,
  reason: null,
};
const patientId = buildPatient().id;

let cipher: IdentifierCipher;
let storedPatient: Patient;

async function enrollPatient(input: Partial<PatientFormValues>) {
  const formState = { patientId, shownPatient: null, shownIdentifiers: NO_IDENTIFIERS, cipher };
  const [edit] = await buildPatientEdits(formState, { ...INPUT, ...input });
  return buildPatient(edit!.payload);
}

async function listCorrections(
  input: Partial<PatientFormValues>,
  shownIdentifiers: Identifiers | null,
  formCipher: IdentifierCipher | null = cipher,
) {
  const formState = { patientId, shownPatient: storedPatient, shownIdentifiers, cipher: formCipher };
  return (await buildPatientEdits(formState, { ...INPUT, ...input })).map(({ payload }) => payload);
}

beforeAll(async () => {
  cipher = await createIdentifierCipher(expoCryptoPrimitives, SITE.id, SITE_KEY);
  storedPatient = await enrollPatient({});
});

test('a new patient’s payload has no plaintext identifier', () => {
  expect(JSON.stringify(storedPatient)).not.toMatch(/001017|1968-04-23/);
});

test('a new patient’s identifiers decrypt to what was entered', async () => {
  expect(await decryptIdentifiers(cipher, storedPatient)).toEqual(IDENTIFIERS);
});

test('MRNs 001017 and 1017 get different blind indexes', async () => {
  expect((await enrollPatient({ mrn: '1017' })).mrnIndex).not.toBe(storedPatient.mrnIndex);
});

test('an unchanged form makes no edit', async () => {
  expect(await listCorrections({}, IDENTIFIERS)).toEqual([]);
});

test('a corrected MRN replaces its ciphertext and blind index, and nothing else', async () => {
  expect(await listCorrections({ mrn: '4471902' }, IDENTIFIERS)).toEqual([
    { mrnEnc: expect.any(String), mrnIndex: await cipher.computeMrnIndex('4471902') },
  ]);
});

test('a cleared MRN clears its blind index', async () => {
  expect(await listCorrections({ mrn: null }, IDENTIFIERS)).toEqual([{ mrnEnc: null, mrnIndex: null }]);
});

test('a locked phone leaves the ciphertext as it is', async () => {
  expect(await listCorrections({ ...NO_IDENTIFIERS, initials: 'JB' }, null, null)).toEqual([
    { initials: 'JB' },
  ]);
});

test('a form that never decrypted the identifiers leaves the ciphertext as it is', async () => {
  expect(await listCorrections({ ...NO_IDENTIFIERS, initials: 'JB' }, null)).toEqual([{ initials: 'JB' }]);
});

describe('an MRN that cannot be decrypted', () => {
  let shownIdentifiers: Identifiers;

  beforeAll(async () => {
    shownIdentifiers = await decryptIdentifiers(cipher, { ...storedPatient, mrnEnc: storedPatient.dobEnc });
  });

  test('does not hide the date of birth', () => {
    expect(shownIdentifiers).toEqual({ mrn: null, birthDate: IDENTIFIERS.birthDate });
  });

  test('is replaced when it is entered again', async () => {
    expect(await listCorrections({}, shownIdentifiers)).toEqual([
      { mrnEnc: expect.any(String), mrnIndex: storedPatient.mrnIndex },
    ]);
  });

  test('is kept when its field is left empty', async () => {
    expect(await listCorrections({ mrn: null }, shownIdentifiers)).toEqual([]);
  });
});
