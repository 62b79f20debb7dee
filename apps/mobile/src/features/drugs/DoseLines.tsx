import { formatDose } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_BREAK_SPACE } from '@/ui/no-break-space';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { describeDoseLine } from './course-text';
import { type LocalCourse } from './useCourses';

export function DoseLines({
  periods,
  displayEntry,
}: Pick<LocalCourse, 'periods' | 'displayEntry'>): ReactNode {
  // The font is monospaced, so doses of one length align the dates at any text size.
  const doseLength = Math.max(...periods.map(({ entry }) => formatDose(entry).length));

  return periods.map((period) => (
    <View key={period.entry.id} style={styles.line}>
      <Text variant="numberSmall" color={period.state === 'current' ? 'text' : 'textSecondary'}>
        {formatDose(period.entry).padEnd(doseLength, NO_BREAK_SPACE)}
      </Text>
      <View style={styles.details}>
        <Text variant="meta">{describeDoseLine(period, displayEntry)}</Text>
        {period.entry.changeReason !== null && (
          <Text variant="meta" numberOfLines={1}>
            {period.entry.changeReason}
          </Text>
        )}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.lg },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
