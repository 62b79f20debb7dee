import { hasSameElements } from './collections';
import type { LocalDatabase } from './local-database';
import { isRejected, isUnsent } from './outbox-item';

/** The part of the status that is not stored. */
export interface ConnectionStatus {
  /** False from when the phone reports no network until a sync succeeds. */
  isConnected: boolean;
  /** Why the last sync failed; null if it succeeded. */
  syncError: unknown;
  /** From 0 to 1 during a pull of the whole site. */
  firstSyncProgress: number | null;
  /** How far the phone's clock is ahead of the server's; null unless it is wrong. */
  clockOffsetMs: number | null;
}

export interface SyncStatus extends ConnectionStatus {
  isOffline: boolean;
  hasCompletedFirstSync: boolean;
  lastSyncedAt: string | null;
  /** The unsent items that are not rejected. */
  waitingCount: number;
  /** The items that the server has and that no pull has confirmed yet. */
  acknowledgedCount: number;
  rejectedCount: number;
  conflictCount: number;
  missingRecordCount: number;
}

export const INITIAL_CONNECTION_STATUS: ConnectionStatus = {
  isConnected: true,
  syncError: null,
  firstSyncProgress: null,
  clockOffsetMs: null,
};

export function buildSyncStatus(
  { outbox, conflicts, copy }: LocalDatabase,
  connection: ConnectionStatus,
): SyncStatus {
  const isReceivingPages = (connection.firstSyncProgress ?? 0) > 0;
  const unsentCount = outbox.items.filter(isUnsent).length;
  const rejectedCount = outbox.items.filter(isRejected).length;
  return {
    ...connection,
    isOffline: !isReceivingPages && (!connection.isConnected || connection.syncError !== null),
    hasCompletedFirstSync: copy.state.lastSyncedAt !== null,
    lastSyncedAt: copy.state.lastSyncedAt,
    waitingCount: unsentCount - rejectedCount,
    acknowledgedCount: outbox.items.length - unsentCount,
    rejectedCount,
    conflictCount: conflicts.value.length,
    missingRecordCount: copy.missingRecords.value.length,
  };
}

export function isSameStatus(first: SyncStatus, second: SyncStatus): boolean {
  return hasSameElements(Object.values(first), Object.values(second));
}
