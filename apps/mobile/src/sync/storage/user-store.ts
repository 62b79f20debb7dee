import type { KeyValueStorage } from './key-value-storage';
import { splitText } from './split-text';

const KEY_PREFIX = 'sync:';
const PART_SEPARATOR = '#';
/** Starts the value of a name whose JSON is stored in parts. No JSON text starts with it. */
const PART_LIST_PREFIX = 'parts:';
/** A UTF-16 code unit takes at most three bytes in UTF-8, so a value stays under 1 MB. */
const MAX_VALUE_LENGTH = 333_000;

/** Reading again will not help, unlike after a failure of the storage itself. */
class CorruptValueError extends Error {}

export async function listStoredUserIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return [...new Set(keys.map((key) => key.slice(KEY_PREFIX.length, key.indexOf(':', KEY_PREFIX.length))))];
}

/**
 * One user's JSON values, by name. A value of any size is replaced atomically: a large one is written as
 * new parts, and its name is then pointed at them. A write must not overlap another call.
 */
export class UserStore {
  private readonly names = new Set<string>();
  /** Includes the parts that an interrupted write left behind; the name's next write removes them. */
  private readonly partNumbersByName = new Map<string, number[]>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  static async open(storage: KeyValueStorage, userId: string): Promise<UserStore> {
    const store = new UserStore(storage, `${KEY_PREFIX}${userId}:`);
    for (const key of await storage.getAllKeys()) {
      if (!key.startsWith(store.prefix)) continue;
      const suffix = key.slice(store.prefix.length);
      if (suffix.includes(PART_SEPARATOR)) {
        const [name = '', partNumber] = suffix.split(PART_SEPARATOR);
        store.partNumbersByName.set(name, [...store.getPartNumbers(name), Number(partNumber)]);
      } else {
        store.names.add(suffix);
      }
    }
    return store;
  }

  listNames(namePrefix: string): string[] {
    return [...this.names].filter((name) => name.startsWith(namePrefix));
  }

  async readValue<Value>(name: string): Promise<Value | undefined> {
    return (await this.readValues<Value>([name])).get(name);
  }

  /** Resolves to `fallback` if the value is corrupt. A failure of the storage itself still rejects. */
  async readValueOrFallback<Value>(name: string, fallback: Value): Promise<Value | undefined> {
    try {
      return await this.readValue<Value>(name);
    } catch (error) {
      if (error instanceof CorruptValueError) return fallback;
      throw error;
    }
  }

  /** Omits the names that were never written. Rejects if a written value is missing or is not JSON. */
  async readValues<Value>(names: string[]): Promise<Map<string, Value>> {
    const storedKeys = names.filter((name) => this.names.has(name)).map((name) => this.prefix + name);
    const values = new Map<string, Value>();
    for (const [key, text] of await this.readTexts(storedKeys)) {
      const name = key.slice(this.prefix.length);
      const json = text.startsWith(PART_LIST_PREFIX) ? await this.readParts(name, text) : text;
      values.set(name, parseJson(name, json) as Value);
    }
    return values;
  }

  writeValue(name: string, value: unknown): Promise<void> {
    return this.writeValues([[name, value]]);
  }

  async writeValues(entries: [name: string, value: unknown][]): Promise<void> {
    if (entries.length === 0) return;
    const oldPartKeys = entries.flatMap(([name]) => this.getPartKeys(name, this.getPartNumbers(name)));
    const newPartNumbersByName = new Map<string, number[]>();
    const texts: [string, string][] = [];
    for (const [name, value] of entries) {
      const json = JSON.stringify(value);
      const partNumbers = json.length > MAX_VALUE_LENGTH ? await this.writeParts(name, json) : [];
      newPartNumbersByName.set(name, partNumbers);
      texts.push([this.prefix + name, partNumbers.length > 0 ? PART_LIST_PREFIX + partNumbers.join() : json]);
    }
    await this.storage.multiSet(texts);
    for (const [name, partNumbers] of newPartNumbersByName) {
      this.names.add(name);
      this.partNumbersByName.set(name, partNumbers);
    }
    // The values are written, so the call must not fail now. The next launch finds any part that remains.
    if (oldPartKeys.length > 0) await this.storage.multiRemove(oldPartKeys).catch(() => undefined);
  }

  async removeValues(names: string[]): Promise<void> {
    if (names.length === 0) return;
    // Names go before their parts, so that no name points at a removed part.
    await this.storage.multiRemove(names.map((name) => this.prefix + name));
    for (const name of names) this.names.delete(name);
    const partKeys = names.flatMap((name) => this.getPartKeys(name, this.getPartNumbers(name)));
    if (partKeys.length > 0) await this.storage.multiRemove(partKeys);
    for (const name of names) this.partNumbersByName.delete(name);
  }

  /** Also removes the parts of a value whose first write was interrupted. */
  removeValuesByPrefix(namePrefix: string): Promise<void> {
    const names = new Set([...this.names, ...this.partNumbersByName.keys()]);
    return this.removeValues([...names].filter((name) => name.startsWith(namePrefix)));
  }

  private getPartNumbers(name: string): number[] {
    return this.partNumbersByName.get(name) ?? [];
  }

  private getPartKey(name: string, partNumber: number): string {
    return `${this.prefix}${name}${PART_SEPARATOR}${partNumber}`;
  }

  private getPartKeys(name: string, partNumbers: number[]): string[] {
    return partNumbers.map((partNumber) => this.getPartKey(name, partNumber));
  }

  /** Resolves to `[key, text]` pairs in the order of `keys`. */
  private async readTexts(keys: string[]): Promise<[string, string][]> {
    const textsByKey = new Map(keys.length > 0 ? await this.storage.multiGet(keys) : []);
    return keys.map((key) => {
      const text = textsByKey.get(key);
      if (typeof text !== 'string')
        throw new CorruptValueError(`Storage key ${key} is listed but has no value`);
      return [key, text];
    });
  }

  private async readParts(name: string, partList: string): Promise<string> {
    const partNumbers = partList.slice(PART_LIST_PREFIX.length).split(',').map(Number);
    const parts = await this.readTexts(this.getPartKeys(name, partNumbers));
    return parts.map(([, text]) => text).join('');
  }

  /** Writes `json` under part numbers that `name` does not use yet, and resolves to them. */
  private async writeParts(name: string, json: string): Promise<number[]> {
    const firstNumber = Math.max(0, ...this.getPartNumbers(name)) + 1;
    const parts = splitText(json, MAX_VALUE_LENGTH);
    const partNumbers = parts.map((_, index) => firstNumber + index);
    this.partNumbersByName.set(name, [...this.getPartNumbers(name), ...partNumbers]);
    await this.storage.multiSet(
      parts.map((part, index) => [this.getPartKey(name, firstNumber + index), part]),
    );
    return partNumbers;
  }
}

function parseJson(name: string, json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    // A SyntaxError quotes the text, which may be clinical data.
    throw new CorruptValueError(`Stored value ${name} is not valid JSON`);
  }
}
