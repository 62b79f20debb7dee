import { type ReactNode } from 'react';

import { AdverseEventLoader } from '@/features/adverse-events/AdverseEventLoader';
import { ChartFormLoader } from '@/features/records/forms/ChartFormLoader';

import { NewGradeForm } from './NewGradeForm';

export function NewGradeScreen(): ReactNode {
  return (
    <ChartFormLoader title="New grade">
      {(chart) => (
        <AdverseEventLoader chart={chart}>
          {(event) => <NewGradeForm patient={chart.patient} event={event} />}
        </AdverseEventLoader>
      )}
    </ChartFormLoader>
  );
}
