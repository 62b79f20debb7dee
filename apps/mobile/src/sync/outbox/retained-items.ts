import type { OutboxItem } from '../outbox-item';
import type { UserStore } from '../storage/user-store';

const BATCH_PREFIX = 'retained:';
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Both values are in the batch's storage name, so that neither launch nor expiry parses a batch. */
interface Batch {
  index: number;
  retainedAtMs: number;
}

/**
 * Synced items, kept for 30 days to be sent again if the server is restored from a backup. Times are the
 * server's, so that a wrong clock on the phone expires nothing.
 */
export class RetainedItems {
  /** Oldest first. */
  private batches: Batch[];

  constructor(private readonly store: UserStore) {
    this.batches = store
      .listNames(BATCH_PREFIX)
      .map(parseBatchName)
      .sort((first, second) => first.index - second.index);
  }

  async addItems(items: OutboxItem[], serverTimeMs: number): Promise<void> {
    const batch = { index: (this.batches.at(-1)?.index ?? 0) + 1, retainedAtMs: serverTimeMs };
    await this.store.writeValue(formatBatchName(batch), items);
    this.batches.push(batch);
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
    await this.store.removeValues(this.batches.filter(shouldRemove).map(formatBatchName));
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
