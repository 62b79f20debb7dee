import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { type PatientChart } from '@/sync/local-records';
import { usePatientChart } from '@/sync/usePatientChart';
import { QueryView } from '@/ui/feedback/QueryView';
import { DetailScreen } from '@/ui/screens/DetailScreen';

import { MissingRecordScreen } from './MissingRecordScreen';

export interface ChartLoaderProps {
  /** The header's title in the loading, error and missing states. */
  title: string;
  /** Renders the whole screen, header included. */
  children: (chart: PatientChart) => ReactNode;
}

/** Loads the chart of `patientId`, which defaults to the route's. */
export function ChartLoader({
  title,
  patientId,
  children,
}: ChartLoaderProps & { patientId?: string }): ReactNode {
  const routeParameters = useLocalSearchParams<{ patientId: string }>();
  const chartQuery = usePatientChart(patientId ?? routeParameters.patientId);

  if (chartQuery.data === undefined) {
    return (
      <DetailScreen title={title}>
        <QueryView query={chartQuery}>{() => null}</QueryView>
      </DetailScreen>
    );
  }
  return chartQuery.data === null ? <MissingRecordScreen title={title} /> : children(chartQuery.data);
}
