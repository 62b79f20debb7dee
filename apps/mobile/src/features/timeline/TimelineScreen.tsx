import { buildTimeline, type TimelineRange, toCalendarDate } from '@graftline/clinical';
import { type ReactNode, useMemo, useState } from 'react';

import { ChartLoader } from '@/features/records/ChartLoader';
import { getCtcaeVersion } from '@/features/records/find-record';
import { formatPatientSubtitle } from '@/features/records/patient-label';
import { type PatientChart } from '@/sync/local-records';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Column } from '@/ui/Column';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { ChoiceChips } from '@/ui/inputs/ChoiceChips';
import { type Option } from '@/ui/option';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { ScreenSection } from '@/ui/screens/ScreenSection';
import { useNow } from '@/ui/useNow';

import { Axis } from './Axis';
import { Pager } from './Pager';
import { TimelineList } from './TimelineList';

const TITLE = 'Timeline';
const RANGE_OPTIONS: Option<TimelineRange>[] = [
  { value: 30, label: '30 days' },
  { value: 100, label: '100 days' },
  { value: 'all', label: 'All' },
];
const EMPTY_CHART_TEXT = {
  title: 'Nothing recorded yet',
  message: 'Adverse events, GVHD results and doses appear here on one axis once they are recorded.',
};
const EMPTY_PAGE_TEXT = {
  title: 'Nothing in these days',
  message: 'Go to earlier or later days, or choose All.',
};

export function TimelineScreen(): ReactNode {
  return <ChartLoader title={TITLE}>{(chart) => <PatientTimeline chart={chart} />}</ChartLoader>;
}

function PatientTimeline({ chart }: { chart: PatientChart }): ReactNode {
  const { patient } = chart;
  const engine = useSyncEngine();
  const now = useNow();
  const today = toCalendarDate(now);
  const ctcaeVersion = getCtcaeVersion(chart, useSiteDirectory());
  const [range, setRange] = useState<TimelineRange>('all');
  const [pageIndex, setPageIndex] = useState(0);
  const timeline = useMemo(
    () => buildTimeline(chart, { ctcaeVersion, today, range, pageIndex }),
    [chart, ctcaeVersion, today, range, pageIndex],
  );
  const hasBars = timeline.sections.length > 0;
  const hasPages = timeline.pageCount > 1;

  function changeRange(nextRange: TimelineRange): void {
    setRange(nextRange);
    setPageIndex(0);
  }

  return (
    <DetailScreen title={TITLE} subtitle={formatPatientSubtitle(patient, today)}>
      {(hasBars || hasPages) && (
        <ScreenSection>
          <ChoiceChips label="Range" options={RANGE_OPTIONS} value={range} onChange={changeRange} />
          <Column>
            {hasPages && <Pager timeline={timeline} pageIndex={pageIndex} onChange={setPageIndex} />}
            <Axis timeline={timeline} />
          </Column>
        </ScreenSection>
      )}
      {hasBars ? (
        <TimelineList key={range} patientId={patient.id} timeline={timeline} />
      ) : (
        <ScreenScroll onRefresh={() => engine.syncNow()}>
          <EmptyState icon="timeline" {...(hasPages ? EMPTY_PAGE_TEXT : EMPTY_CHART_TEXT)} />
        </ScreenScroll>
      )}
    </DetailScreen>
  );
}
