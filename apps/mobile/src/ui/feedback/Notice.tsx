import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import type { IconName } from '@/ui/theme/icons';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { fonts, radius, sizes } from '@/ui/theme/tokens';

interface NoticeProps {
  message: string;
  tone?: 'info' | 'error';
  icon?: IconName;
  action?: ButtonAction;
  numberOfLines?: number;
}

export function Notice({
  message,
  tone = 'info',
  icon = tone,
  action,
  numberOfLines,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.notice, styles[tone]]}>
      <Icon name={icon} size={20} color={tone} />
      <Text variant="meta" color={tone} numberOfLines={numberOfLines} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable onPress={action.onPress} style={styles.action}>
          <Text variant="meta" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  info: { backgroundColor: colors.infoSubtle },
  error: { backgroundColor: colors.errorSubtle },
  message: { flex: 1, paddingVertical: 11, fontFamily: fonts.semibold },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  actionLabel: { fontFamily: fonts.bold },
}));
