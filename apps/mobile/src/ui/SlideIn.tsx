import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';

import { TRANSITION_DURATION_MS } from '@/ui/theme/tokens';

import { useIsReduceMotionEnabled } from './useIsReduceMotionEnabled';

/** A view that rises by `distance` points when it mounts. */
export function SlideIn({ distance, style, ...viewProps }: ViewProps & { distance: number }): ReactNode {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const [translateY] = useState(() => new Animated.Value(isReduceMotionEnabled ? 0 : distance));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return <Animated.View {...viewProps} style={[style, { transform: [{ translateY }] }]} />;
}
