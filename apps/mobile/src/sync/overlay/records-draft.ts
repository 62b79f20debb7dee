import type { PatientRecords, PulledRecord, PulledTable } from '../local-copy/patient-records';
import type { LocalRecord, RecordTable } from '../local-records';

/** A copy-on-write view of one patient's records, indexed by id. */
export class RecordsDraft {
  private readonly tables = new Map<RecordTable, Map<string, LocalRecord>>();

  constructor(private readonly records: PatientRecords) {}

  getRecord<Table extends RecordTable>(table: Table, recordId: string): LocalRecord<Table> | undefined {
    return this.getTable(table).get(recordId) as LocalRecord<Table> | undefined;
  }

  listRecords<Table extends RecordTable>(table: Table): LocalRecord<Table>[] {
    return [...this.getTable(table).values()] as LocalRecord<Table>[];
  }

  /** Replaces the record that has the same id, or appends `record`. */
  setRecord<Table extends RecordTable>(table: Table, record: LocalRecord<Table>): void {
    this.getTable(table).set(record.id, record);
  }

  toRecords(): PatientRecords {
    const records: Record<PulledTable, PulledRecord[]> = { ...this.records };
    for (const table of this.tables.keys()) records[table] = this.listRecords(table);
    return records as PatientRecords;
  }

  private getTable(table: RecordTable): Map<string, LocalRecord> {
    let recordsById = this.tables.get(table);
    if (recordsById === undefined) {
      recordsById = new Map();
      for (const record of this.records[table]) recordsById.set(record.id, record);
      this.tables.set(table, recordsById);
    }
    return recordsById;
  }
}
