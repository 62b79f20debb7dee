import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Edit } from './edits';
import { waitForCharts } from './local-queries';
import { useSyncEngine } from './useSyncEngine';

/** The function stores one user action. It resolves when the queries have the edits, and rejects if none was stored. */
export function useSaveEdits(): (edits: Edit[]) => Promise<void> {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  return useCallback(
    async (edits) => {
      await engine.saveEdits(edits);
      await waitForCharts(queryClient, new Set(edits.map((edit) => edit.patientId)));
    },
    [engine, queryClient],
  );
}
