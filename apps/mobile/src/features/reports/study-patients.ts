import { formatCount } from '@graftline/clinical';

import { isEnrolled } from '@/features/records/is-enrolled';
import { type PatientListEntry } from '@/sync/local-records';
import { isRejected, isUnsent, type OutboxItem } from '@/sync/outbox-item';
import type { SyncEngine } from '@/sync/sync-engine';

/** Lists the study's patients by subject ID, struck ones included. */
export function listStudyPatients(engine: SyncEngine, studyId: string): PatientListEntry[] {
  if (!engine.getStatus().hasCompletedFirstSync) throw new Error('A report requires a completed first sync');
  return engine
    .getPatientList()
    .filter(({ patient }) => patient.studyId === studyId)
    .sort((left, right) => (left.patient.subjectId < right.patient.subjectId ? -1 : 1));
}

/** Throws while the study has a rejected item, because charts show such an item as if it had been applied. */
export function listEnrolledPatients(engine: SyncEngine, studyId: string): PatientListEntry[] {
  if (listUnsentItems(engine, studyId).some(isRejected)) {
    throw new Error(`Study ${studyId} has a rejected outbox item`);
  }
  return listStudyPatients(engine, studyId).filter(({ patient }) => isEnrolled(patient));
}

/** Keeps the `items` of the study's patients, and those that move a patient out of the study. */
export function selectStudyItems(
  items: OutboxItem[],
  entries: PatientListEntry[],
  studyId: string,
): OutboxItem[] {
  const patientIds = new Set(
    entries.filter(({ patient }) => patient.studyId === studyId).map(({ patient }) => patient.id),
  );
  return items.filter((item) => patientIds.has(item.patientId) || item.previousValues.studyId === studyId);
}

function listUnsentItems(engine: SyncEngine, studyId: string): OutboxItem[] {
  return selectStudyItems(engine.getOutboxItems().filter(isUnsent), engine.getPatientList(), studyId);
}

/** Says how this phone's records of the study differ from the server's. Null when they do not. */
export function describeUnsentChanges(engine: SyncEngine, studyId: string): string | null {
  const itemCount = listUnsentItems(engine, studyId).length;
  if (itemCount === 0) return null;
  return `This phone has ${formatCount(itemCount, 'change')} waiting to sync, so other phones may show other figures.`;
}
