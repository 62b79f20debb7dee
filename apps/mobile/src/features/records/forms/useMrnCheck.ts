import { containsMrn } from '@/crypto/mrn';
import { type MrnCheck } from '@/features/records/schemas/free-text-schema';
import { useIdentifierCipher } from '@/session/useIdentifierCipher';
import { type Patient } from '@/sync/local-records';

/** A locked phone cannot read the MRN, so there the check finds nothing. */
export function useMrnCheck(patient: Pick<Patient, 'id' | 'mrnEnc'>): MrnCheck {
  const cipher = useIdentifierCipher();

  return async (text) => {
    if (cipher === null || patient.mrnEnc === null) return false;
    try {
      return containsMrn(text, await cipher.decryptIdentifier(patient.id, 'mrn', patient.mrnEnc));
    } catch {
      // A corrupt `mrnEnc` must not block every clinical entry for the patient.
      return false;
    }
  };
}
