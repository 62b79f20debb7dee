import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getPatientHref } from '@/features/records/record-routes';
import { useStrikeDescription } from '@/features/records/strike/useStrikeDescription';
import type { PatientListEntry } from '@/sync/local-records';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { SyncMark } from '@/ui/feedback/SyncMark';
import { Text } from '@/ui/Text';

import { PatientName } from './PatientName';

export function StruckPatientRow({ entry: { patient, syncState } }: { entry: PatientListEntry }): ReactNode {
  const describeStrike = useStrikeDescription();
  return (
    <Card severity={null} onPress={() => router.navigate(getPatientHref(patient.id))}>
      <Column gap={3}>
        <PatientName patient={patient} />
        <Text variant="meta" numberOfLines={2}>
          {describeStrike(patient)}
        </Text>
        <SyncMark state={syncState} />
      </Column>
    </Card>
  );
}
