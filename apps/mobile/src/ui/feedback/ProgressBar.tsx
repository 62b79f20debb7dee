import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius } from '@/ui/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);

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
      <View style={[styles.fill, { width: `${percentage}%` }]} />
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
  fill: { flex: 1, borderRadius: radius.round, backgroundColor: colors.primary },
}));
