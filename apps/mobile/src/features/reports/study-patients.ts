import { formatCount } from '@graftline/clinical';

import { isEnrolled, isStudyData } from '@/features/records/study-data';
import type { PatientChart, PatientListEntry } from '@/sync/local-records';
import { isRejected, isUnsent } from '@/sync/outbox-item';
import type { SyncEngine } from '@/sync/sync-engine';

/** Lists the study's patients by subject ID, struck and rejected ones included. */
export function listStudyPatients(engine: SyncEngine, studyId: string): PatientListEntry[] {
  if (!engine.getStatus().hasCompletedFirstSync) throw new Error('A report requires a completed first sync');
  return engine
    .getPatientList()
    .filter(({ patient }) => patient.studyId === studyId)
    .sort((left, right) => (left.patient.subjectId < right.patient.subjectId ? -1 : 1));
}

export function listEnrolledPatients(engine: SyncEngine, studyId: string): PatientListEntry[] {
  return listStudyPatients(engine, studyId).filter(({ patient }) => isEnrolled(patient));
}

export function omitRejectedRecords(chart: PatientChart): PatientChart {
  return {
    ...chart,
    toxicities: chart.toxicities.filter(isStudyData),
    scoreEntries: chart.scoreEntries.filter(isStudyData),
    acuteAssessments: chart.acuteAssessments.filter(isStudyData),
    chronicAssessments: chart.chronicAssessments.filter(isStudyData),
    drugCourses: chart.drugCourses.filter(isStudyData),
  };
}

/** Says how this phone's records of the study differ from the server's. Null when they do not. */
export function describeUnsentChanges(engine: SyncEngine, studyId: string): string | null {
  const patientIds = new Set(listStudyPatients(engine, studyId).map(({ patient }) => patient.id));
  const items = engine
    .getOutboxItems()
    .filter(isUnsent)
    .filter((item) => patientIds.has(item.patientId) || item.previousValues.studyId === studyId);
  const rejectedCount = items.filter(isRejected).length;
  const waitingCount = items.length - rejectedCount;

  const sentences = [
    waitingCount > 0 &&
      `This phone has ${formatCount(waitingCount, 'change')} waiting to sync, so other phones may show other figures.`,
    rejectedCount > 0 &&
      `The server did not accept ${formatCount(rejectedCount, 'change')}: such an entry is left out, and such an edit counts as it was made.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
