import { formatList } from '@graftline/clinical';

import { formatPatientLabel } from '@/features/records/patient-label';
import { useIdentifierCipher } from '@/session/useIdentifierCipher';
import type { Patient } from '@/sync/local-records';
import { useConfirm } from '@/ui/sheets/useConfirm';

/** A repeated MRN is a warning and not an error, because one person can be enrolled in two studies. */
export function useRepeatedMrnConfirmation(
  otherPatients: readonly Patient[],
): (mrn: string) => Promise<boolean> {
  const cipher = useIdentifierCipher();
  const confirm = useConfirm();

  return async (mrn) => {
    const mrnIndex = await cipher?.computeMrnIndex(mrn);
    const labels = otherPatients.filter((patient) => patient.mrnIndex === mrnIndex).map(formatPatientLabel);
    if (labels.length === 0) return true;
    return confirm({
      title: 'This MRN is already in use',
      message: `It belongs to ${formatList(labels)}. Save only if this is the same person, enrolled again.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  };
}
