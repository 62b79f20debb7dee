import { isEnrolled } from '@/features/records/is-enrolled';
import type { Patient, PatientListEntry } from '@/sync/local-records';

/** The patients who hold a subject ID: all but the struck ones and those whose enrollment was rejected. */
export function listEnrolledPatients(entries: readonly PatientListEntry[]): Patient[] {
  return entries.map(({ patient }) => patient).filter(isEnrolled);
}

export function findNewestPatient(patients: readonly Patient[]): Patient | undefined {
  return [...patients].sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))[0];
}
