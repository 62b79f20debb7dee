import { isUnsent } from './outbox-item';
import { Outbox } from './outbox/outbox';
import type { KeyValueStorage } from './storage/key-value-storage';
import { listStoredUserIds, UserStore } from './storage/user-store';

/** Resolves to the number of unsent outbox items by user id, for the users who have any. */
export async function countUnsentEdits(
  storage: KeyValueStorage,
  excludedUserId?: string,
): Promise<Record<string, number>> {
  const countsByUserId: Record<string, number> = {};
  for (const userId of await listStoredUserIds(storage)) {
    if (userId === excludedUserId) continue;
    const outbox = await Outbox.open(await UserStore.open(storage, userId));
    const unsentCount = outbox.items.filter(isUnsent).length;
    if (unsentCount > 0) countsByUserId[userId] = unsentCount;
  }
  return countsByUserId;
}
