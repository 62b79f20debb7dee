import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getChartKey, LOCAL_QUERY_OPTIONS } from './local-queries';
import type { PatientChart } from './local-records';
import { useSyncEngine } from './useSyncEngine';

/** `data` is null if the phone has no such patient. */
export function usePatientChart(patientId: string): UseQueryResult<PatientChart | null> {
  const engine = useSyncEngine();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getChartKey(patientId),
    queryFn: () => engine.readChart(patientId),
  });
}
