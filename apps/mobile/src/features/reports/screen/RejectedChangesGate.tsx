import { formatCount } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { OPEN_SYNC_ACTION } from '@/features/records/open-sync-action';
import { selectStudyItems } from '@/features/reports/study-patients';
import { type Study } from '@/sync/local-records';
import { isRejected } from '@/sync/outbox-item';
import { useOutboxItems } from '@/sync/useOutboxItems';
import { usePatientList } from '@/sync/usePatientList';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { DetailScreen } from '@/ui/screens/DetailScreen';

import { REPORT_TITLE } from './StudyReportView';

/** Holds back the report and its exports, which would count a rejected change as made. */
export function RejectedChangesGate({ study, children }: { study: Study; children: ReactNode }): ReactNode {
  const rejectedItems = useOutboxItems().filter(isRejected);
  const rejectedCount = selectStudyItems(rejectedItems, usePatientList().data, study.id).length;
  if (rejectedCount === 0) return children;

  return (
    <DetailScreen title={REPORT_TITLE} subtitle={study.name}>
      <EmptyState
        icon="error"
        title={`${formatCount(rejectedCount, 'change was', 'changes were')} not accepted`}
        message="The figures on this phone would be wrong. Correct or discard what the server refused, then come back."
        action={OPEN_SYNC_ACTION}
      />
    </DetailScreen>
  );
}
