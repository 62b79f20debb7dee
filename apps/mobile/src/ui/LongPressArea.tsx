import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface LongPressAreaProps {
  /** A shortcut only: `children` must also offer the action as a visible button. */
  onLongPress?: () => void;
  children: ReactNode;
}

export function LongPressArea({ onLongPress, children }: LongPressAreaProps): ReactNode {
  const gesture = Gesture.LongPress()
    .enabled(onLongPress !== undefined)
    .runOnJS(true)
    .onStart(() => onLongPress?.());

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
