import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { AdverseEventLoader } from '@/features/adverse-events/AdverseEventLoader';
import { ChartLoader } from '@/features/records/ChartLoader';
import { ChartFormLoader } from '@/features/records/forms/ChartFormLoader';

import { NewEventSteps } from './NewEventSteps';

const TITLE = 'New adverse event';

/** Records a new event for the route's `patientId`, starting from the struck `toxicityId` of `sourcePatientId`. */
export function ReentryScreen(): ReactNode {
  const { sourcePatientId } = useLocalSearchParams<{ sourcePatientId: string }>();

  return (
    <ChartLoader title={TITLE} patientId={sourcePatientId}>
      {(sourceChart) => (
        <AdverseEventLoader chart={sourceChart}>
          {(sourceEvent) => (
            <ChartFormLoader title={TITLE}>
              {(chart) => <NewEventSteps chart={chart} sourceEvent={sourceEvent} />}
            </ChartFormLoader>
          )}
        </AdverseEventLoader>
      )}
    </ChartLoader>
  );
}
