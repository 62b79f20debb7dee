import { describeEventFilters } from '@graftline/clinical';
import type { ReactNode } from 'react';

import type { StudyReport } from '@/features/reports/build-study-report';
import { CSV_KINDS, type CsvKind } from '@/features/reports/csv/generate-study-csv';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import type { IconName } from '@/ui/theme/icons';

import { UnsentNotice } from './UnsentNotice';

const CSV_ROWS: Record<CsvKind, { icon: IconName; title: string; subtitle: string }> = {
  'adverse-events': {
    icon: 'adverseEvent',
    title: 'Adverse events',
    subtitle: 'By grade period, with SDTM names',
  },
  'acute-gvhd': { icon: 'assessment', title: 'Acute GVHD', subtitle: 'Findings, stages and grades' },
  'chronic-gvhd': { icon: 'assessment', title: 'Chronic GVHD', subtitle: 'Organ scores and severity' },
  drugs: { icon: 'drug', title: 'Drugs', subtitle: 'Every dose, with its dates' },
  'audit-trail': { icon: 'history', title: 'Audit trail', subtitle: 'Every change. Needs a connection.' },
};

interface ExportSegmentProps {
  report: StudyReport;
  onSharePdf: () => void;
  onShareCsv: (kind: CsvKind) => void;
}

export function ExportSegment({ report, onSharePdf, onShareCsv }: ExportSegmentProps): ReactNode {
  const { filters } = report;
  return (
    <ScreenScroll>
      <UnsentNotice report={report} />
      <SectionHeader title="PDF" />
      <ListGroup>
        <ListRow
          icon="document"
          title="Study report"
          subtitle={
            filters.length === 0
              ? 'Adverse event and GVHD tables'
              : `Only events that were ${describeEventFilters(filters)}`
          }
          onPress={onSharePdf}
        />
      </ListGroup>
      <SectionHeader title="CSV, for a spreadsheet" />
      <ListGroup>
        {CSV_KINDS.map((kind) => (
          <ListRow key={kind} {...CSV_ROWS[kind]} onPress={() => onShareCsv(kind)} />
        ))}
      </ListGroup>
      <Text variant="caption">
        No file has an MRN or a date of birth. Struck records appear only in the audit trail.
      </Text>
    </ScreenScroll>
  );
}
