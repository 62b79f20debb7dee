import type { Edit } from '../edits';
import { isUnsent, type OutboxItem } from '../outbox-item';

/** The toxicity or first drug entry that a create belongs to, if it has a parent besides its patient. */
export function getParentId(edit: Edit): string | null {
  const parentId = edit.payload.toxicityId ?? edit.payload.courseId ?? null;
  return parentId === edit.recordId ? null : parentId;
}

/**
 * The unsent items that must wait for `roots`, in outbox order. An item depends on the earlier items for its
 * record and on the creates of its ancestors.
 */
export function findDependents(items: OutboxItem[], roots: OutboxItem[]): OutboxItem[] {
  const rootIds = new Set(roots.map((root) => root.id));
  const waitingRecordIds = new Set<string>();
  const uncreatedRecordIds = new Set<string | null>();
  const dependents: OutboxItem[] = [];
  for (const item of items.filter(isUnsent)) {
    const isDependent =
      waitingRecordIds.has(item.recordId) ||
      uncreatedRecordIds.has(item.patientId) ||
      uncreatedRecordIds.has(getParentId(item));
    if (!rootIds.has(item.id)) {
      if (!isDependent) continue;
      dependents.push(item);
    }
    waitingRecordIds.add(item.recordId);
    if (item.action === 'create') uncreatedRecordIds.add(item.recordId);
  }
  return dependents;
}
