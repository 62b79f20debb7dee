import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatUnlockCode } from '@/crypto/unlock-code';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, spacing } from '@/ui/theme/tokens';

export function UnlockCodeDisplay({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  // A screen reader would pronounce each group as a word.
  const spelledCode = [...code].join(', ');

  return (
    <View accessible role="group" aria-label={spelledCode} style={styles.panel}>
      <Text selectable variant="numberLarge" color="primary" isCentered style={styles.code}>
        {formatUnlockCode(code)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    paddingVertical: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.primarySubtle,
  },
  code: { maxWidth: 270, fontSize: 24, lineHeight: 38, letterSpacing: 1 },
}));
