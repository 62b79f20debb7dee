import type { Patient, Toxicity } from '../local-records';
import { PULLED_TABLES, type PatientRecords, type PulledRecord, type PulledTable } from './patient-records';

/** A record that this phone had pulled and that the restored server lacks, or has only an older version of. */
export interface MissingRecord {
  table: PulledTable;
  /** As the phone last had it. */
  record: PulledRecord;
  hasOlderVersion: boolean;
  /** The record's ancestors, which identify it to the user and may be missing too. */
  patient: Pick<Patient, 'studyId' | 'subjectId' | 'initials'> | null;
  toxicity: Pick<Toxicity, 'termCode' | 'verbatimTerm'> | null;
}

export function findMissingRecords(oldRecords: PatientRecords, newRecords: PatientRecords): MissingRecord[] {
  return PULLED_TABLES.flatMap((table) => {
    const newVersionsById = new Map(newRecords[table].map((record) => [record.id, getVersion(record)]));
    const records: PulledRecord[] = oldRecords[table];
    return records
      .filter((record) => (newVersionsById.get(record.id) ?? 0) < getVersion(record))
      .map((record) => ({
        table,
        record,
        hasOlderVersion: newVersionsById.has(record.id),
        ...findAncestors(record, oldRecords),
      }));
  });
}

/** Whether `records` holds the record again, which happens when its author's phone syncs after the restore. */
export function isRecovered({ table, record }: MissingRecord, records: PatientRecords): boolean {
  return records[table].some((other) => other.id === record.id && getVersion(other) >= getVersion(record));
}

function findAncestors(
  record: PulledRecord,
  records: PatientRecords,
): Pick<MissingRecord, 'patient' | 'toxicity'> {
  const [patient] = records.patients;
  const toxicity =
    'toxicityId' in record ? records.toxicities.find(({ id }) => id === record.toxicityId) : undefined;
  return {
    patient: patient
      ? { studyId: patient.studyId, subjectId: patient.subjectId, initials: patient.initials }
      : null,
    toxicity: toxicity ? { termCode: toxicity.termCode, verbatimTerm: toxicity.verbatimTerm } : null,
  };
}

function getVersion(record: PulledRecord): number {
  return 'version' in record ? record.version : 1;
}
