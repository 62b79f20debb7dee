import { isActive } from '@graftline/clinical';

import type { LocalRecord, Patient } from '@/sync/local-records';

/** A record whose creation the server rejected, such as a patient enrolled twice, is not study data. */
export function isStudyData({ sequence, syncState }: LocalRecord): boolean {
  return sequence !== null || syncState !== 'rejected';
}

/** A patient who has gone off study remains enrolled. */
export function isEnrolled(patient: Patient): boolean {
  return isActive(patient) && isStudyData(patient);
}
