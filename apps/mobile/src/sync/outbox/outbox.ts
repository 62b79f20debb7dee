import { removeCommonPrefix, subtractElements } from '../collections';
import type { OutboxItem } from '../outbox-item';
import type { PushResult } from '../protocol/messages';
import type { UserStore } from '../storage/user-store';

const ENTRY_PREFIX = 'outbox:';
const JOURNAL_NAME = 'outboxJournal';

/** The new items of a stored entry; none means that the entry is removed. */
type EntryChange = [name: string, items: OutboxItem[]];

/**
 * The edits that no pull has confirmed yet, stored as one entry per user action. A change to several entries
 * is first stored whole in a journal, so that it takes effect entirely or not at all. Calls must not overlap.
 */
export class Outbox {
  private constructor(
    private readonly store: UserStore,
    private currentItems: OutboxItem[],
    /** Null when storage holds no journal. */
    private journal: EntryChange[] | null,
  ) {}

  /** Writes nothing. Rejects if any entry is unreadable, since a partial outbox would hide lost edits. */
  static async open(store: UserStore): Promise<Outbox> {
    const entries = await store.readValues<OutboxItem[]>(store.listNames(ENTRY_PREFIX));
    const journal = (await store.readValue<EntryChange[]>(JOURNAL_NAME)) ?? null;
    for (const [name, items] of journal ?? []) entries.set(name, items);
    for (const [name, items] of entries) {
      if (!Array.isArray(items) || items.some((item) => getEntryName(item.position) !== name)) {
        throw new Error(`Stored value ${name} is not an outbox entry`);
      }
    }
    const sortedEntries = [...entries.values()].sort(
      (first, second) => (first[0]?.position ?? 0) - (second[0]?.position ?? 0),
    );
    return new Outbox(store, sortedEntries.flat(), journal);
  }

  /** Oldest first. The array and its items are never mutated. */
  get items(): OutboxItem[] {
    return this.currentItems;
  }

  /** Stores the entries in which `items` differs from the current items. If it rejects, nothing has changed. */
  async writeItems(items: OutboxItem[]): Promise<void> {
    const changes = listEntryChanges(this.currentItems, items);
    if (changes.length === 0) return;
    // A journal that outlived a later write would undo that write at the next launch.
    await this.applyJournal();
    if (changes.length === 1) await this.applyChanges(changes);
    else await this.writeThroughJournal(changes);
    this.currentItems = items;
  }

  /**
   * Marks items in memory only, so that it works with storage full. After a kill they are sent again, and the
   * server repeats its first result.
   */
  acknowledgeItems(results: PushResult[]): void {
    const appliedTimesByItemId = new Map(results.map((result) => [result.id, result.firstAppliedAt]));
    this.currentItems = this.currentItems.map((item) => {
      const firstAppliedAt = appliedTimesByItemId.get(item.id);
      return firstAppliedAt === undefined
        ? item
        : { ...item, state: 'acknowledged', error: null, firstAppliedAt };
    });
  }

  private async writeThroughJournal(changes: EntryChange[]): Promise<void> {
    // A write that reports failure may still reach the disk; the empty journal makes the next write remove it.
    this.journal = [];
    await this.store.writeValue(JOURNAL_NAME, changes);
    this.journal = changes;
    // The change is durable now. If applying it fails, the next write applies it or reports the failure.
    await this.applyJournal().catch(() => undefined);
  }

  private async applyJournal(): Promise<void> {
    if (this.journal === null) return;
    await this.applyChanges(this.journal);
    await this.store.removeValues([JOURNAL_NAME]);
    this.journal = null;
  }

  private async applyChanges(changes: EntryChange[]): Promise<void> {
    await this.store.writeValues(changes.filter(([, items]) => items.length > 0));
    await this.store.removeValues(changes.filter(([, items]) => items.length === 0).map(([name]) => name));
  }
}

function getEntryName(position: number): string {
  return `${ENTRY_PREFIX}${position}`;
}

function listEntryChanges(oldItems: OutboxItem[], newItems: OutboxItem[]): EntryChange[] {
  const [oldTail, newTail] = removeCommonPrefix(oldItems, newItems);
  const changedItems = [...subtractElements(oldTail, newTail), ...subtractElements(newTail, oldTail)];
  const itemsByPosition = new Map<number, OutboxItem[]>(changedItems.map((item) => [item.position, []]));
  for (const item of newItems) itemsByPosition.get(item.position)?.push(item);
  return [...itemsByPosition].map(([position, items]) => [getEntryName(position), items]);
}
