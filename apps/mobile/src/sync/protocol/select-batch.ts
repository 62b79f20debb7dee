import { subtractElements } from '../collections';
import { isRejected, isUnsent, type OutboxItem } from '../outbox-item';
import { findDependents } from '../outbox/find-dependents';
import type { PushItem } from './messages';

const MAX_BATCH_ITEM_COUNT = 500;
const MAX_BATCH_BYTE_COUNT = 1_000_000;

/**
 * The next items to push, oldest first. It leaves out the rejected items, those in `blockedItemIds` and the
 * dependents of both, so that the server never applies a record's edits out of order.
 */
export function selectBatch(items: OutboxItem[], blockedItemIds: ReadonlySet<string>): OutboxItem[] {
  const stoppedItems = items.filter((item) => isRejected(item) || blockedItemIds.has(item.id));
  const waitingItems = [...stoppedItems, ...findDependents(items, stoppedItems)];
  const encoder = new TextEncoder();
  const batch: OutboxItem[] = [];
  let byteCount = 0;
  for (const item of subtractElements(items.filter(isUnsent), waitingItems)) {
    byteCount += encoder.encode(JSON.stringify(toPushItem(item))).length;
    if (batch.length === MAX_BATCH_ITEM_COUNT || (batch.length > 0 && byteCount > MAX_BATCH_BYTE_COUNT))
      break;
    batch.push(item);
  }
  return batch;
}

export function toPushItem(item: OutboxItem): PushItem {
  const { id, table, action, recordId, version, payload, reason, recordedAt, firstAppliedAt } = item;
  const previousValues = Object.keys(item.previousValues).length > 0 ? item.previousValues : null;
  // The edit's builder has checked the payload against the table and action.
  return {
    id,
    table,
    action,
    recordId,
    version,
    payload,
    previousValues,
    reason,
    recordedAt,
    firstAppliedAt,
  } as PushItem;
}
