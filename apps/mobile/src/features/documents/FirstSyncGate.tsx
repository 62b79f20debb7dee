import type { ReactNode } from 'react';

import { FirstSyncProgress } from '@/features/sync/FirstSyncProgress';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { DetailScreen } from '@/ui/screens/DetailScreen';

/** Holds back a screen that makes documents while the phone has only part of the site's records. */
export function FirstSyncGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { hasCompletedFirstSync } = useSyncStatus();
  if (hasCompletedFirstSync) return children;
  return (
    <DetailScreen title={title}>
      <FirstSyncProgress />
    </DetailScreen>
  );
}
