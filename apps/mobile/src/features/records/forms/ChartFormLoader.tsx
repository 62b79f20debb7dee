import { isActive } from '@graftline/clinical';
import { type ReactNode, useState } from 'react';

import { ChartLoader, type ChartLoaderProps } from '@/features/records/ChartLoader';
import { formatPatientLabel } from '@/features/records/patient-label';
import { useCurrentMember } from '@/session/useCurrentMember';
import { type PatientChart } from '@/sync/local-records';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { NoPermissionState } from '@/ui/feedback/NoPermissionState';
import { DetailScreen } from '@/ui/screens/DetailScreen';

/** Loads the chart of the route's `patientId`, and renders the form only for a member who may edit it. */
export function ChartFormLoader(props: ChartLoaderProps): ReactNode {
  return <ChartLoader title={props.title}>{(chart) => <EditGuard {...props} chart={chart} />}</ChartLoader>;
}

function EditGuard({ title, chart, children }: ChartLoaderProps & { chart: PatientChart }): ReactNode {
  const { canWrite } = useCurrentMember();
  // A strike pulled while the form is open must not discard its input: the entry can move to another patient.
  const [wasActiveOnOpen] = useState(isActive(chart.patient));
  if (canWrite && wasActiveOnOpen) return children(chart);

  return (
    <DetailScreen title={title} subtitle={formatPatientLabel(chart.patient)} backIcon="close">
      {canWrite ? (
        <EmptyState
          icon="strike"
          title="This patient was struck"
          message="Their records can be read, but not added to or changed."
        />
      ) : (
        <NoPermissionState message="Monitors can read records, but not add to or change them. Ask an admin if you need another role." />
      )}
    </DetailScreen>
  );
}
