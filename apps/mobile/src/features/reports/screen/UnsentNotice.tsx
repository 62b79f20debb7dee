import type { ReactNode } from 'react';

import type { StudyReport } from '@/features/reports/build-study-report';
import { REVIEW_ACTION } from '@/features/sync/review-action';
import { Notice } from '@/ui/Notice';

export function UnsentNotice({ report: { unsentWarning } }: { report: StudyReport }): ReactNode {
  return unsentWarning !== null && <Notice icon="pending" message={unsentWarning} action={REVIEW_ACTION} />;
}
