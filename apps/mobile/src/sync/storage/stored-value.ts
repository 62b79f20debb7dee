import type { UserStore } from './user-store';

/** A stored value that is also held in memory. `value` changes only after the write succeeds. */
export class StoredValue<Value> {
  private constructor(
    private readonly store: UserStore,
    private readonly name: string,
    private currentValue: Value,
  ) {}

  /** Uses `initialValue` if nothing is stored, and `fallback` if the stored value is corrupt. */
  static async open<Value>(
    store: UserStore,
    name: string,
    initialValue: Value,
    fallback: Value = initialValue,
  ): Promise<StoredValue<Value>> {
    const value = await store.readValueOrFallback(name, fallback);
    return new StoredValue<Value>(store, name, value ?? initialValue);
  }

  get value(): Value {
    return this.currentValue;
  }

  async writeValue(value: Value): Promise<void> {
    await this.store.writeValue(this.name, value);
    this.currentValue = value;
  }
}
