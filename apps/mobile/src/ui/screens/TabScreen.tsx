import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { Screen } from './Screen';

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, action, children }: TabScreenProps): ReactNode {
  return (
    <Screen>
      <View style={styles.header}>
        <Text role="heading" variant="display" color="primary" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
});
