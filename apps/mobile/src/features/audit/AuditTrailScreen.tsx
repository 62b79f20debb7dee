import { formatDate } from '@graftline/clinical';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { ChartLoader } from '@/features/records/ChartLoader';
import { RECORD_NAMES } from '@/features/records/describe/describe-action';
import { findTermOrDrug } from '@/features/records/find-record';
import { formatPatientLabel } from '@/features/records/patient-label';
import type { PatientChart, RecordTable } from '@/sync/local-records';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { DetailScreen } from '@/ui/screens/DetailScreen';

import { AuditEntryRow } from './AuditEntryRow';
import { AuditList } from './AuditList';
import { groupEntriesByDay } from './group-entries-by-day';
import { useAuditTrail } from './useAuditTrail';

const TITLE = 'Audit trail';

export function AuditTrailScreen(): ReactNode {
  return <ChartLoader title={TITLE}>{(chart) => <AuditTrail chart={chart} />}</ChartLoader>;
}

function AuditTrail({ chart }: { chart: PatientChart }): ReactNode {
  const { table, recordId } = useLocalSearchParams<{ table?: RecordTable; recordId?: string }>();
  const directory = useSiteDirectory();
  const { entries, query } = useAuditTrail(chart, recordId);
  const sections = useMemo(() => groupEntriesByDay(entries, formatDate), [entries]);
  const scopeName =
    table && recordId ? (findTermOrDrug(chart, directory, recordId) ?? RECORD_NAMES[table]) : 'All records';

  return (
    <DetailScreen title={TITLE} subtitle={`${formatPatientLabel(chart.patient)} · ${scopeName}`}>
      <AuditList
        query={query}
        sections={sections}
        renderRow={(entry) => (
          <AuditEntryRow entry={entry} chart={chart} showsSubject={recordId === undefined} />
        )}
      />
    </DetailScreen>
  );
}
