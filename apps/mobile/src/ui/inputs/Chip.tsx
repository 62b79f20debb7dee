import { useContext, type ReactNode } from 'react';

import type { ButtonAction } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, sizes, spacing } from '@/ui/theme/tokens';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

interface ChipProps extends ButtonAction {
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Grows to fill its row. */
  isFlexible?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  onPress,
  isSelected = false,
  isDisabled,
  isFlexible,
  role = 'button',
  'aria-label': accessibleName = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isOnSurface = useContext(SurfaceContext);
  const isNarrow = useIsNarrowWindow();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        isOnSurface && styles.nested,
        isSelected && styles.selected,
        isFlexible && styles.flexible,
        isFlexible && isNarrow && styles.narrow,
        // A locked choice still has to be read.
        isDisabled && !isSelected && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="control" color={color} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  nested: { backgroundColor: colors.surfaceNested },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  flexible: { flexGrow: 1 },
  narrow: { paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.5 },
}));
