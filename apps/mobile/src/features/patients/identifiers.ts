import type { CalendarDate } from '@graftline/clinical';

import type { IdentifierCipher } from '@/crypto/identifier-cipher';
import type { Patient } from '@/sync/local-records';

/** Plaintext. It lives only in component state: never in the query cache, a route or storage. */
export interface Identifiers {
  mrn: string | null;
  birthDate: CalendarDate | null;
}

export const NO_IDENTIFIERS: Identifiers = { mrn: null, birthDate: null };

type EncryptedIdentifiers = Pick<Patient, 'mrnEnc' | 'mrnIndex' | 'dobEnc'>;

export function hasIdentifiers({ mrnEnc, dobEnc }: Patient): boolean {
  return mrnEnc !== null || dobEnc !== null;
}

/** An identifier that cannot be decrypted is null, so that the other one is still shown and it can be replaced. */
export async function decryptIdentifiers(
  cipher: IdentifierCipher,
  { id, mrnEnc, dobEnc }: Patient,
): Promise<Identifiers> {
  return {
    mrn: mrnEnc === null ? null : await cipher.decryptIdentifier(id, 'mrn', mrnEnc).catch(() => null),
    birthDate: dobEnc === null ? null : await cipher.decryptIdentifier(id, 'dob', dobEnc).catch(() => null),
  };
}

/** Omits an unchanged identifier, whose new ciphertext would differ and be audited as a correction. */
export async function encryptChangedIdentifiers(
  cipher: IdentifierCipher,
  patientId: string,
  shownIdentifiers: Identifiers,
  { mrn, birthDate }: Identifiers,
): Promise<Partial<EncryptedIdentifiers>> {
  const fields: Partial<EncryptedIdentifiers> = {};
  if (mrn !== shownIdentifiers.mrn) {
    fields.mrnEnc = mrn === null ? null : await cipher.encryptIdentifier(patientId, 'mrn', mrn);
    fields.mrnIndex = mrn === null ? null : await cipher.computeMrnIndex(mrn);
  }
  if (birthDate !== shownIdentifiers.birthDate) {
    fields.dobEnc = birthDate === null ? null : await cipher.encryptIdentifier(patientId, 'dob', birthDate);
  }
  return fields;
}
