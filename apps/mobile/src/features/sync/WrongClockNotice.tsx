import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';

import { useSyncStatus } from '@/sync/useSyncStatus';
import { Notice } from '@/ui/feedback/Notice';

export function WrongClockNotice(): ReactNode {
  const { clockOffsetMs } = useSyncStatus();
  if (clockOffsetMs === null) return null;
  const offset = `${formatDistanceStrict(clockOffsetMs, 0)} ${clockOffsetMs > 0 ? 'ahead' : 'behind'}`;
  return (
    <Notice
      tone="error"
      icon="clock"
      message={`This phone’s clock is ${offset}. Set its date and time to automatic, and check the dates you entered.`}
    />
  );
}
