import { formatDateTime } from '@graftline/clinical';
import type { ReactNode } from 'react';

import { UnsentEditsNotice } from '@/features/auth/UnsentEditsNotice';
import { describeSyncFailure, describeSyncStatus } from '@/features/sync/describe-sync-status';
import { WrongClockNotice } from '@/features/sync/WrongClockNotice';
import { useCurrentMember } from '@/session/useCurrentMember';
import type { SyncStatus } from '@/sync/sync-status';
import { useSyncRefresh } from '@/sync/useSyncRefresh';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { Column } from '@/ui/Column';
import { Notice } from '@/ui/feedback/Notice';
import { ProgressBar } from '@/ui/feedback/ProgressBar';
import { HeroCard } from '@/ui/HeroCard';
import { IconCircle } from '@/ui/IconCircle';
import { Text } from '@/ui/Text';
import type { IconName } from '@/ui/theme/icons';
import { spacing } from '@/ui/theme/tokens';

/** The top of Settings › Sync: the status, the last sync, and what keeps the phone from syncing. */
export function SyncOverview(): ReactNode {
  const status = useSyncStatus();
  const member = useCurrentMember();
  const { isRefreshing, refresh } = useSyncRefresh();
  const { lastSyncedAt, firstSyncProgress } = status;

  return (
    <Column gap={spacing.md}>
      <HeroCard
        isCompact
        leading={<IconCircle icon={getStatusIcon(status)} size={52} />}
        title={describeSyncStatus(status)}
        subtitle={lastSyncedAt === null ? 'Not synced yet' : `Last sync ${formatDateTime(lastSyncedAt)}`}
      />
      {firstSyncProgress !== null && firstSyncProgress > 0 && (
        <Card>
          <CardHeader
            title="Downloading records"
            trailing={<Text variant="number">{Math.round(firstSyncProgress * 100)}%</Text>}
          />
          <ProgressBar label="Downloading records" fraction={firstSyncProgress} />
        </Card>
      )}
      {status.isOffline && <Notice message={describeSyncFailure(status)} />}
      <WrongClockNotice />
      <UnsentEditsNotice excludedUserId={member.id} />
      <Button variant="tonal" icon="sync" label="Sync now" isLoading={isRefreshing} onPress={refresh} />
    </Column>
  );
}

function getStatusIcon(status: SyncStatus): IconName {
  if (status.rejectedCount > 0 || status.missingRecordCount > 0) return 'error';
  if (status.isOffline) return 'offline';
  if (status.waitingCount + status.acknowledgedCount > 0 || status.firstSyncProgress !== null) return 'sync';
  return status.conflictCount > 0 ? 'conflict' : 'synced';
}
