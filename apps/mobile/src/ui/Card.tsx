import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useSeverityColors, type Severity } from '@/ui/theme/severity';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, spacing } from '@/ui/theme/tokens';

import { OptionalPressable } from './OptionalPressable';

interface CardProps {
  /** The worst severity inside the card. Undefined draws no stripe, and null a gray one. */
  severity?: Severity;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ severity, style, children, ...pressableProps }: CardProps): ReactNode {
  const styles = useStyles();
  const { stripe } = useSeverityColors(severity ?? null);

  return (
    <OptionalPressable
      {...pressableProps}
      style={[styles.card, severity !== undefined && styles.striped, style]}
    >
      {severity !== undefined && (
        <View style={styles.stripeMask}>
          <View style={[styles.stripe, { backgroundColor: stripe }]} />
        </View>
      )}
      <SurfaceContext value>{children}</SurfaceContext>
    </OptionalPressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  striped: { paddingLeft: 20, paddingVertical: 14 },
  stripeMask: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  stripe: { flex: 1, width: 5 },
}));
