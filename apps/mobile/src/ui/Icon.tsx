import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { icons, type IconName } from '@/ui/theme/icons';
import type { ColorName } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

// An SF Symbol fills its box, where a Material Symbol leaves a margin.
const SF_SYMBOL_SCALE = 0.86;

export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // A Material Symbol is drawn as text, so the system's font scale would make it overflow its box.
  const symbolSize = Platform.OS === 'ios' ? size * SF_SYMBOL_SCALE : size / fontScale;
  const boxSize = Platform.OS === 'ios' ? symbolSize : size;

  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <SymbolView
        name={icons[name]}
        size={symbolSize}
        tintColor={colors[color]}
        style={[styles.centered, { width: boxSize, height: boxSize }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
