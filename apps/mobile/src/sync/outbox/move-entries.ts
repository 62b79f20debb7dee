import { getNextPosition, isRejected, reissueItem, type OutboxItem } from '../outbox-item';
import { findDependents, getParentId } from './find-dependents';

/**
 * The patient's rejected creates that have no parent on the server, with their dependents. The server has
 * applied none of these, so moving them cannot duplicate a record.
 */
function findUnattachedItems(items: OutboxItem[], patientId: string): Set<OutboxItem> {
  const roots = items.filter(
    (item) =>
      item.patientId === patientId &&
      isRejected(item) &&
      item.action === 'create' &&
      getParentId(item) === null,
  );
  return new Set([...roots, ...findDependents(items, roots)]);
}

/** The items that `moveEntries` would move, in outbox order. */
export function findMovableEntries(items: OutboxItem[], patientId: string): OutboxItem[] {
  const unattachedItems = findUnattachedItems(items, patientId);
  return items.filter((item) => unattachedItems.has(item) && item.table !== 'patients');
}

/** Whether `item` was rejected because its patient is enrolled twice or struck, and has entries to move. */
export function canMoveEntries(items: OutboxItem[], item: OutboxItem): boolean {
  const entries = findMovableEntries(items, item.patientId);
  if (item.error?.code === 'duplicate_subject_id') return item.action === 'create' && entries.length > 0;
  return item.error?.code === 'patient_struck' && entries.includes(item);
}

/** Queues the movable entries for the target patient, and drops the source's enrollment if it was rejected. */
export function moveEntries(
  items: OutboxItem[],
  sourcePatientId: string,
  targetPatientId: string,
  createId: () => string,
): OutboxItem[] {
  const unattachedItems = findUnattachedItems(items, sourcePatientId);
  // They go last, because the target's own enrollment may be in the outbox.
  const position = getNextPosition(items);
  const movedItems = findMovableEntries(items, sourcePatientId).map((item) => ({
    ...reissueItem(item, createId()),
    position,
    patientId: targetPatientId,
    payload: item.action === 'create' ? { ...item.payload, patientId: targetPatientId } : item.payload,
  }));
  return [...items.filter((item) => !unattachedItems.has(item)), ...movedItems];
}
