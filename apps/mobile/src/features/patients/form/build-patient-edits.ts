import type { IdentifierCipher } from '@/crypto/identifier-cipher';
import { encryptChangedIdentifiers, type Identifiers } from '@/features/patients/identifiers';
import { buildCreateEdit, buildUpdateEdits, type Edit } from '@/sync/edits';
import type { Patient } from '@/sync/local-records';

import type { PatientFormValues } from './patient-schema';

interface PatientFormState {
  patientId: string;
  /** The patient as the form first showed it, or null for a new one. */
  shownPatient: Patient | null;
  /** Null if the form has not decrypted them. Their ciphertext is then left as it is. */
  shownIdentifiers: Identifiers | null;
  cipher: IdentifierCipher | null;
}

const NEW_PATIENT_DEFAULTS = {
  mrnEnc: null,
  mrnIndex: null,
  dobEnc: null,
  offStudyDate: null,
  offStudyReason: null,
};

export async function buildPatientEdits(
  { patientId, shownPatient, shownIdentifiers, cipher }: PatientFormState,
  { mrn, birthDate, reason, ...plainFields }: PatientFormValues,
): Promise<Edit[]> {
  const encryptedFields =
    cipher === null || shownIdentifiers === null
      ? {}
      : await encryptChangedIdentifiers(cipher, patientId, shownIdentifiers, { mrn, birthDate });
  const fields = { ...plainFields, ...encryptedFields };

  return shownPatient === null
    ? [buildCreateEdit('patients', patientId, { ...NEW_PATIENT_DEFAULTS, ...fields })]
    : buildUpdateEdits('patients', shownPatient, fields, reason);
}
