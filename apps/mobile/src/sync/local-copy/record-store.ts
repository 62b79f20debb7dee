import type { UserStore } from '../storage/user-store';
import { PATIENT_PREFIX } from './copy-names';
import type { PatientRecords } from './patient-records';

/** A save or a pull reads a patient several times in a row; a report must not keep every patient in memory. */
export const MAX_CACHED_PATIENT_COUNT = 25;

/** The confirmed records, stored as one value per patient. */
export class RecordStore {
  private readonly cache = new Map<string, PatientRecords>();

  constructor(private readonly store: UserStore) {}

  listPatientIds(): string[] {
    return this.store.listNames(PATIENT_PREFIX).map((name) => name.slice(PATIENT_PREFIX.length));
  }

  async readRecords(patientId: string): Promise<PatientRecords | 'absent' | 'unreadable'> {
    try {
      const records =
        this.cache.get(patientId) ?? (await this.store.readValue<PatientRecords>(PATIENT_PREFIX + patientId));
      if (records === undefined) return 'absent';
      this.cacheRecords(patientId, records);
      return records;
    } catch {
      return 'unreadable';
    }
  }

  async writeRecords(recordsByPatientId: Map<string, PatientRecords>): Promise<void> {
    await this.store.writeValues(
      [...recordsByPatientId].map(([patientId, records]) => [PATIENT_PREFIX + patientId, records]),
    );
    for (const [patientId, records] of recordsByPatientId) this.cacheRecords(patientId, records);
  }

  private cacheRecords(patientId: string, records: PatientRecords): void {
    // A Map iterates in insertion order, so its first key is the least recently used.
    this.cache.delete(patientId);
    this.cache.set(patientId, records);
    const [oldestPatientId = patientId] = this.cache.keys();
    if (this.cache.size > MAX_CACHED_PATIENT_COUNT) this.cache.delete(oldestPatientId);
  }
}
