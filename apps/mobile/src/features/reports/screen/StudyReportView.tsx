import type { EventFilter } from '@graftline/clinical';
import { type ReactNode, useState } from 'react';

import type { Study } from '@/sync/local-records';
import { ProgressBar } from '@/ui/feedback/ProgressBar';
import { IconButton } from '@/ui/IconButton';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenSection } from '@/ui/screens/ScreenSection';
import { SegmentTabs } from '@/ui/SegmentTabs';

import { EventSegment } from './EventSegment';
import { ExportSegment } from './ExportSegment';
import { ExportStatus } from './ExportStatus';
import { GvhdSegment } from './GvhdSegment';
import { ReportPlaceholder } from './ReportPlaceholder';
import { useReportExport } from './useReportExport';
import { useStudyReport } from './useStudyReport';

export const REPORT_TITLE = 'Study report';

const SEGMENTS = [
  { value: 'events', label: 'Adverse events' },
  { value: 'gvhd', label: 'GVHD' },
  { value: 'export', label: 'Export' },
] as const;

export function StudyReportView({ study }: { study: Study }): ReactNode {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('events');
  const [filters, setFilters] = useState<EventFilter[]>([]);
  const { report, progress, retryReport } = useStudyReport(study, filters);
  const { state, sharePdf, shareCsv, cancelExport } = useReportExport(study);

  if (report === null || report.enrolledCount === 0) {
    return (
      <DetailScreen title={REPORT_TITLE} subtitle={study.name}>
        <ReportPlaceholder progress={progress} hasFailed={report === null} onRetry={retryReport} />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      title={REPORT_TITLE}
      subtitle={study.name}
      actions={<IconButton icon="share" label="Share PDF" onPress={() => sharePdf(report)} />}
    >
      <ScreenSection>
        <SegmentTabs options={SEGMENTS} value={segment} onChange={setSegment} />
        {progress !== null && <ProgressBar label="Updating the report" fraction={progress} />}
        <ExportStatus state={state} onCancel={cancelExport} />
      </ScreenSection>
      {segment === 'events' && (
        <EventSegment report={report} filters={filters} onFiltersChange={setFilters} />
      )}
      {segment === 'gvhd' && <GvhdSegment report={report} />}
      {segment === 'export' && (
        <ExportSegment report={report} onSharePdf={() => sharePdf(report)} onShareCsv={shareCsv} />
      )}
    </DetailScreen>
  );
}
