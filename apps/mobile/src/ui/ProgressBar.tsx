import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getSeverityColors, type Severity } from './severity';
import { createThemedStyles } from './themed-styles';
import { radius } from './tokens';
import { useTheme } from './useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  /** Undefined fills the bar with the brand color. */
  severity?: Severity;
}

export function ProgressBar({ fraction, label, severity }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const percentage = Math.round(fraction * 100);
  const color = severity === undefined ? theme.colors.primary : getSeverityColors(theme, severity).stripe;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { flex: 1, borderRadius: radius.round },
}));
