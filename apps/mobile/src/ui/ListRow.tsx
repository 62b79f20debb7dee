import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/ui/theme/icons';
import { fonts, sizes, spacing } from '@/ui/theme/tokens';

import { BadgedLines } from './BadgedLines';
import { Icon } from './Icon';
import { OptionalPressable } from './OptionalPressable';
import { Text } from './Text';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  value?: string | number;
  badge?: ReactNode;
  trailing?: ReactNode;
  /** A button of its own. It stays outside the row's element, where a screen reader can reach it. */
  action?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isStruck?: boolean;
  isDestructive?: boolean;
  'aria-label'?: string;
  /** Lines between the title and the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  badge,
  trailing,
  action,
  onPress,
  isStruck,
  isDestructive,
  hasChevron = onPress !== undefined && !badge && !trailing && !action && !isDestructive,
  'aria-label': accessibleName,
  children,
}: ListRowProps): ReactNode {
  const heading = (
    <Text
      variant="row"
      color={isDestructive ? 'error' : undefined}
      isStruck={isStruck}
      style={icon && styles.menuTitle}
    >
      {title}
    </Text>
  );

  return (
    <View style={styles.row}>
      <OptionalPressable onPress={onPress} aria-label={accessibleName} style={styles.content}>
        {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
        {leading && <View style={Boolean(children) && styles.topAligned}>{leading}</View>}
        <View style={styles.texts}>
          <BadgedLines heading={heading} badge={badge} gap={1}>
            {children}
            {Boolean(subtitle) && <Text variant="meta">{subtitle}</Text>}
          </BadgedLines>
        </View>
        {value !== undefined && (
          <Text variant="meta" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
        {hasChevron && <Icon name="chevronRight" size={18} color="textSecondary" />}
      </OptionalPressable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 11,
  },
  topAligned: { alignSelf: 'flex-start' },
  texts: { flex: 1 },
  menuTitle: { fontFamily: fonts.medium },
  value: { maxWidth: '50%', textAlign: 'right' },
  action: { marginRight: -spacing.sm },
});
