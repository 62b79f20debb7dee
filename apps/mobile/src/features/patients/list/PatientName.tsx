import { isActive } from '@graftline/clinical';
import type { ReactNode } from 'react';

import type { Patient } from '@/sync/local-records';
import { Span } from '@/ui/Span';
import { Text } from '@/ui/Text';

export function PatientName({ patient }: { patient: Patient }): ReactNode {
  const isStruck = !isActive(patient);
  // Two fonts would draw the strike line at two heights.
  return (
    <Text variant="row" isStruck={isStruck}>
      <Span isMono={!isStruck}>{patient.subjectId}</Span> · {patient.initials}
    </Text>
  );
}
