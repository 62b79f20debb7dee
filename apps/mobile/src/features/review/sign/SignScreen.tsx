import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCanSign } from '@/features/records/useCanSign';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { NoPermissionState } from '@/ui/feedback/NoPermissionState';
import { QueryView } from '@/ui/feedback/QueryView';
import { DetailScreen } from '@/ui/screens/DetailScreen';

import { readReviewSnapshot } from './review-snapshot';
import { REVIEW_TITLE, SignForm } from './SignForm';

export function SignScreen(): ReactNode {
  const { patientIds, toxicityId } = useLocalSearchParams<{ patientIds: string; toxicityId?: string }>();
  const engine = useSyncEngine();
  const canSign = useCanSign();
  const { hasCompletedFirstSync } = useSyncStatus();
  // A sync must not update this query: the investigator would sign a change that they may not have seen.
  const query = useQuery({
    queryKey: ['review', patientIds, toxicityId],
    queryFn: () => readReviewSnapshot(engine, patientIds.split(','), toxicityId),
    staleTime: Infinity,
    gcTime: 0,
    enabled: hasCompletedFirstSync,
  });

  async function reloadReview(): Promise<void> {
    await engine.syncNow();
    await query.refetch();
  }

  if (canSign && query.data?.events.length) return <SignForm snapshot={query.data} onReload={reloadReview} />;
  return (
    <DetailScreen title={REVIEW_TITLE} backIcon="close">
      {canSign ? (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="signature"
              title="Nothing to sign"
              message="These adverse events have already been signed or struck."
            />
          )}
        </QueryView>
      ) : (
        <NoPermissionState message="Only an investigator can sign adverse events." />
      )}
    </DetailScreen>
  );
}
