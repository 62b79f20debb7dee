import { isActive } from '@graftline/clinical';

import { useCurrentMember } from '@/session/useCurrentMember';
import { type Patient } from '@/sync/local-records';

/** Returns whether the signed-in member may add to or correct the chart of `patient`. */
export function useCanEdit(patient: Patient): boolean {
  return useCurrentMember().canWrite && isActive(patient);
}
