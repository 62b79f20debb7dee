import { useIsReduceMotionEnabled } from '@/ui/useIsReduceMotionEnabled';

interface StackOptions {
  headerShown: false;
  animation: 'default' | 'slide_from_bottom' | 'none';
}

/** Screens draw their own headers. */
export function useStackOptions(animation: StackOptions['animation']): StackOptions {
  return { headerShown: false, animation: useIsReduceMotionEnabled() ? 'none' : animation };
}
