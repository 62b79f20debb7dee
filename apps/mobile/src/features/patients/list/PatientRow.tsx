import { getChronicSeverityLevel, getPatientSeverity } from '@graftline/clinical';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPatientLabel } from '@/features/records/patient-label';
import { getPatientHref } from '@/features/records/record-routes';
import type { PatientListEntry } from '@/sync/local-records';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { describeSyncState, SyncMark } from '@/ui/feedback/SyncMark';
import { SeverityBadge } from '@/ui/SeverityBadge';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { describePatientRow } from './describe-patient-row';
import { PatientName } from './PatientName';

interface PatientRowProps {
  entry: PatientListEntry;
  studyLabel: string | undefined;
  now: Date;
}

export const PatientRow = memo(function PatientRow({ entry, studyLabel, now }: PatientRowProps): ReactNode {
  const { patient, summary, syncState } = entry;
  const { timing, acuteGrade, chronicSeverity, openAes, marks } = describePatientRow(entry, now);
  const enrollment = [studyLabel, timing].filter(Boolean).join(' · ');
  const spokenParts = [
    formatPatientLabel(patient),
    ...marks.map(({ label }) => label),
    acuteGrade,
    chronicSeverity,
    enrollment,
    openAes,
    summary.highestOpenGrade !== null && `highest grade ${summary.highestOpenGrade}`,
    describeSyncState(syncState),
  ];

  return (
    <Card
      severity={getPatientSeverity(summary)}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(getPatientHref(patient.id))}
      style={styles.card}
    >
      <View style={styles.line}>
        <View style={styles.name}>
          <PatientName patient={patient} />
          <SyncMark state={syncState} isIconOnly />
          {marks.map((mark) => (
            <Badge key={mark.label} {...mark} />
          ))}
        </View>
        <View style={styles.grades}>
          <SeverityBadge label={acuteGrade} severity={summary.latestAcute?.grade ?? null} />
          {chronicSeverity && (
            <SeverityBadge
              label={chronicSeverity}
              severity={summary.chronicSeverity && getChronicSeverityLevel(summary.chronicSeverity)}
            />
          )}
        </View>
      </View>
      <View style={styles.line}>
        <Text variant="meta" numberOfLines={2} style={styles.enrollment}>
          {enrollment}
        </Text>
        <Text variant="meta">{openAes}</Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 3 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 3,
    paddingTop: 2,
  },
  grades: { alignItems: 'flex-end', gap: 3 },
  enrollment: { flex: 1 },
});
