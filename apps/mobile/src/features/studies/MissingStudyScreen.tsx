import type { ReactNode } from 'react';

import { useSyncRefresh } from '@/sync/useSyncRefresh';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { SkeletonList } from '@/ui/feedback/SkeletonList';
import { DetailScreen } from '@/ui/screens/DetailScreen';

export function MissingStudyScreen({ title }: { title: string }): ReactNode {
  const { hasCompletedFirstSync, isOffline } = useSyncStatus();
  const { isRefreshing, refresh } = useSyncRefresh();
  return (
    <DetailScreen title={title}>
      {(hasCompletedFirstSync || isOffline) && !isRefreshing ? (
        <EmptyState
          icon="study"
          title="Study not on this phone"
          message="Your site’s studies arrive when this phone syncs."
          action={{ label: 'Sync now', icon: 'sync', onPress: refresh }}
        />
      ) : (
        <SkeletonList />
      )}
    </DetailScreen>
  );
}
