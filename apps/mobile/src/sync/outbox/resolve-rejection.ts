import { subtractElements } from '../collections';
import type { FieldValues } from '../edits';
import { isRejected, reissueItem, resetToPending, type OutboxItem } from '../outbox-item';
import { findDependents } from './find-dependents';

export function retryItem(items: OutboxItem[], itemId: string): OutboxItem[] {
  return items.map((item) => (item.id === itemId && isRejected(item) ? resetToPending(item) : item));
}

/** Queues a rejected item again with `fields` replaced, under `newItemId`. */
export function correctItem(
  items: OutboxItem[],
  itemId: string,
  fields: FieldValues,
  newItemId: string,
): OutboxItem[] {
  return items.map((item) =>
    item.id === itemId && isRejected(item)
      ? { ...reissueItem(item, newItemId), payload: { ...item.payload, ...fields } }
      : item,
  );
}

/** Removes a rejected or blocked item with its dependents. The server may already have an item in another state. */
export function discardItem(items: OutboxItem[], itemId: string): OutboxItem[] {
  const roots = items.filter((item) => item.id === itemId && (isRejected(item) || item.state === 'blocked'));
  return subtractElements(items, [...roots, ...findDependents(items, roots)]);
}
