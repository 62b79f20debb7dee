import { useIsReduceMotionEnabled } from '@/ui/useIsReduceMotionEnabled';

interface StackOptions {
  headerShown: false;
  fullScreenGestureEnabled: false;
  animation: 'default' | 'slide_from_bottom' | 'none';
}

/** Screens draw their own headers. */
export function useStackOptions(animation: StackOptions['animation']): StackOptions {
  return {
    headerShown: false,
    // From iOS 26 a swipe anywhere goes back by default, which competes with horizontal lists.
    fullScreenGestureEnabled: false,
    animation: useIsReduceMotionEnabled() ? 'none' : animation,
  };
}
