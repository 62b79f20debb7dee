import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/ui/theme/tokens';

interface RowProps {
  gap?: number;
  isSpread?: boolean;
  isWrapping?: boolean;
  children: ReactNode;
}

export function Row({ gap = spacing.sm, isSpread, isWrapping, children }: RowProps): ReactNode {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', gap },
        isSpread && { justifyContent: 'space-between' },
        isWrapping && { flexWrap: 'wrap', rowGap: Math.min(gap, spacing.sm) },
      ]}
    >
      {children}
    </View>
  );
}
