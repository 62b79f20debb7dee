import { millisecondsInDay } from 'date-fns/constants';

import type { OutboxItem } from '../outbox-item';
import type { UserStore } from '../storage/user-store';

const BATCH_PREFIX = 'retained:';
const RETENTION_MS = 30 * millisecondsInDay;
/** Appending rewrites the batch, so a batch of this size takes no more items. */
const FULL_BATCH_ITEM_COUNT = 25;

/** Both values are in the batch's storage name, so that neither launch nor expiry parses a batch. */
interface Batch {
  index: number;
  /** The end of the UTC day on which the items were retained. */
  retainedAtMs: number;
}

/**
 * Synced items, kept for 30 days to be sent again if the server is restored from a backup. Times are the
 * server's, so that a wrong clock on the phone expires nothing.
 */
export class RetainedItems {
  /** Oldest first. */
  private batches: Batch[];
  /** The items of the last batch, if this instance wrote it and it is not full; otherwise none. */
  private openBatchItems: OutboxItem[] = [];

  constructor(private readonly store: UserStore) {
    this.batches = store
      .listNames(BATCH_PREFIX)
      .map(parseBatchName)
      .sort((first, second) => first.index - second.index);
  }

  /** Appends to the last batch where it can: a key for each sync would be thousands of keys to list at launch. */
  async addItems(newItems: OutboxItem[], serverTimeMs: number): Promise<void> {
    const retainedAtMs = Math.ceil(serverTimeMs / millisecondsInDay) * millisecondsInDay;
    const lastBatch = this.batches.at(-1);
    const canAppend = lastBatch?.retainedAtMs === retainedAtMs && this.openBatchItems.length > 0;
    const batch = canAppend ? lastBatch : { index: (lastBatch?.index ?? 0) + 1, retainedAtMs };
    const items = canAppend ? [...this.openBatchItems, ...newItems] : newItems;
    await this.store.writeValue(formatBatchName(batch), items);
    if (!canAppend) this.batches.push(batch);
    this.openBatchItems = items.length < FULL_BATCH_ITEM_COUNT ? items : [];
  }

  /** Oldest first. Skips a corrupt batch, whose records the restore then reports as missing. */
  async readItems(): Promise<OutboxItem[]> {
    const itemsByBatch = await Promise.all(
      this.batches.map((batch) => this.store.readValueOrFallback<OutboxItem[]>(formatBatchName(batch), [])),
    );
    return itemsByBatch.flatMap((items) => items ?? []);
  }

  removeExpiredItems(serverTimeMs: number): Promise<void> {
    return this.removeBatches((batch) => serverTimeMs - batch.retainedAtMs > RETENTION_MS);
  }

  removeAllItems(): Promise<void> {
    return this.removeBatches(() => true);
  }

  private async removeBatches(shouldRemove: (batch: Batch) => boolean): Promise<void> {
    const names = this.batches.filter(shouldRemove).map(formatBatchName);
    if (names.length === 0) return;
    this.openBatchItems = [];
    await this.store.removeValues(names);
    this.batches = this.batches.filter((batch) => !shouldRemove(batch));
  }
}

function formatBatchName({ index, retainedAtMs }: Batch): string {
  return `${BATCH_PREFIX}${index}:${retainedAtMs}`;
}

function parseBatchName(name: string): Batch {
  const [index, retainedAtMs] = name.slice(BATCH_PREFIX.length).split(':');
  return { index: Number(index), retainedAtMs: Number(retainedAtMs) };
}
