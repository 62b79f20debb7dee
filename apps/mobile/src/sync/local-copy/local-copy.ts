import { hasSameElements } from '../collections';
import type { PatientListEntry, SiteDirectory } from '../local-records';
import { StoredValue } from '../storage/stored-value';
import type { UserStore } from '../storage/user-store';
import { COPY_STATE_NAME, MISSING_RECORDS_NAME } from './copy-names';
import { findMissingRecords, isRecovered, type MissingRecord } from './missing-records';
import { PatientIndex } from './patient-index';
import { createEmptyRecords, mergeRecords, type PatientRecords } from './patient-records';
import { RecordStore } from './record-store';
import { EMPTY_DIRECTORY } from './site-directory';

export interface CopyState {
  /** Every change up to this sequence is stored. */
  cursor: number;
  directory: SiteDirectory;
  /** The server's time at the end of the last complete pull. */
  lastSyncedAt: string | null;
  /** The server sends a monitor no ciphertext. */
  isMonitorCopy: boolean;
  /** The patients whose stored records the next pull replaces instead of adding to. `cursor` is then 0. */
  stalePatientIds: string[];
}

export class UnreadableRecordsError extends Error {}

/** What the server has confirmed: the records, their index and the cursor. Calls must not overlap. */
export class LocalCopy {
  private changedPatientIds = new Set<string>();

  private constructor(
    private readonly records: RecordStore,
    private readonly index: PatientIndex,
    private readonly storedState: StoredValue<CopyState>,
    readonly missingRecords: StoredValue<MissingRecord[]>,
  ) {}

  static async open(store: UserStore, isMonitor: boolean): Promise<LocalCopy> {
    const records = new RecordStore(store);
    const index = await PatientIndex.open(store);
    const omittedPatientIds = listOmittedPatientIds(records, index);
    const storedState = await StoredValue.open<CopyState>(store, COPY_STATE_NAME, {
      cursor: 0,
      directory: EMPTY_DIRECTORY,
      lastSyncedAt: null,
      isMonitorCopy: isMonitor,
      // Patients stored without a state are left from an interrupted first pull or sign-out.
      stalePatientIds: [...index.entries.keys(), ...omittedPatientIds],
    });
    const missingRecords = await StoredValue.open<MissingRecord[]>(store, MISSING_RECORDS_NAME, []);
    const copy = new LocalCopy(records, index, storedState, missingRecords);
    await copy.indexPatients(omittedPatientIds);
    return copy;
  }

  get state(): CopyState {
    return this.storedState.value;
  }

  get listEntries(): ReadonlyMap<string, PatientListEntry> {
    return this.index.entries;
  }

  /** Returns the patients whose records were stored since the last call. */
  takeChangedPatientIds(): Set<string> {
    const patientIds = this.changedPatientIds;
    this.changedPatientIds = new Set();
    return patientIds;
  }

  /** If the stored value is unreadable, requests a full pull and rejects with an `UnreadableRecordsError`. */
  async readRecords(patientId: string): Promise<PatientRecords> {
    const records = await this.records.readRecords(patientId);
    if (typeof records === 'object') return records;
    if (records === 'absent' && !this.index.entries.has(patientId)) return createEmptyRecords();
    if (!this.state.stalePatientIds.includes(patientId)) await this.requestFullPull();
    throw new UnreadableRecordsError(`The stored records of patientId ${patientId} are unreadable`);
  }

  /** Reads up to `MAX_CACHED_PATIENT_COUNT` patients concurrently, so that `readRecords` finds them in memory. */
  async prefetchRecords(patientIds: string[]): Promise<void> {
    await Promise.all(patientIds.map((patientId) => this.records.readRecords(patientId)));
  }

  /** Makes the next pull start from 0 and replace every patient. Until then the stored records stay in use. */
  requestFullPull(isMonitorCopy = this.state.isMonitorCopy): Promise<void> {
    const stalePatientIds = [
      ...this.index.entries.keys(),
      ...listOmittedPatientIds(this.records, this.index),
    ];
    return this.storedState.writeValue({ ...this.state, cursor: 0, isMonitorCopy, stalePatientIds });
  }

  /** Idempotent, so that a pull that was interrupted before `writeState` can repeat. */
  async storeRecords(pulledRecordsByPatientId: [string, PatientRecords][]): Promise<void> {
    const stalePatientIds = new Set(this.state.stalePatientIds);
    const newRecordsByPatientId = new Map<string, PatientRecords>();
    const newlyMissingRecords: MissingRecord[][] = [];
    for (const [patientId, pulledRecords] of pulledRecordsByPatientId) {
      const isStale = stalePatientIds.has(patientId);
      const baseRecords = isStale ? createEmptyRecords() : await this.readRecords(patientId);
      const newRecords = mergeRecords(baseRecords, pulledRecords);
      newRecordsByPatientId.set(patientId, newRecords);
      if (isStale) newlyMissingRecords.push(await this.compareWithStoredRecords(patientId, newRecords));
    }
    // The report is written first, because the next write replaces the last copy of a missing record.
    await this.updateMissingRecords(newlyMissingRecords.flat(), newRecordsByPatientId);
    await this.records.writeRecords(newRecordsByPatientId);
    for (const [patientId, records] of newRecordsByPatientId) {
      this.index.indexPatient(patientId, records);
      this.changedPatientIds.add(patientId);
    }
  }

  /** The last write of a pull: `state.cursor` must not be ahead of the stored records. */
  async writeState(state: CopyState): Promise<void> {
    await this.index.writeChanges();
    await this.storedState.writeValue(state);
  }

  private async indexPatients(patientIds: string[]): Promise<void> {
    for (const patientId of patientIds) {
      // An unreadable patient is indexed by the full pull that readRecords requests.
      const records = await this.readRecords(patientId).catch(() => null);
      if (records) this.index.indexPatient(patientId, records);
    }
  }

  private async compareWithStoredRecords(
    patientId: string,
    newRecords: PatientRecords,
  ): Promise<MissingRecord[]> {
    const storedRecords = await this.records.readRecords(patientId);
    return typeof storedRecords === 'object' ? findMissingRecords(storedRecords, newRecords) : [];
  }

  private async updateMissingRecords(
    newlyMissingRecords: MissingRecord[],
    newRecordsByPatientId: Map<string, PatientRecords>,
  ): Promise<void> {
    const stillMissingRecords = this.missingRecords.value.filter((missingRecord) => {
      const records = newRecordsByPatientId.get(missingRecord.record.patientId);
      return records === undefined || !isRecovered(missingRecord, records);
    });
    const listedIds = new Set(stillMissingRecords.map(({ record }) => record.id));
    const report = [
      ...stillMissingRecords,
      ...newlyMissingRecords.filter(({ record }) => !listedIds.has(record.id)),
    ];
    if (!hasSameElements(report, this.missingRecords.value)) await this.missingRecords.writeValue(report);
  }
}

/** The patients that have stored records and no index entry. */
function listOmittedPatientIds(records: RecordStore, { entries }: PatientIndex): string[] {
  return records.listPatientIds().filter((patientId) => !entries.has(patientId));
}
