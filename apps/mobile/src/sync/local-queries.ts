import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

import type { SyncEngine } from './sync-engine';

const LOCAL_KEY = ['local'];
const CHART_KEY = [...LOCAL_KEY, 'chart'];
export const PATIENT_LIST_KEY = [...LOCAL_KEY, 'patientList'];

/** The engine says when local data changes, so it is never stale by age. */
export const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, networkMode: 'always' } as const;

export function getChartKey(patientId: string): string[] {
  return [...CHART_KEY, patientId];
}

/** Keeps the local queries equal to the engine's data. The returned function stops that and removes them. */
export function connectLocalQueries(engine: SyncEngine, queryClient: QueryClient): () => void {
  const removeListener = engine.dataChanges.addListener((patientIds) => {
    if (patientIds.size === 0) return;
    if (queryClient.getQueryState(PATIENT_LIST_KEY))
      queryClient.setQueryData(PATIENT_LIST_KEY, engine.getPatientList());
    // A chart that no screen shows is removed, so that a form can never start from its outdated values.
    queryClient.removeQueries({ ...getChartFilters(patientIds), type: 'inactive' });
    void queryClient.invalidateQueries(getChartFilters(patientIds));
  });
  return () => {
    removeListener();
    queryClient.removeQueries({ queryKey: LOCAL_KEY });
  };
}

/** Resolves when the reads that are in progress for these patients' charts have ended. */
export function waitForCharts(queryClient: QueryClient, patientIds: ReadonlySet<string>): Promise<void> {
  return queryClient.refetchQueries(
    { ...getChartFilters(patientIds), fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

function getChartFilters(patientIds: ReadonlySet<string>): QueryFilters {
  return { queryKey: CHART_KEY, predicate: (query: Query) => patientIds.has(String(query.queryKey.at(-1))) };
}
