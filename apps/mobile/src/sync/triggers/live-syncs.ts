import { coalesceCalls } from '../coalesce-calls';
import type { SyncEngine } from '../sync-engine';
import { startLiveUpdates, type LiveConnection } from './live-updates';

const FAST_SYNC_MS = 40;
const PAUSE_FACTOR = 30;
const MAX_PAUSE_MS = 3000;

function getPauseMs(syncDurationMs: number): number {
  return Math.min(Math.max(syncDurationMs - FAST_SYNC_MS, 0) * PAUSE_FACTOR, MAX_PAUSE_MS);
}

/**
 * Syncs on live updates until the returned function is called. Each edit makes every phone of its site pull,
 * so a pause follows each slow sync: the slower the server, the fewer pulls it gets.
 */
export function startLiveSyncs(
  engine: Pick<SyncEngine, 'syncToSequence' | 'syncEnds'>,
  connection: LiveConnection,
): () => void {
  let latestSequence = 0;
  let lastSyncEndTime = 0;
  let isStopped = false;

  /** Every sync pulls, so one that the user's own edit starts meanwhile restarts the pause. */
  async function waitAfterLastSync(pauseMs: number): Promise<void> {
    const getRemainingMs = (): number => lastSyncEndTime + pauseMs - performance.now();
    while (getRemainingMs() > 0) await new Promise((resolve) => setTimeout(resolve, getRemainingMs()));
  }

  const requestSync = coalesceCalls(async () => {
    if (isStopped) return;
    const startTime = performance.now();
    await engine.syncToSequence(latestSequence);
    await waitAfterLastSync(getPauseMs(performance.now() - startTime));
  });

  const removeListener = engine.syncEnds.addListener(() => {
    lastSyncEndTime = performance.now();
  });
  const stopLiveUpdates = startLiveUpdates(connection, (sequence) => {
    latestSequence = sequence;
    void requestSync();
  });
  return () => {
    isStopped = true;
    removeListener();
    stopLiveUpdates();
  };
}
