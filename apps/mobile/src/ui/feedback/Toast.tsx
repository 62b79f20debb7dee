import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/ui/Icon';
import { SlideIn } from '@/ui/SlideIn';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, spacing } from '@/ui/theme/tokens';

import { useAnnouncement } from './useAnnouncement';

const TAB_BAR_CLEARANCE = 88;

export function Toast({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <SlideIn distance={spacing.lg} style={[styles.toast, { bottom: bottom + TAB_BAR_CLEARANCE }]}>
      <Icon name="checkCircle" size={20} color="background" />
      <Text variant="control" color="background">
        {message}
      </Text>
    </SlideIn>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
