import { type BarLayout, type TimelinePeriod } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { getSeverityColors } from '@/ui/theme/severity';
import { fonts, type SeverityColors, type Theme } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

import { MAX_LABEL_SCALE, TRACK_HEIGHT } from './track-metrics';

const BAR_GAP = 1;
/** A narrower bar would be all outline, so it is drawn solid. */
const MIN_OUTLINED_WIDTH = 8;

export function Bar({ bar: { period }, left, right, isLabelVisible }: BarLayout): ReactNode {
  const { stripe, fill, text } = getBarColors(useTheme(), period);
  const width = right - left;
  const zIndex = period.severity ?? 0;

  if (width < MIN_OUTLINED_WIDTH) {
    return <View style={[styles.solidBar, { left, width, zIndex, backgroundColor: stripe }]} />;
  }
  return (
    <View
      style={[
        styles.bar,
        period.isPartial && styles.partial,
        { left, width: width - BAR_GAP, zIndex, backgroundColor: fill, borderColor: stripe },
      ]}
    >
      {isLabelVisible && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={{ fontFamily: fonts.mono, color: text }}
        >
          {period.label}
        </Text>
      )}
    </View>
  );
}

function getBarColors(theme: Theme, { table, severity }: TimelinePeriod): SeverityColors {
  if (table !== 'drugCourses') return getSeverityColors(theme, severity);
  const { inputBorder, primarySubtle, primary } = theme.colors;
  return { stripe: inputBorder, fill: primarySubtle, text: primary };
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
  },
  solidBar: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: 1 },
  partial: { borderStyle: 'dashed' },
});
