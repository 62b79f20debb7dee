import { type ReactNode } from 'react';

import { AdverseEventLoader } from '@/features/adverse-events/AdverseEventLoader';
import { ChartFormLoader } from '@/features/records/forms/ChartFormLoader';

import { EditEventForm } from './EditEventForm';

export function EditEventScreen(): ReactNode {
  return (
    <ChartFormLoader title="Edit adverse event">
      {(chart) => (
        <AdverseEventLoader chart={chart}>
          {(event) => <EditEventForm patient={chart.patient} event={event} />}
        </AdverseEventLoader>
      )}
    </ChartFormLoader>
  );
}
