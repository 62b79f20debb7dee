import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/ui/theme/tokens';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The space under the lowest control. The keyboard covers the home bar, so it needs no inset then. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? spacing.md : Math.max(bottom + spacing.xs, spacing.lg);
}
