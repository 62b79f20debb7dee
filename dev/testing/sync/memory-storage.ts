import type { KeyValueStorage } from '@/sync/storage/key-value-storage';

/** Storage in a map, with faults. A call with several keys changes them one by one, last key first. */
export class MemoryStorage implements KeyValueStorage {
  /** Once it reaches 0 every write and removal fails, which is what storage sees of a killed app. */
  remainingWriteCount = Infinity;
  /** Writes fail and removals succeed. */
  isFull = false;
  isUnreadable = false;
  readonly readKeys: string[] = [];
  readonly writtenKeys: string[] = [];

  constructor(readonly values = new Map<string, string>()) {}

  findKeys(fragment: string): string[] {
    return [...this.values.keys()].filter((key) => key.includes(fragment));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()].sort();
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    if (this.isUnreadable) throw new Error('storage is unreadable');
    this.readKeys.push(...keys);
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (this.isFull) throw new Error('storage is full');
    for (const [key, value] of [...entries].reverse()) {
      this.countWrite();
      this.writtenKeys.push(key);
      // Native storage holds UTF-8, which cannot represent half a surrogate pair.
      this.values.set(key, Buffer.from(value).toString());
    }
  }

  async multiRemove(keys: string[]): Promise<void> {
    for (const key of [...keys].reverse()) {
      this.countWrite();
      this.values.delete(key);
    }
  }

  private countWrite(): void {
    if (this.remainingWriteCount === 0) throw new Error('the app was killed');
    this.remainingWriteCount -= 1;
  }
}
