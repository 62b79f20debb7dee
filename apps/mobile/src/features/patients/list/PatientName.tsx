import { isActive } from '@graftline/clinical';
import type { ReactNode } from 'react';

import type { Patient } from '@/sync/local-records';
import { Span } from '@/ui/Span';
import { Text } from '@/ui/Text';

export function PatientName({ patient }: { patient: Patient }): ReactNode {
  return (
    <Text variant="row" isStruck={!isActive(patient)}>
      <Span isMono>{patient.subjectId}</Span> · {patient.initials}
    </Text>
  );
}
