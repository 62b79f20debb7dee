import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/ui/theme/icons';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { fonts, radius, spacing } from '@/ui/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: 'neutral' | 'info' | 'error' | 'primary';
  icon?: IconName;
}

/** A short status. A grade, stage or score belongs in a `SeverityBadge`. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const styles = useStyles();
  const color = tone === 'neutral' ? 'textSecondary' : tone;
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, severity }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { fontFamily: fonts.semibold },
  neutral: { backgroundColor: severity.unknown.fill },
  info: { backgroundColor: colors.infoSubtle },
  error: { backgroundColor: colors.errorSubtle },
  primary: { backgroundColor: colors.primarySubtle },
}));
