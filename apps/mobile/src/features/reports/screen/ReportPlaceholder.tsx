import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/feedback/EmptyState';
import { ProgressBar } from '@/ui/feedback/ProgressBar';

interface ReportPlaceholderProps {
  progress: number | null;
  hasFailed: boolean;
  onRetry: () => void;
}

/** Says why there is no table: the count is running, it failed, or the study has no patients. */
export function ReportPlaceholder({ progress, hasFailed, onRetry }: ReportPlaceholderProps): ReactNode {
  if (progress !== null) {
    return (
      <EmptyState icon="chart" title="Counting patients" message="The report is made on this phone.">
        <ProgressBar label="Counting patients" fraction={progress} />
      </EmptyState>
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="error"
        title="Could not read every patient"
        message="A partial report would mislead. Let this phone sync, then try again."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <EmptyState
      icon="patients"
      title="No patients enrolled"
      message="The report fills in as patients are added to this study."
    />
  );
}
