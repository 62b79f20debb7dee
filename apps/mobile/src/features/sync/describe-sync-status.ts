import { formatCount } from '@graftline/clinical';

import { ApiError, ConnectionError } from '@/api/api-errors';
import type { SyncStatus } from '@/sync/sync-status';

/** A few words for the most important fact in `status`. */
export function describeSyncStatus(status: SyncStatus): string {
  if (status.rejectedCount > 0) return `${status.rejectedCount} not accepted`;
  if (status.missingRecordCount > 0) return `${status.missingRecordCount} missing`;
  if (status.waitingCount > 0) return `${status.waitingCount} waiting`;
  if (status.isOffline) return 'Offline';
  if (!status.hasCompletedFirstSync || status.firstSyncProgress !== null) return 'Downloading';
  if (status.acknowledgedCount > 0) return 'Syncing';
  if (status.conflictCount > 0) return `${status.conflictCount} to review`;
  return 'Up to date';
}

/** The worst thing that the user has to act on, if any. */
export function describeSyncProblem(status: SyncStatus): { message: string; tone: 'error' | 'info' } | null {
  const { rejectedCount, missingRecordCount, conflictCount } = status;
  if (rejectedCount > 0) {
    return {
      tone: 'error',
      message: `${formatCount(rejectedCount, 'change was', 'changes were')} not accepted`,
    };
  }
  if (missingRecordCount > 0) {
    const subject = formatCount(missingRecordCount, 'record is', 'records are');
    return { tone: 'error', message: `${subject} missing after a server restore` };
  }
  if (conflictCount > 0) {
    return {
      tone: 'info',
      message: `${formatCount(conflictCount, 'change')} overlapped with another phone’s`,
    };
  }
  return null;
}

/** Why the phone is offline, and what the user can do about it. */
export function describeSyncFailure({ isConnected, syncError }: SyncStatus): string {
  if (!isConnected) return 'This phone has no connection. Sync resumes when it is back online.';
  if (syncError instanceof ApiError) return 'The server could not complete the sync. Graftline keeps trying.';
  if (!(syncError instanceof ConnectionError))
    return 'This phone could not store the records. Free some storage.';
  return syncError.kind === 'unexpectedReply'
    ? 'The server did not answer. If this Wi-Fi network has a sign-in page, open it in a browser.'
    : 'The server could not be reached. Graftline keeps trying.';
}
