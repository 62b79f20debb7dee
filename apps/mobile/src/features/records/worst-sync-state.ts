import { type SyncState } from '@/sync/local-records';

/** Returns the one state to show for `records`: rejected before pending, and pending before synced. */
export function getWorstSyncState(records: { syncState: SyncState }[]): SyncState {
  const states = records.map((record) => record.syncState);
  if (states.includes('rejected')) return 'rejected';
  return states.includes('pending') ? 'pending' : 'synced';
}
