import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useSeverityColors, type Severity } from '@/ui/theme/severity';

import { Text } from './Text';

interface GradeTileProps {
  label: string | number;
  severity: Severity;
  style?: StyleProp<ViewStyle>;
}

export function GradeTile({ label, severity, style }: GradeTileProps): ReactNode {
  const { fill, text } = useSeverityColors(severity);
  return (
    <View style={[styles.tile, { backgroundColor: fill }, style]}>
      <Text variant="header" maxFontSizeMultiplier={1.4} style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
