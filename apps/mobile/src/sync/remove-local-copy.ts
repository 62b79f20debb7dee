import { COPY_PREFIX, COPY_STATE_NAME, INDEX_PREFIX } from './local-copy/copy-names';
import type { KeyValueStorage } from './storage/key-value-storage';
import { UserStore } from './storage/user-store';

/** Keeps the outbox, the retained items, the conflicts and `historyId`. The user's engine must be stopped. */
export async function removeLocalCopy(storage: KeyValueStorage, userId: string): Promise<void> {
  const store = await UserStore.open(storage, userId);
  // The cursor goes first, so that after a kill the next pull starts from 0 whatever else remains.
  await store.removeValues([COPY_STATE_NAME]);
  // The index goes next, so that it never lists a patient whose records are gone.
  await store.removeValuesByPrefix(INDEX_PREFIX);
  await store.removeValuesByPrefix(COPY_PREFIX);
}
