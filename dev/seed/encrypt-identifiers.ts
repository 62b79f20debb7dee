import type { IdentifierCipher } from '@/crypto/identifier-cipher';

/** Returns the fields of a patient's payload that hold `mrn` and `birthDate`. */
export async function encryptIdentifiers(
  cipher: IdentifierCipher,
  patientId: string,
  mrn: string,
  birthDate: string | null,
): Promise<{ mrnEnc: string; mrnIndex: string; dobEnc: string | null }> {
  return {
    mrnEnc: await cipher.encryptIdentifier(patientId, 'mrn', mrn),
    mrnIndex: await cipher.computeMrnIndex(mrn),
    dobEnc: birthDate === null ? null : await cipher.encryptIdentifier(patientId, 'dob', birthDate),
  };
}
