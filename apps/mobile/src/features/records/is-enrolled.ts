import { isActive } from '@graftline/clinical';

import { type Patient } from '@/sync/local-records';

/** A patient who has gone off study remains enrolled. One whose enrollment the server rejected never was. */
export function isEnrolled(patient: Patient): boolean {
  const isEnrollmentRejected = patient.sequence === null && patient.syncState === 'rejected';
  return isActive(patient) && !isEnrollmentRejected;
}
