import { type ReactNode } from 'react';

import { useSyncRefresh } from '@/sync/useSyncRefresh';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { SkeletonList } from '@/ui/feedback/SkeletonList';
import { DetailScreen } from '@/ui/screens/DetailScreen';

export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const { isRefreshing, refresh } = useSyncRefresh();

  return (
    <DetailScreen title={title}>
      {isRefreshing ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon="search"
          title="Record not on this phone"
          message="If it was entered on another phone, it appears after both have synced."
          action={{ label: 'Sync now', icon: 'sync', onPress: refresh }}
        />
      )}
    </DetailScreen>
  );
}
