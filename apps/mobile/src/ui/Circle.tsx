import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius } from '@/ui/theme/tokens';

/** The decorative disc behind an avatar's initials or an icon. */
export function Circle({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primarySubtle,
  },
}));
