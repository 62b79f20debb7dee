import { summarizePatient, type PatientSummary } from '@graftline/clinical';

import type { Patient, PatientListEntry } from '@/sync/local-records';

import { SITE, STUDY, USERS } from '../in-memory-server/fixed-site';

/** A synced patient of the in-memory server's study. Its id follows from its subject ID. */
export function buildPatient({ subjectId = 'S-001', ...fields }: Partial<Patient> = {}): Patient {
  const id = `patient-${subjectId}`;
  return {
    id,
    patientId: id,
    siteId: SITE.id,
    studyId: STUDY.id,
    subjectId,
    initials: 'JD',
    mrnEnc: null,
    mrnIndex: null,
    dobEnc: null,
    transplantDate: null,
    offStudyDate: null,
    offStudyReason: null,
    version: 1,
    sequence: 1,
    createdSequence: 1,
    status: 'active',
    struckReason: null,
    struckBy: null,
    createdAt: '2027-01-01T09:00:00Z',
    createdBy: USERS.coordinator.id,
    syncState: 'synced',
    ...fields,
  };
}

const EMPTY_SUMMARY = summarizePatient({
  toxicities: [],
  scoreEntries: [],
  signatures: [],
  acuteAssessments: [],
  chronicAssessments: [],
});

export function buildPatientListEntry(
  fields: Partial<Patient>,
  summary: Partial<PatientSummary> = {},
): PatientListEntry {
  const patient = buildPatient(fields);
  return { patient, summary: { ...EMPTY_SUMMARY, ...summary }, syncState: patient.syncState };
}
