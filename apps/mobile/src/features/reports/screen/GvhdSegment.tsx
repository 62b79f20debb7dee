import type { ReactNode } from 'react';

import { GVHD_COUNTING_RULE, type StudyReport } from '@/features/reports/build-study-report';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { Text } from '@/ui/Text';

import { TallyBar } from './TallyBar';
import { UnsentNotice } from './UnsentNotice';

export function GvhdSegment({ report }: { report: StudyReport }): ReactNode {
  const engine = useSyncEngine();
  return (
    <ScreenScroll onRefresh={() => engine.syncNow()}>
      <UnsentNotice report={report} />
      {report.gvhdTables.map(({ title, criteriaName, rows }) => (
        <ListGroup key={title}>
          <ListRow title={title} subtitle={criteriaName} />
          {rows.map((row) => (
            <TallyBar
              key={row.label}
              label={row.label}
              segments={[row]}
              enrolledCount={report.enrolledCount}
            />
          ))}
        </ListGroup>
      ))}
      <Text variant="caption">{GVHD_COUNTING_RULE}</Text>
    </ScreenScroll>
  );
}
