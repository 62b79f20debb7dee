import { useContext, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/ui/theme/icons';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, sizes, spacing, type ColorName } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'text' | 'destructive';

/** What a component needs to show a button of its own design. */
export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row` equally with its flexible siblings. */
  isFlexible?: boolean;
  'aria-label'?: string;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  tonal: 'primary',
  outline: 'text',
  text: 'primary',
  destructive: 'onError',
};

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  isFlexible,
  'aria-label': accessibleName = label,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnSurface = useContext(SurfaceContext);
  const color = CONTENT_COLORS[variant];
  const hasSmallLabel = isCompact || variant === 'outline' || variant === 'text';

  return (
    <Pressable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : undefined}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        variant === 'outline' && isOnSurface && styles.nested,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant={hasSmallLabel ? 'control' : 'row'} color={color} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  primaryPressed: { backgroundColor: colors.primaryPressed },
  tonal: { backgroundColor: colors.primarySubtle },
  destructive: { backgroundColor: colors.error },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  outline: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  nested: { backgroundColor: colors.surfaceNested },
  flexible: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
}));
