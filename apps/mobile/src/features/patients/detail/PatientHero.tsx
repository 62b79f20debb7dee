import { formatDate, formatSignedDay, getTransplantDay, isActive, toCalendarDate } from '@graftline/clinical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStudyLabel } from '@/features/patients/study-label';
import { formatPatientLabel } from '@/features/records/patient-label';
import { useStudy } from '@/features/records/useStudy';
import type { Patient } from '@/sync/local-records';
import { HeroCard } from '@/ui/HeroCard';
import { preventWrapping } from '@/ui/no-break-space';
import { Text } from '@/ui/Text';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';
import { useNow } from '@/ui/useNow';

// A longer label would wrap in the large type, and the card does not scroll away.
const LARGE_LABEL_MAX_LENGTH = 14;

export function PatientHero({ patient }: { patient: Patient }): ReactNode {
  const study = useStudy(patient);
  const today = toCalendarDate(useNow());
  const isNarrow = useIsNarrowWindow();
  const separator = isNarrow ? '\n' : ' · ';
  const { transplantDate } = patient;
  const label = formatPatientLabel(patient);
  const transplant =
    transplantDate === null ? 'No transplant date' : `Day 0 on ${formatDate(transplantDate)}`;

  return (
    <HeroCard
      title={label}
      subtitle={study ? `${formatStudyLabel(study)}${separator}${preventWrapping(transplant)}` : transplant}
      isCompact={label.length > LARGE_LABEL_MAX_LENGTH}
      isStruck={!isActive(patient)}
      trailing={
        transplantDate !== null && (
          <View accessible style={styles.day}>
            <Text variant="label" color="onHeroSecondary">
              Day
            </Text>
            <Text variant="numberLarge" color="onHero" style={!isNarrow && styles.largeDayNumber}>
              {formatSignedDay(getTransplantDay(transplantDate, today))}
            </Text>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'flex-end' },
  largeDayNumber: { fontSize: 28, lineHeight: 34 },
});
