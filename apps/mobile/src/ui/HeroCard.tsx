import type { ReactNode } from 'react';

import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, spacing } from '@/ui/theme/tokens';

import { Column } from './Column';
import { Icon } from './Icon';
import { OptionalPressable } from './OptionalPressable';
import { Text } from './Text';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface HeroCardProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  isCompact?: boolean;
  isStruck?: boolean;
}

export function HeroCard({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isCompact,
  isStruck,
}: HeroCardProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const largeVariant = isNarrow ? 'heading' : 'title';
  return (
    <OptionalPressable onPress={onPress} style={[styles.card, isNarrow && styles.narrow]}>
      {leading}
      <Column isFlexible>
        <Text variant={isCompact ? 'header' : largeVariant} color="onHero" isStruck={isStruck}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="meta" color="onHeroSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevronRight" size={20} color="onHero" />)}
    </OptionalPressable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: 18,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
    boxShadow: isDark
      ? `inset 0 3px 0 ${colors.primary}, inset 0 0 0 1px ${colors.border}`
      : `inset -170px -30px 150px -50px ${colors.primaryPressed}`,
  },
  narrow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
