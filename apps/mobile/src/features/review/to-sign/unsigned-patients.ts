import { buildRoster } from '@/features/roster/patient-roster';
import { MAX_REVIEW_EVENT_COUNT } from '@/features/review/review-event';
import type { PatientListEntry } from '@/sync/local-records';

export function countUnsignedEvents(patients: PatientListEntry[]): number {
  return patients.reduce((count, { summary }) => count + summary.unsignedAeCount, 0);
}

/** Lists the patients with events to sign, in the order of the Patients tab. */
export function listUnsignedPatients(patients: PatientListEntry[]): PatientListEntry[] {
  return buildRoster(patients.filter(({ summary }) => summary.unsignedAeCount > 0)).map(({ entry }) => entry);
}

/** Lists the first `patients` whose events fill one review. */
export function listNextReviewPatientIds(patients: PatientListEntry[]): string[] {
  const patientIds: string[] = [];
  let eventCount = 0;
  for (const { patient, summary } of patients) {
    if (eventCount >= MAX_REVIEW_EVENT_COUNT) break;
    patientIds.push(patient.id);
    eventCount += summary.unsignedAeCount;
  }
  return patientIds;
}
