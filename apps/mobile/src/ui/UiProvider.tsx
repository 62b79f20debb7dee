import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { ToastProvider } from '@/ui/feedback/ToastProvider';
import { ConfirmationProvider } from '@/ui/sheets/ConfirmationProvider';
import { fontSources } from '@/ui/theme/font-sources';
import { darkTheme, lightTheme, type Theme } from '@/ui/theme/tokens';
import { ThemeContext } from '@/ui/theme/useTheme';

import { ReduceMotionProvider } from './ReduceMotionProvider';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, background, surface, text, border, error } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: error },
  };
}

/** Provides what the kit's components need: fonts, theme, toasts and confirmations. */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = areFontsLoaded || fontError !== null;

  return (
    <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <StatusBar style="auto" />
      <ThemeContext value={theme}>
        <ThemeProvider value={navigationTheme}>
          <ReduceMotionProvider>
            <ToastProvider>
              <ConfirmationProvider>{isReady && children}</ConfirmationProvider>
            </ToastProvider>
          </ReduceMotionProvider>
        </ThemeProvider>
      </ThemeContext>
    </View>
  );
}
