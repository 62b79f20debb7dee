import {
  createEmptyRecords,
  PULLED_TABLES,
  type PatientRecords,
  type PulledRecord,
} from '../local-copy/patient-records';
import type { PullPage } from './messages';

const SYNCED = { syncState: 'synced' } as const;

/** Pulled records that are not stored yet, grouped by patient. */
export class PageBuffer {
  private readonly recordsByPatientId: Map<string, PatientRecords>;
  recordCount = 0;

  /** Each of `patientIds` is listed even if no page has a record for it. */
  constructor(patientIds: string[]) {
    this.recordsByPatientId = new Map(patientIds.map((patientId) => [patientId, createEmptyRecords()]));
  }

  /** Takes ownership of the page's records, since a first sync has too many to copy. */
  addPage(page: PullPage): void {
    for (const table of PULLED_TABLES) {
      for (const record of page.records[table]) {
        const records: PulledRecord[] = this.getRecords(record.patientId)[table];
        records.push(Object.assign(record, SYNCED));
      }
      this.recordCount += page.records[table].length;
    }
  }

  listPatients(): [patientId: string, records: PatientRecords][] {
    return [...this.recordsByPatientId];
  }

  private getRecords(patientId: string): PatientRecords {
    let records = this.recordsByPatientId.get(patientId);
    if (records === undefined) {
      records = createEmptyRecords();
      this.recordsByPatientId.set(patientId, records);
    }
    return records;
  }
}
