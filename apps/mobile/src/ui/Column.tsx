import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ColumnProps {
  gap?: number;
  isFlexible?: boolean;
  isCentered?: boolean;
  children: ReactNode;
}

export function Column({ gap, isFlexible, isCentered, children }: ColumnProps): ReactNode {
  return (
    <View style={[{ gap }, isFlexible && { flex: 1 }, isCentered && { alignItems: 'center' }]}>
      {children}
    </View>
  );
}
