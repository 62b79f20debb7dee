import { groupBy } from '@graftline/clinical';

import { removeCommonPrefix, splitIntoChunks } from '../collections';
import type { LocalCopy } from '../local-copy/local-copy';
import { buildListEntry } from '../local-copy/patient-index';
import { MAX_CACHED_PATIENT_COUNT } from '../local-copy/record-store';
import type { PatientListEntry } from '../local-records';
import { isRejected, type OutboxItem } from '../outbox-item';
import type { SyncUser } from '../sync-environment';
import { applyOutbox } from './apply-outbox';

/** The patient index with the outbox applied. It reads the records of only the patients that have outbox items. */
export class PatientList {
  private readonly entriesByPatientId: Map<string, PatientListEntry>;
  private currentEntries: PatientListEntry[];
  private appliedItems: OutboxItem[] = [];

  constructor(
    private readonly copy: LocalCopy,
    private readonly user: SyncUser,
  ) {
    this.entriesByPatientId = new Map(copy.listEntries);
    this.currentEntries = [...copy.listEntries.values()];
  }

  /** The array changes identity only when an entry does, and an entry only when its patient changes. */
  get entries(): PatientListEntry[] {
    return this.currentEntries;
  }

  /** Catches up with the local copy and with `items`. Resolves to the changed patients; never rejects. */
  async refreshEntries(items: OutboxItem[]): Promise<Set<string>> {
    const changedPatientIds = new Set([...this.copy.takeChangedPatientIds(), ...this.replaceItems(items)]);
    if (changedPatientIds.size === 0) return changedPatientIds;
    const itemsByPatientId = groupByPatient(items.filter((item) => changedPatientIds.has(item.patientId)));
    for (const patientIds of splitIntoChunks([...changedPatientIds], MAX_CACHED_PATIENT_COUNT)) {
      await this.copy.prefetchRecords(patientIds.filter((patientId) => itemsByPatientId.has(patientId)));
      for (const patientId of patientIds) {
        await this.refreshEntry(patientId, itemsByPatientId.get(patientId) ?? []);
      }
    }
    this.currentEntries = [...this.entriesByPatientId.values()];
    return changedPatientIds;
  }

  /** Returns the patients whose items changed in a way that a chart shows. */
  private replaceItems(items: OutboxItem[]): string[] {
    const [oldTail, newTail] = removeCommonPrefix(this.appliedItems, items);
    const oldGroups = groupByPatient(oldTail);
    const newGroups = groupByPatient(newTail);
    this.appliedItems = items;
    return [...new Set([...oldGroups.keys(), ...newGroups.keys()])].filter(
      (patientId) => !hasSameEffect(oldGroups.get(patientId) ?? [], newGroups.get(patientId) ?? []),
    );
  }

  private async refreshEntry(patientId: string, items: OutboxItem[]): Promise<void> {
    // An unreadable patient keeps its index entry until the full pull that readRecords requests.
    const records = items.length > 0 ? await this.copy.readRecords(patientId).catch(() => null) : null;
    const syncState = items.some(isRejected) ? 'rejected' : 'pending';
    const overlaidEntry = records && buildListEntry(applyOutbox(records, items, this.user), syncState);
    const entry = overlaidEntry ?? this.copy.listEntries.get(patientId);
    if (entry) this.entriesByPatientId.set(patientId, entry);
    else this.entriesByPatientId.delete(patientId);
  }
}

function groupByPatient(items: OutboxItem[]): Map<string, OutboxItem[]> {
  return groupBy(items, (item) => item.patientId);
}

/** An item's content never changes under its id. */
function hasSameEffect(oldItems: OutboxItem[], newItems: OutboxItem[]): boolean {
  return (
    oldItems.length === newItems.length &&
    oldItems.every((oldItem, index) => {
      const newItem = newItems[index];
      return oldItem.id === newItem?.id && isRejected(oldItem) === isRejected(newItem);
    })
  );
}
