import type { ReactNode } from 'react';

import { useSyncStatus } from '@/sync/useSyncStatus';
import { Notice } from '@/ui/Notice';

import { describeSyncProblem } from './describe-sync-status';
import { REVIEW_ACTION } from './review-action';

/** Points to Settings › Sync when it lists rejected changes, missing records or conflicts. */
export function RejectedChangesNotice(): ReactNode {
  const problem = describeSyncProblem(useSyncStatus());
  return problem && <Notice {...problem} action={REVIEW_ACTION} />;
}
