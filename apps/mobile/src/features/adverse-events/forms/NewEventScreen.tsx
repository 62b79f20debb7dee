import { type ReactNode } from 'react';

import { ChartFormLoader } from '@/features/records/forms/ChartFormLoader';

import { NewEventSteps } from './NewEventSteps';

export function NewEventScreen(): ReactNode {
  return (
    <ChartFormLoader title="New adverse event">{(chart) => <NewEventSteps chart={chart} />}</ChartFormLoader>
  );
}
