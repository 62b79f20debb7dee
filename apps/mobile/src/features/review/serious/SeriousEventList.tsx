import { type ReactNode, useMemo } from 'react';

import type { PatientListEntry } from '@/sync/local-records';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { SectionedList } from '@/ui/screens/SectionedList';

import { listReportedRows, listUnreportedRows } from './serious-rows';
import { SeriousEventRow } from './SeriousEventRow';

export function SeriousEventList({ patients }: { patients: PatientListEntry[] }): ReactNode {
  const engine = useSyncEngine();
  const sections = useMemo(
    () => [
      { title: 'To report', rows: listUnreportedRows(patients) },
      { title: 'Reported', rows: listReportedRows(patients) },
    ],
    [patients],
  );

  return (
    <SectionedList
      sections={sections}
      renderRow={(row) => <SeriousEventRow row={row} />}
      onRefresh={() => engine.syncNow()}
      ListEmptyComponent={
        <EmptyState
          icon="shield"
          title="No serious events"
          message="An adverse event marked serious appears here, with 24 hours to report it."
        />
      }
    />
  );
}
