import { useQuery, type DefinedUseQueryResult } from '@tanstack/react-query';

import { LOCAL_QUERY_OPTIONS, PATIENT_LIST_KEY } from './local-queries';
import type { PatientListEntry } from './local-records';
import { useSyncEngine } from './useSyncEngine';

/** Every patient on the phone, struck ones included, in no particular order. */
export function usePatientList(): DefinedUseQueryResult<PatientListEntry[]> {
  const engine = useSyncEngine();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: PATIENT_LIST_KEY,
    queryFn: () => engine.getPatientList(),
    initialData: () => engine.getPatientList(),
    // The engine already keeps the identity of unchanged entries, without comparing them.
    structuralSharing: false,
  });
}
