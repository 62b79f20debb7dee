import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface PressableProps extends Omit<NativePressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

const DEFAULT_PRESSED_STYLE = { opacity: 0.65 };

export function Pressable({
  onPress,
  style,
  pressedStyle = DEFAULT_PRESSED_STYLE,
  ...pressableProps
}: PressableProps): ReactNode {
  return (
    <NativePressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}
