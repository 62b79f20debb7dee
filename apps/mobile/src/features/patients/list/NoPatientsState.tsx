import type { ReactNode } from 'react';

import { FirstSyncProgress } from '@/features/sync/FirstSyncProgress';
import { useCurrentMember } from '@/session/useCurrentMember';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';

export function NoPatientsState({ onAdd }: { onAdd: () => void }): ReactNode {
  const engine = useSyncEngine();
  const { hasCompletedFirstSync } = useSyncStatus();
  const { canWrite } = useCurrentMember();

  return (
    <ScreenScroll onRefresh={() => engine.syncNow()}>
      {hasCompletedFirstSync ? (
        <EmptyState
          icon={canWrite ? 'personAdd' : 'patients'}
          title="No patients yet"
          message={
            canWrite
              ? 'Enroll your first patient to record adverse events and GVHD.'
              : 'Patients appear here once the site enrolls them.'
          }
          action={canWrite ? { label: 'Add patient', icon: 'add', onPress: onAdd } : undefined}
        />
      ) : (
        <FirstSyncProgress />
      )}
    </ScreenScroll>
  );
}
