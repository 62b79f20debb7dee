import { formatDate, isActive } from '@graftline/clinical';
import type { ReactNode } from 'react';

import { useStrikeDescription } from '@/features/records/strike/useStrikeDescription';
import type { Patient } from '@/sync/local-records';
import { Notice } from '@/ui/feedback/Notice';

// The notice does not scroll away. The audit trail has the whole reason.
const MAX_LINE_COUNT = 3;

/** Says why a patient is struck or off study. */
export function PatientStatusNotice({ patient }: { patient: Patient }): ReactNode {
  const describeStrike = useStrikeDescription();
  if (!isActive(patient))
    return <Notice icon="strike" message={describeStrike(patient)} numberOfLines={MAX_LINE_COUNT} />;
  if (patient.offStudyDate === null) return null;
  return (
    <Notice
      icon="personOff"
      message={`Off study since ${formatDate(patient.offStudyDate)}: ${patient.offStudyReason}`}
      numberOfLines={MAX_LINE_COUNT}
    />
  );
}
