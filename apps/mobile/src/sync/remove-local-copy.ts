import { COPY_PREFIX, COPY_STATE_NAME } from './local-copy/copy-names';
import type { KeyValueStorage } from './storage/key-value-storage';
import { UserStore } from './storage/user-store';

/** Keeps the outbox, the retained items, the conflicts and `historyId`. The user's engine must be stopped. */
export async function removeLocalCopy(storage: KeyValueStorage, userId: string): Promise<void> {
  const store = await UserStore.open(storage, userId);
  // The cursor goes first, so that after a kill the next pull starts from 0 whatever else remains.
  await store.removeValues([COPY_STATE_NAME]);
  await store.removeValuesByPrefix(COPY_PREFIX);
}
