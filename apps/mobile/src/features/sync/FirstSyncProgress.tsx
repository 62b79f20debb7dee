import type { ReactNode } from 'react';

import { useSyncRefresh } from '@/sync/useSyncRefresh';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { ProgressBar } from '@/ui/feedback/ProgressBar';

import { describeSyncFailure } from './describe-sync-status';

/** Stands in for a list that is empty only because the site's records have not been downloaded yet. */
export function FirstSyncProgress(): ReactNode {
  const status = useSyncStatus();
  const { isRefreshing, refresh } = useSyncRefresh();

  if (status.hasCompletedFirstSync) return null;
  if (status.isOffline) {
    return (
      <EmptyState icon="offline" title="Not downloaded yet" message={describeSyncFailure(status)}>
        <Button label="Try again" isLoading={isRefreshing} onPress={refresh} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="sync"
      title="Downloading records"
      message="After this first sync, Graftline also works offline."
    >
      <ProgressBar label="Downloading records" fraction={status.firstSyncProgress ?? 0} />
    </EmptyState>
  );
}
