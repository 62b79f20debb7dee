import { ApiError } from '@/api/api-errors';

import { mergeById } from '../collections';
import type { LocalDatabase } from '../local-database';
import { isUnsent, resetToPending } from '../outbox-item';

export function isHistoryChangedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'history_changed';
}

/** Must precede storing anything from a reply, so that the phone detects a restore that undoes it. */
export async function adoptHistory({ historyId }: LocalDatabase, repliedHistoryId: string): Promise<void> {
  if (historyId.value === null) await historyId.writeValue(repliedHistoryId);
}

/**
 * Queues the retained items again, ahead of the outbox, and requests a full pull. The old `historyId` is
 * cleared last: after a kill the server refuses it again, and these idempotent steps repeat.
 */
export async function recoverFromRestore(database: LocalDatabase): Promise<void> {
  const { outbox, retainedItems, copy, historyId } = database;
  const position = (outbox.items[0]?.position ?? 1) - 1;
  const queuedItemIds = new Set(outbox.items.map((item) => item.id));
  // An item is retained twice if a kill came between retaining it and removing it from the outbox.
  const replayedItems = mergeById([], await retainedItems.readItems())
    .filter((item) => !queuedItemIds.has(item.id))
    .map((item) => ({ ...resetToPending(item), position }));
  const queuedItems = outbox.items.map((item) => (isUnsent(item) ? item : resetToPending(item)));
  await outbox.writeItems([...replayedItems, ...queuedItems]);
  await retainedItems.removeAllItems();
  await copy.requestFullPull();
  await historyId.writeValue(null);
}
