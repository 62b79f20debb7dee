import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { MissingRecordScreen } from '@/features/records/MissingRecordScreen';
import { type PatientChart } from '@/sync/local-records';

import { type AdverseEvent } from './adverse-event';
import { useAdverseEvents } from './useAdverseEvents';

interface AdverseEventLoaderProps {
  chart: PatientChart;
  children: (event: AdverseEvent) => ReactNode;
}

/** Finds the adverse event of the route's `toxicityId` in `chart`. */
export function AdverseEventLoader({ chart, children }: AdverseEventLoaderProps): ReactNode {
  const { toxicityId } = useLocalSearchParams<{ toxicityId: string }>();
  const event = useAdverseEvents(chart).find(({ toxicity }) => toxicity.id === toxicityId);
  return event === undefined ? <MissingRecordScreen title="Adverse event" /> : children(event);
}
