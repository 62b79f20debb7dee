import type { SyncEngine } from '../sync-engine';
import { getBackoffDelayMs } from './backoff';
import { startLiveSyncs } from './live-syncs';
import type { LiveConnection } from './live-updates';

const POLL_INTERVAL_MS = 30_000;

/**
 * Syncs now, after each edit, on each live update, and on a timer: 30 s after a success, with backoff after a
 * failure. Returns the function that stops all of it. The app runs it while in the foreground, and restarts
 * it on reconnection.
 */
export function startSyncTriggers(engine: SyncEngine, connection: LiveConnection): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function startSync(): void {
    void engine.syncNow();
  }

  function scheduleNextSync(): void {
    failureCount = engine.getStatus().syncError === null ? 0 : failureCount + 1;
    clearTimeout(timer);
    timer = setTimeout(startSync, failureCount === 0 ? POLL_INTERVAL_MS : getBackoffDelayMs(failureCount));
  }

  const stopFunctions = [
    engine.userEdits.addListener(startSync),
    engine.syncEnds.addListener(scheduleNextSync),
    startLiveSyncs(engine, connection),
  ];
  startSync();

  return () => {
    clearTimeout(timer);
    for (const stop of stopFunctions) stop();
  };
}
