import { formatDateRange, type Timeline } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { fonts, typography } from '@/ui/theme/tokens';

import { listAxisLabels } from './axis-labels';
import { MAX_LABEL_SCALE, TRACK_INSET, useTrackMetrics } from './track-metrics';

const LABEL_WIDTH = 72;

export function Axis({ timeline }: { timeline: Timeline }): ReactNode {
  const { trackWidth, characterWidth } = useTrackMetrics(timeline);
  const labels = listAxisLabels(timeline, trackWidth, characterWidth);

  return (
    <View
      accessible
      role="img"
      aria-label={`Time axis, ${formatDateRange(timeline.startDate, timeline.endDate)}`}
      style={styles.axis}
    >
      {labels.map(({ text, center, isToday }) => (
        <View key={text} style={[styles.anchor, { left: center }]}>
          <Text
            variant="caption"
            color={isToday ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={isToday && styles.todayLabel}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: typography.caption.lineHeight, marginHorizontal: TRACK_INSET },
  anchor: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
  },
  todayLabel: { fontFamily: fonts.bold },
});
