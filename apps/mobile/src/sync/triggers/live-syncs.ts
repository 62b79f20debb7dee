import { coalesceCalls } from '../coalesce-calls';
import type { SyncEngine } from '../sync-engine';
import { startLiveUpdates, type LiveConnection } from './live-updates';

const PAUSE_FACTOR = 10;
const MAX_PAUSE_MS = 2000;

/**
 * Syncs on live updates until the returned function is called. Each edit makes every phone of its site pull,
 * so a pause in proportion to its duration follows each sync: the slower the server, the fewer pulls it gets.
 */
export function startLiveSyncs(
  engine: Pick<SyncEngine, 'syncToSequence'>,
  connection: LiveConnection,
): () => void {
  let latestSequence = 0;
  let isStopped = false;

  const requestSync = coalesceCalls(async () => {
    if (isStopped) return;
    const startTime = performance.now();
    await engine.syncToSequence(latestSequence);
    const pauseMs = Math.min((performance.now() - startTime) * PAUSE_FACTOR, MAX_PAUSE_MS);
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
  });

  const stopLiveUpdates = startLiveUpdates(connection, (sequence) => {
    latestSequence = sequence;
    void requestSync();
  });
  return () => {
    isStopped = true;
    stopLiveUpdates();
  };
}
