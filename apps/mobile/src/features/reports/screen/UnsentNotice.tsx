import type { ReactNode } from 'react';

import { OPEN_SYNC_ACTION } from '@/features/records/open-sync-action';
import type { StudyReport } from '@/features/reports/build-study-report';
import { Notice } from '@/ui/feedback/Notice';

export function UnsentNotice({ report: { unsentWarning } }: { report: StudyReport }): ReactNode {
  return (
    unsentWarning !== null && <Notice icon="pending" message={unsentWarning} action={OPEN_SYNC_ACTION} />
  );
}
