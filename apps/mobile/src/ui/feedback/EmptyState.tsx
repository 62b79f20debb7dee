import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '@/ui/Button';
import { IconCircle } from '@/ui/IconCircle';
import { useIsKeyboardVisible } from '@/ui/keyboard/useIsKeyboardVisible';
import { Text } from '@/ui/Text';
import type { IconName } from '@/ui/theme/icons';
import { spacing } from '@/ui/theme/tokens';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.container, isNarrow && styles.narrow, isKeyboardVisible && styles.aboveKeyboard]}>
      <IconCircle icon={icon} size={isNarrow ? 56 : 96} />
      <View style={styles.texts}>
        <Text role="heading" variant={isNarrow ? 'header' : 'heading'} isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  narrow: { gap: spacing.md, padding: spacing.md },
  aboveKeyboard: { justifyContent: 'flex-start' },
  texts: { gap: spacing.sm, maxWidth: 290 },
  action: { minWidth: 150, maxWidth: '100%', marginTop: spacing.xs },
});
