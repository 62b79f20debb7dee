import { isActive } from '@graftline/clinical';

import type { Patient, PatientListEntry } from '@/sync/local-records';

/** The patients who hold a subject ID: all but the struck ones and those whose enrollment was rejected. */
export function listEnrolledPatients(entries: readonly PatientListEntry[]): Patient[] {
  const isRejectedEnrollment = ({ sequence, syncState }: Patient): boolean =>
    sequence === null && syncState === 'rejected';
  return entries
    .map(({ patient }) => patient)
    .filter((patient) => isActive(patient) && !isRejectedEnrollment(patient));
}

export function findNewestPatient(patients: readonly Patient[]): Patient | undefined {
  return [...patients].sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))[0];
}
