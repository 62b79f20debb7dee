import { type CalendarDate } from '@graftline/clinical';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { AdverseEventLoader } from '@/features/adverse-events/AdverseEventLoader';
import { ChartFormLoader } from '@/features/records/forms/ChartFormLoader';

import { NewGradeForm } from './NewGradeForm';

export function NewGradeScreen(): ReactNode {
  const { assessedOn } = useLocalSearchParams<{ assessedOn?: CalendarDate }>();

  return (
    <ChartFormLoader title="New grade">
      {(chart) => (
        <AdverseEventLoader chart={chart}>
          {(event) => <NewGradeForm patient={chart.patient} event={event} initialDate={assessedOn} />}
        </AdverseEventLoader>
      )}
    </ChartFormLoader>
  );
}
