import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/ui/theme/tokens';

import { Screen } from './Screen';

/** Puts `banner` under the status bar, above the tab navigator, whose screens then have no top inset. */
export function TabsFrame({ banner, children }: { banner: ReactNode; children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const remainingInsets = useMemo(() => ({ top: 0, left: 0, right: 0, bottom }), [bottom]);
  return (
    <Screen>
      <View style={styles.banner}>{banner}</View>
      <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
