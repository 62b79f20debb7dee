import { splitIntoChunks } from '../collections';
import type { CopyState } from '../local-copy/local-copy';
import { EMPTY_DIRECTORY, mergeDirectory } from '../local-copy/site-directory';
import type { LocalDatabase } from '../local-database';
import type { SyncApi } from '../sync-api';
import { adoptHistory } from './history';
import type { PullPage } from './messages';
import { PageBuffer } from './page-buffer';

const MIN_CHECKPOINT_RECORD_COUNT = 25_000;
/** A save waits for at most one write of this many patients. */
const PATIENTS_PER_WRITE = 25;

/** A full pull was requested while another pull was running. */
export class PullSupersededError extends Error {}

/**
 * Pulls and stores everything after the cursor, and resolves to the server's time. A page can touch most
 * patients, so storing each page would take quadratic time. Pages are buffered instead, and stored at
 * checkpoints that each at least double the number of stored records.
 */
export async function pullChanges(
  database: LocalDatabase,
  api: SyncApi,
  repliedPage: PullPage | null,
  onProgress: (fraction: number) => void,
): Promise<string> {
  let state = database.copy.state;
  let directory = state.cursor === 0 ? EMPTY_DIRECTORY : state.directory;
  const isFullPull = state.cursor === 0 || state.lastSyncedAt === null;
  // A stale patient is replaced, which needs all of its records at once.
  const canCheckpoint = state.stalePatientIds.length === 0;
  let buffer = new PageBuffer(state.stalePatientIds);
  let storedRecordCount = 0;

  if (isFullPull) onProgress(0);
  // The page that came with a push is of no use if the cursor was reset during that request.
  let page =
    repliedPage?.since === state.cursor
      ? repliedPage
      : await api.pullPage(state.cursor, database.historyId.value);
  await database.runExclusive(() => adoptHistory(database, page.historyId));

  while (page.hasMore) {
    const nextPage = prefetchPage(api, page);
    buffer.addPage(page);
    directory = mergeDirectory(directory, page);
    if (isFullPull) onProgress(page.cursor / page.siteSequence);
    if (canCheckpoint && buffer.recordCount >= Math.max(MIN_CHECKPOINT_RECORD_COUNT, storedRecordCount)) {
      const checkpoint = { ...state, cursor: page.cursor, directory };
      await storeBuffer(database, buffer, state, checkpoint);
      storedRecordCount += buffer.recordCount;
      state = checkpoint;
      buffer = new PageBuffer([]);
    }
    page = await nextPage;
  }

  buffer.addPage(page);
  await storeBuffer(database, buffer, state, {
    ...state,
    cursor: page.cursor,
    directory: mergeDirectory(directory, page),
    lastSyncedAt: page.serverTime,
    stalePatientIds: [],
  });
  return page.serverTime;
}

function prefetchPage(api: SyncApi, previousPage: PullPage): Promise<PullPage> {
  const page = api.pullPage(previousPage.cursor, previousPage.historyId);
  // The caller awaits the page later, or never if storing fails first; neither is an unhandled rejection.
  page.catch(() => undefined);
  return page;
}

/** Stores the records, then `newState`. Rejects as soon as the copy's state is no longer `expectedState`. */
async function storeBuffer(
  database: LocalDatabase,
  buffer: PageBuffer,
  expectedState: CopyState,
  newState: CopyState,
): Promise<void> {
  const { copy } = database;
  const runWrite = (write: () => Promise<void>): Promise<void> =>
    database.runExclusive(() => {
      if (copy.state !== expectedState) throw new PullSupersededError('The cursor was reset during the pull');
      return write();
    });
  for (const patients of splitIntoChunks(buffer.listPatients(), PATIENTS_PER_WRITE)) {
    await runWrite(() => copy.storeRecords(patients));
  }
  await runWrite(() => copy.writeState(newState));
}
