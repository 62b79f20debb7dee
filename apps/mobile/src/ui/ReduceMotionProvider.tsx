import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ReduceMotionContext } from './useIsReduceMotionEnabled';

/** Reads the asynchronous system setting at launch, so that a component knows it on its first frame. */
export function ReduceMotionProvider({ children }: PropsWithChildren): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>;
}
