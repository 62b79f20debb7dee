import { listChangedFields, pickFields } from '../edits';
import { isRejected, isUnsent, reissueItem, type OutboxItem } from '../outbox-item';
import { getParentId } from './find-dependents';

/**
 * Merges each rejected create or update with the later updates of its record, which would otherwise wait for
 * it forever, and queues the result in the rejected item's position.
 */
export function foldCorrections(items: OutboxItem[], createId: () => string): OutboxItem[] {
  let foldedItems = items;
  for (const rejectedItem of items.filter(isRejected).filter(isCorrectable)) {
    const index = foldedItems.indexOf(rejectedItem);
    if (index === -1) continue;
    const laterItems = foldedItems.slice(index + 1);
    const isCorrection = (item: OutboxItem): boolean =>
      item.recordId === rejectedItem.recordId && item.action === 'update' && isUnsent(item);
    const corrections = laterItems.filter(isCorrection);
    if (corrections.length === 0) continue;
    const correctedItem = corrections.reduce(mergeUpdate, rejectedItem);
    const isReverted = Object.keys(correctedItem.payload).length === 0;
    foldedItems = [
      ...foldedItems.slice(0, index),
      ...(isReverted ? [] : [reissueItem(correctedItem, createId())]),
      ...laterItems.filter((item) => !isCorrection(item) && !isOverriddenConfirm(item, laterItems)),
    ];
  }
  return foldedItems;
}

function isCorrectable(item: OutboxItem): boolean {
  // The server gives a dose change its course's stop date, which would replace a merged one.
  const isDoseChange = item.table === 'drugCourses' && getParentId(item) !== null;
  return (item.action === 'create' || item.action === 'update') && !isDoseChange;
}

/** A confirm writes the attribution that it saw, so it would undo a correction that moves ahead of it. */
function isOverriddenConfirm(item: OutboxItem, items: OutboxItem[]): boolean {
  return (
    item.action === 'confirm' &&
    items
      .slice(items.indexOf(item))
      .some(({ recordId, payload }) => recordId === item.recordId && payload.attribution !== undefined)
  );
}

function mergeUpdate(item: OutboxItem, update: OutboxItem): OutboxItem {
  const payload = { ...item.payload, ...update.payload };
  if (item.action === 'create') return { ...item, payload };
  const previousValues = { ...update.previousValues, ...item.previousValues };
  const changedFields = listChangedFields(previousValues, payload);
  return {
    ...item,
    payload: pickFields(payload, changedFields),
    previousValues: pickFields(previousValues, changedFields),
    reason: update.reason ?? item.reason,
  };
}
