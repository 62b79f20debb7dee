import {
  describeBarDates,
  layOutBars,
  summarizeTimelineRow,
  type Timeline,
  type TimelineRow,
} from '@graftline/clinical';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, spacing } from '@/ui/theme/tokens';

import { Bar } from './Bar';
import { listTouchTargets, type TouchTarget } from './touch-targets';
import { TRACK_HEIGHT, TRACK_INSET, useTrackMetrics } from './track-metrics';

interface TimelineRowViewProps {
  timeline: Timeline;
  row: TimelineRow;
  onPressBars: (bars: TouchTarget['bars']) => void;
}

export function TimelineRowView({ timeline, row, onPressBars }: TimelineRowViewProps): ReactNode {
  const { ticks, todayPosition } = timeline;
  const styles = useStyles();
  const metrics = useTrackMetrics(timeline);
  const layouts = layOutBars(row.bars, metrics);
  const hasHiddenLabel = layouts.some(({ isLabelVisible }) => !isLabelVisible);

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="control" style={styles.label}>
          {row.label}
        </Text>
        {hasHiddenLabel && <Text variant="caption">{summarizeTimelineRow(row)}</Text>}
      </View>
      <View aria-hidden style={styles.track}>
        {ticks.map(({ position }) => (
          <View key={position} style={[styles.gridLine, { left: position * metrics.trackWidth }]} />
        ))}
        {todayPosition !== null && (
          <View style={[styles.gridLine, styles.todayLine, { left: todayPosition * metrics.trackWidth }]} />
        )}
        {layouts.map((layout, index) => (
          <Bar key={index} {...layout} />
        ))}
      </View>
      {listTouchTargets(layouts).map(({ bars, left, right }, index) => (
        <Pressable
          key={index}
          aria-label={`${row.label}: ${bars.map((bar) => `${bar.period.title}, ${describeBarDates(bar)}`).join('; ')}`}
          onPress={() => onPressBars(bars)}
          style={[styles.touchTarget, { left: TRACK_INSET + left, width: right - left }]}
          pressedStyle={styles.pressedTarget}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 2, paddingHorizontal: TRACK_INSET, paddingVertical: 3, backgroundColor: colors.surface },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1, fontSize: 13, lineHeight: 18 },
  track: { height: TRACK_HEIGHT, pointerEvents: 'none' },
  gridLine: {
    position: 'absolute',
    width: 1,
    height: TRACK_HEIGHT,
    marginLeft: -1,
    backgroundColor: colors.border,
  },
  todayLine: { backgroundColor: colors.primary },
  touchTarget: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.badge },
  pressedTarget: { backgroundColor: colors.primary, opacity: 0.16 },
}));
