import { useSyncExternalStore, type ReactNode } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Logo } from '@/ui/Logo';
import { lightTheme } from '@/ui/theme/tokens';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppHidden(): boolean {
  return AppState.currentState === 'inactive' || AppState.currentState === 'background';
}

/** Hides patient data in the app switcher. Android takes its snapshot earlier: see plugins/with-secure-window. */
export function AppSwitcherCover(): ReactNode {
  const isHidden = useSyncExternalStore(subscribeToAppState, isAppHidden);
  if (!isHidden) return null;

  const cover = (
    <View accessible role="img" aria-label="Graftline is in the background" style={styles.cover}>
      <Logo size={120} />
    </View>
  );
  // On iOS an open sheet is a native modal, which only a window-level overlay covers.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightTheme.colors.primary,
  },
});
