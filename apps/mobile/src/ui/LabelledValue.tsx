import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface LabelledValueProps {
  label: string;
  value: string;
  isMono?: boolean;
  isStruck?: boolean;
}

export function LabelledValue({ label, value, isMono, isStruck }: LabelledValueProps): ReactNode {
  return (
    <View accessible style={{ flexShrink: 1 }}>
      <Text variant="label">{label}</Text>
      <Text variant={isMono ? 'number' : 'row'} isStruck={isStruck} style={{ fontSize: 15 }}>
        {value}
      </Text>
    </View>
  );
}
