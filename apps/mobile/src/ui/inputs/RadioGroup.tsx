import type { ReactNode } from 'react';
import { View } from 'react-native';

export function RadioGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={{ gap: 6 }}>
      {children}
    </View>
  );
}
