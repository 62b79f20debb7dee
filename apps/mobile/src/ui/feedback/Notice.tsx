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

// A longer message would become a tall, narrow column beside its action.
const INLINE_MESSAGE_MAX_LENGTH = 100;

export function Notice({
  message,
  tone = 'info',
  icon = tone,
  action,
  numberOfLines,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const isStacked = message.length > INLINE_MESSAGE_MAX_LENGTH;
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.notice, styles[tone]]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={[styles.content, !isStacked && styles.inlineContent]}>
        <Text variant="meta" color={tone} numberOfLines={numberOfLines} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable onPress={action.onPress} style={[styles.action, isStacked && styles.stackedAction]}>
            <Text variant="meta" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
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
  content: { flex: 1 },
  inlineContent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 10 },
  message: { paddingVertical: 11, fontFamily: fonts.semibold },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  stackedAction: { alignSelf: 'flex-end', marginTop: -16 },
  actionLabel: { fontFamily: fonts.bold },
}));
