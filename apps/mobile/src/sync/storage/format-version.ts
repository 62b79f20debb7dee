import type { UserStore } from './user-store';

const FORMAT_VERSION_NAME = 'formatVersion';
/** Raising it needs a migration here, because an outbox cannot be fetched again. */
const FORMAT_VERSION = 1;

export class UnknownFormatError extends Error {}

/** Marks a new store with the current format, and rejects a store that another app version wrote. */
export async function checkFormatVersion(store: UserStore): Promise<void> {
  const storedVersion = await store.readValue<number>(FORMAT_VERSION_NAME);
  if (storedVersion === undefined) await store.writeValue(FORMAT_VERSION_NAME, FORMAT_VERSION);
  else if (storedVersion !== FORMAT_VERSION) {
    throw new UnknownFormatError(`Stored format version is ${storedVersion}; expected ${FORMAT_VERSION}`);
  }
}
