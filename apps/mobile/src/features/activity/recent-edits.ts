import type { AuditEntry } from '@/features/audit/audit-entry';

export interface RecentEdit extends AuditEntry {
  /** The newer entries of the same user action: a new toxicity's first score, or further signatures. */
  mergedEntries: AuditEntry[];
}

/** Merges the adjacent `entries` of one user action, keeping their order from newest to oldest. */
export function listRecentEdits(entries: AuditEntry[]): RecentEdit[] {
  const edits: RecentEdit[] = [];
  for (const entry of [...entries].reverse()) {
    const previousEdit = edits.at(-1);
    if (previousEdit && continuesEdit(entry, previousEdit)) previousEdit.mergedEntries.push(entry);
    else edits.push({ ...entry, mergedEntries: [] });
  }
  return edits.reverse();
}

function continuesEdit(entry: AuditEntry, edit: RecentEdit): boolean {
  const areCreates = entry.action === 'create' && edit.action === 'create';
  if (!areCreates || entry.userId !== edit.userId || entry.syncState !== edit.syncState) return false;

  if (edit.entityType === 'toxicities' && entry.entityType === 'scoreEntries') {
    return entry.parentId === edit.entityId && edit.mergedEntries.length === 0;
  }
  if (edit.entityType === 'signatures' && entry.entityType === 'signatures') {
    return entry.patientId === edit.patientId && entry.syncedAt === edit.syncedAt;
  }
  return false;
}
