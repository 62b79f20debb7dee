import type { ReactNode } from 'react';

import { OPEN_SYNC_ACTION } from '@/features/records/open-sync-action';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { Notice } from '@/ui/feedback/Notice';

import { describeSyncProblem } from './describe-sync-status';

/** Points to Settings › Sync when it lists rejected changes, missing records or conflicts. */
export function RejectedChangesNotice(): ReactNode {
  const problem = describeSyncProblem(useSyncStatus());
  return problem && <Notice {...problem} action={OPEN_SYNC_ACTION} />;
}
