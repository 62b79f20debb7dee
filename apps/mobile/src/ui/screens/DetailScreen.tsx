import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { navigateBack } from './navigate-back';
import { Screen } from './Screen';

interface DetailScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  backIcon?: 'back' | 'close';
  onBack?: () => void;
  children: ReactNode;
}

export function DetailScreen({
  title,
  subtitle,
  actions,
  backIcon = 'back',
  onBack = navigateBack,
  children,
}: DetailScreenProps): ReactNode {
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon={backIcon} label={backIcon === 'back' ? 'Back' : 'Close'} onPress={onBack} />
        <View style={[styles.titles, !actions && styles.withoutActions]}>
          <Text role="heading" variant="header" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="meta" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  withoutActions: { paddingRight: spacing.screen - spacing.sm },
});
