import type { ReactNode } from 'react';

import { useSyncStatus } from '@/sync/useSyncStatus';
import { Notice } from '@/ui/feedback/Notice';

export function OfflineBanner(): ReactNode {
  const { isOffline } = useSyncStatus();
  return isOffline ? <Notice icon="offline" message="Offline – changes will sync" /> : null;
}
