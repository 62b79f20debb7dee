import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import type { Schemas } from '@/api/api-types';
import { persistedQueryOptions } from '@/session/query-client';
import { useApiClient } from '@/session/useApiClient';
import { useSyncEngine } from '@/sync/useSyncEngine';

import type { AuditFilter } from './fetch-audit-events';

type AuditPages = InfiniteData<Schemas['AuditPage']>;
export type AuditPagesQuery = UseInfiniteQueryResult<AuditPages>;

// A refetch requests every cached page again, and the persisted cache omits a query that exceeds its size.
const MAX_RETAINED_PAGE_COUNT = 4;

/** The pages of a trail. They are fetched again when the screen gains focus or a sync changes their patient. */
export function useAuditPages({ patientId, recordId }: AuditFilter): AuditPagesQuery {
  const api = useApiClient();
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const queryKey = useMemo(() => ['audit', { patientId, recordId }], [patientId, recordId]);

  useEffect(() => {
    const removeChangeListener = engine.dataChanges.addListener((patientIds) => {
      const isAffected = patientId === undefined ? patientIds.size > 0 : patientIds.has(patientId);
      if (isAffected) void restartQuery(queryClient, queryKey);
    });
    const removeSyncListener = engine.syncEnds.addListener(() => {
      const hasFailed = queryClient.getQueryState(queryKey)?.status === 'error';
      if (hasFailed && !engine.getStatus().isOffline) void restartQuery(queryClient, queryKey);
    });
    return () => {
      removeChangeListener();
      removeSyncListener();
      dropOldPages(queryClient, queryKey);
    };
  }, [engine, patientId, queryClient, queryKey]);

  return useInfiniteQuery({
    ...persistedQueryOptions,
    queryKey,
    queryFn: ({ pageParam }) => api.get('/audit', { query: { patientId, recordId, before: pageParam } }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextBefore,
    enabled: isFocused,
  });
}

async function restartQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone would keep a first fetch in flight, whose reply can predate the change.
  await queryClient.cancelQueries({ queryKey, exact: true });
  await queryClient.invalidateQueries({ queryKey, exact: true });
}

function dropOldPages(queryClient: QueryClient, queryKey: QueryKey): void {
  const state = queryClient.getQueryState<AuditPages>(queryKey);
  if (state?.data === undefined || state.data.pages.length <= MAX_RETAINED_PAGE_COUNT) return;
  const pages = state.data.pages.slice(0, MAX_RETAINED_PAGE_COUNT);
  const pageParams = state.data.pageParams.slice(0, MAX_RETAINED_PAGE_COUNT);
  queryClient.setQueryData<AuditPages>(queryKey, { pages, pageParams }, { updatedAt: state.dataUpdatedAt });
}
