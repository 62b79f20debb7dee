import { mergeById } from '../collections';
import type { LocalRecord, PatientChart, RecordTable, Signature } from '../local-records';

export type PulledTable = RecordTable | 'signatures';

export type PulledRecord<Table extends PulledTable = PulledTable> = ({
  [Name in RecordTable]: LocalRecord<Name>;
} & { signatures: Signature })[Table];

/** One patient's records by table. `patients` is empty when a child record arrives a page before its patient. */
export type PatientRecords = { [Table in PulledTable]: PulledRecord<Table>[] };

export function createEmptyRecords(): PatientRecords {
  return {
    patients: [],
    toxicities: [],
    scoreEntries: [],
    comments: [],
    acuteAssessments: [],
    chronicAssessments: [],
    drugCourses: [],
    signatures: [],
  };
}

export const PULLED_TABLES = Object.keys(createEmptyRecords()) as PulledTable[];

export function toPatientChart({ patients, ...childRecords }: PatientRecords): PatientChart | null {
  const [patient] = patients;
  return patient ? { patient, ...childRecords } : null;
}

/** Each table of the result is in creation order. */
export function mergeRecords(storedRecords: PatientRecords, pulledRecords: PatientRecords): PatientRecords {
  const records: Record<PulledTable, PulledRecord[]> = { ...storedRecords };
  for (const table of PULLED_TABLES) {
    if (pulledRecords[table].length === 0) continue;
    records[table] = mergeById(records[table], pulledRecords[table]).sort(
      (first, second) => getCreatedSequence(first) - getCreatedSequence(second),
    );
  }
  return records as PatientRecords;
}

function getCreatedSequence(record: PulledRecord): number {
  return ('createdSequence' in record ? record.createdSequence : record.sequence) ?? 0;
}
