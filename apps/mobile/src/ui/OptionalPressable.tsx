import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from './Pressable';

interface OptionalPressableProps {
  onPress?: () => void;
  'aria-label'?: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button if it has `onPress`; otherwise a view, which is read as one element if it has a label. */
export function OptionalPressable({ onPress, ...viewProps }: OptionalPressableProps): ReactNode {
  if (onPress) return <Pressable {...viewProps} onPress={onPress} />;
  if (viewProps['aria-label']) return <View {...viewProps} accessible role="group" />;
  return <View {...viewProps} />;
}
