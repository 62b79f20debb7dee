import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { type Severity, useSeverityColors } from '@/ui/theme/severity';
import { fonts, radius } from '@/ui/theme/tokens';

interface GridCellProps {
  label: string;
  accessibleName: string;
  severity: Severity;
  height: number;
  variant: 'control' | 'number';
}

export function GridCell({ label, accessibleName, severity, height, variant }: GridCellProps): ReactNode {
  const { fill, text } = useSeverityColors(severity);
  return (
    <View role="img" aria-label={accessibleName} style={[styles.cell, { height, backgroundColor: fill }]}>
      <Text
        variant={variant}
        numberOfLines={1}
        style={[{ color: text }, variant === 'control' && styles.result]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.badge },
  result: { fontFamily: fonts.extraBold },
});
