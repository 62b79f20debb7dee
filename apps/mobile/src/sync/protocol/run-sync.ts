import { ApiError } from '@/api/api-errors';

import { UnreadableRecordsError } from '../local-copy/local-copy';
import type { LocalDatabase } from '../local-database';
import { isUnsent } from '../outbox-item';
import type { SyncEnvironment } from '../sync-environment';
import { isHistoryChangedError, recoverFromRestore } from './history';
import type { PullPage } from './messages';
import { pullChanges, PullSupersededError } from './pull-changes';
import { pushOutbox } from './push-outbox';

type ProgressListener = (fraction: number) => void;

/** One sync: a push, then a pull. It starts over once if it finds that the local copy must be replaced. */
export async function runSync(
  database: LocalDatabase,
  environment: SyncEnvironment,
  onProgress: ProgressListener,
): Promise<void> {
  // A kill can have prevented this step at the end of the last sync.
  await invalidateCopyOnRoleChange(database, environment);
  try {
    await pushAndPull(database, environment, onProgress);
  } catch (error) {
    if (isHistoryChangedError(error)) await database.runExclusive(() => recoverFromRestore(database));
    else if (!(error instanceof UnreadableRecordsError || error instanceof PullSupersededError)) throw error;
    await pushAndPull(database, environment, onProgress);
  }

  if (await invalidateCopyOnRoleChange(database, environment))
    await pushAndPull(database, environment, onProgress);
}

/** Requests a full pull, and resolves to true, if the user has become or ceased to be a monitor. */
async function invalidateCopyOnRoleChange(
  database: LocalDatabase,
  { user }: SyncEnvironment,
): Promise<boolean> {
  // The pulled membership, and not the session's, is the role that the server filtered the records by.
  const { directory, isMonitorCopy } = database.copy.state;
  const member = directory.members.find(({ id }) => id === user.id);
  if (member === undefined || (member.role === 'monitor') === isMonitorCopy) return false;
  await database.runExclusive(() => database.copy.requestFullPull(!isMonitorCopy));
  return true;
}

async function pushAndPull(
  database: LocalDatabase,
  environment: SyncEnvironment,
  onProgress: ProgressListener,
): Promise<void> {
  let pushError: ApiError | null = null;
  let repliedPage: PullPage | null = null;
  try {
    repliedPage = await pushOutbox(database, environment);
  } catch (error) {
    // A batch that the server cannot process must not keep colleagues' records from this phone.
    if (!(error instanceof ApiError) || error.status === 401 || isHistoryChangedError(error)) throw error;
    pushError = error;
  }
  const serverTime = await pullChanges(database, environment.api, repliedPage, onProgress);
  await database.runExclusive(() => retainAcknowledgedItems(database, Date.parse(serverTime)));
  if (pushError) throw pushError;
}

/** Syncs never overlap, so the pull that just ended started after every acknowledgment in the outbox. */
async function retainAcknowledgedItems(
  { outbox, retainedItems }: LocalDatabase,
  serverTimeMs: number,
): Promise<void> {
  const acknowledgedItems = outbox.items.filter((item) => !isUnsent(item));
  if (acknowledgedItems.length > 0) {
    await retainedItems.addItems(acknowledgedItems, serverTimeMs);
    await outbox.writeItems(outbox.items.filter(isUnsent));
  }
  await retainedItems.removeExpiredItems(serverTimeMs);
}
