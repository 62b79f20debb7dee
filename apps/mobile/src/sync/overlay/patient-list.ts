import { groupBy } from '@graftline/clinical';

import type { LocalCopy } from '../local-copy/local-copy';
import { buildListEntry } from '../local-copy/patient-index';
import type { PatientListEntry } from '../local-records';
import { isRejected, type OutboxItem } from '../outbox-item';
import type { SyncUser } from '../sync-environment';
import { applyOutbox } from './apply-outbox';

/** The patient index with the outbox applied. It reads the records of only the patients that have outbox items. */
export class PatientList {
  private currentEntries: PatientListEntry[];
  private appliedItems: OutboxItem[] = [];
  private appliedItemsByPatientId = new Map<string, OutboxItem[]>();
  private readonly overlaidEntries = new Map<string, PatientListEntry>();

  constructor(
    private readonly copy: LocalCopy,
    private readonly user: SyncUser,
  ) {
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
    for (const patientId of changedPatientIds) await this.refreshEntry(patientId);
    const entriesByPatientId = new Map(this.copy.listEntries);
    for (const [patientId, entry] of this.overlaidEntries) entriesByPatientId.set(patientId, entry);
    this.currentEntries = [...entriesByPatientId.values()];
    return changedPatientIds;
  }

  /** Returns the patients whose items changed in a way that a chart shows. */
  private replaceItems(items: OutboxItem[]): string[] {
    if (items === this.appliedItems) return [];
    const oldGroups = this.appliedItemsByPatientId;
    const newGroups = groupBy(items, (item) => item.patientId);
    this.appliedItems = items;
    this.appliedItemsByPatientId = newGroups;
    return [...new Set([...oldGroups.keys(), ...newGroups.keys()])].filter(
      (patientId) => !hasSameEffect(oldGroups.get(patientId) ?? [], newGroups.get(patientId) ?? []),
    );
  }

  private async refreshEntry(patientId: string): Promise<void> {
    const items = this.appliedItemsByPatientId.get(patientId) ?? [];
    // An unreadable patient keeps its index entry until the full pull that readRecords requests.
    const records = items.length > 0 ? await this.copy.readRecords(patientId).catch(() => null) : null;
    const syncState = items.some(isRejected) ? 'rejected' : 'pending';
    const entry = records && buildListEntry(applyOutbox(records, items, this.user), syncState);
    if (entry) this.overlaidEntries.set(patientId, entry);
    else this.overlaidEntries.delete(patientId);
  }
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
