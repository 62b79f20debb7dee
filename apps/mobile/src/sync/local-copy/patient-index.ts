import { groupBy, PATIENT_SUMMARY_VERSION, summarizePatient } from '@graftline/clinical';

import type { PatientListEntry, SyncState } from '../local-records';
import type { UserStore } from '../storage/user-store';
import { INDEX_PREFIX } from './copy-names';
import { toPatientChart, type PatientRecords } from './patient-records';

interface Bucket {
  summaryVersion: number;
  entries: PatientListEntry[];
}

export function buildListEntry(records: PatientRecords, syncState: SyncState): PatientListEntry | null {
  const chart = toPatientChart(records);
  return chart && { patient: chart.patient, summary: summarizePatient(chart), syncState };
}

/**
 * A list entry for each confirmed patient, so that launch parses no records. It is stored in 16 buckets, by
 * the last digit of the patient's id, so that one edit rewrites a small part of it.
 */
export class PatientIndex {
  private readonly entriesByPatientId = new Map<string, PatientListEntry>();
  private readonly dirtyBucketNames = new Set<string>();

  private constructor(private readonly store: UserStore) {}

  /** Omits the buckets that are unreadable or have another summary version; the caller indexes those again. */
  static async open(store: UserStore): Promise<PatientIndex> {
    const index = new PatientIndex(store);
    const buckets = await Promise.all(
      store.listNames(INDEX_PREFIX).map((name) => store.readValue<Bucket>(name).catch(() => undefined)),
    );
    for (const bucket of buckets) {
      if (bucket?.summaryVersion !== PATIENT_SUMMARY_VERSION) continue;
      for (const entry of bucket.entries) index.entriesByPatientId.set(entry.patient.id, entry);
    }
    return index;
  }

  get entries(): ReadonlyMap<string, PatientListEntry> {
    return this.entriesByPatientId;
  }

  /** Changes the index in memory; `writeChanges` stores it. */
  indexPatient(patientId: string, records: PatientRecords): void {
    const entry = buildListEntry(records, 'synced');
    if (entry) this.entriesByPatientId.set(patientId, entry);
    else this.entriesByPatientId.delete(patientId);
    this.dirtyBucketNames.add(getBucketName(patientId));
  }

  async writeChanges(): Promise<void> {
    if (this.dirtyBucketNames.size === 0) return;
    const entriesByBucket = groupBy([...this.entries.values()], (entry) => getBucketName(entry.patient.id));
    await this.store.writeValues(
      [...this.dirtyBucketNames].map((name): [string, Bucket] => [
        name,
        { summaryVersion: PATIENT_SUMMARY_VERSION, entries: entriesByBucket.get(name) ?? [] },
      ]),
    );
    this.dirtyBucketNames.clear();
  }
}

function getBucketName(patientId: string): string {
  return INDEX_PREFIX + patientId.slice(-1);
}
