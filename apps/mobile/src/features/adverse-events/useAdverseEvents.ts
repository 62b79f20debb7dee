import { CTCAE_VERSION } from '@graftline/clinical';
import { useMemo } from 'react';

import { useStudy } from '@/features/records/useStudy';
import { type PatientChart } from '@/sync/local-records';

import { type AdverseEvent, listAdverseEvents } from './adverse-event';

export function useAdverseEvents(chart: PatientChart): AdverseEvent[] {
  const ctcaeVersion = useStudy(chart.patient)?.ctcaeVersion ?? CTCAE_VERSION;
  return useMemo(() => listAdverseEvents(chart, ctcaeVersion), [chart, ctcaeVersion]);
}
