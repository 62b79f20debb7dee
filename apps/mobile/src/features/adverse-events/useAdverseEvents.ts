import { useMemo } from 'react';

import { getCtcaeVersion } from '@/features/records/find-record';
import { type PatientChart } from '@/sync/local-records';
import { useSiteDirectory } from '@/sync/useSiteDirectory';

import { type AdverseEvent, listAdverseEvents } from './adverse-event';

export function useAdverseEvents(chart: PatientChart): AdverseEvent[] {
  const ctcaeVersion = getCtcaeVersion(chart, useSiteDirectory());
  return useMemo(() => listAdverseEvents(chart, ctcaeVersion), [chart, ctcaeVersion]);
}
