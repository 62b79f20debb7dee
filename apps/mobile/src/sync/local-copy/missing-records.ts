import { isSameJson } from '../collections';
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
    const newRecordsById = new Map(newRecords[table].map((record) => [record.id, record]));
    const records: PulledRecord[] = oldRecords[table];
    return records
      .filter((record) => !hasAllChanges(newRecordsById.get(record.id), record))
      .map((record) => ({
        table,
        record,
        hasOlderVersion: newRecordsById.has(record.id),
        ...findAncestors(record, oldRecords),
      }));
  });
}

/** Whether `records` holds the record again, which happens when its author's phone syncs after the restore. */
export function isRecovered({ table, record }: MissingRecord, records: PatientRecords): boolean {
  return records[table].some((other) => other.id === record.id && hasAllChanges(other, record));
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

/** Phones replay in any order, so a record can reach the same content or strike in fewer versions. */
function hasAllChanges(newRecord: PulledRecord | undefined, oldRecord: PulledRecord): boolean {
  if (newRecord === undefined) return false;
  // A signature has no version, and never changes.
  if (!('version' in newRecord && 'version' in oldRecord)) return true;
  if (oldRecord.status === 'struck') return newRecord.status === 'struck';
  const { version, sequence, createdSequence, createdAt } = oldRecord;
  return (
    newRecord.version >= version ||
    isSameJson({ ...newRecord, version, sequence, createdSequence, createdAt }, oldRecord)
  );
}
