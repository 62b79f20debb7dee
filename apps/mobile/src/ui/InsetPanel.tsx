import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, spacing } from '@/ui/theme/tokens';

/** A tinted row inside a card or sheet. */
export function InsetPanel({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.panel}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceNested,
  },
}));
