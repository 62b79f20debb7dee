import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSeverityColors, type Severity } from '@/ui/theme/severity';
import { fonts, radius, spacing } from '@/ui/theme/tokens';

import { Text } from './Text';

interface SeverityBadgeProps {
  label: string;
  severity: Severity;
  isStruck?: boolean;
}

export function SeverityBadge({ label, severity, isStruck }: SeverityBadgeProps): ReactNode {
  const { fill, text } = useSeverityColors(isStruck ? null : severity);
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Text variant="meta" isStruck={isStruck} style={{ color: text, fontFamily: fonts.bold }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.badge },
});
