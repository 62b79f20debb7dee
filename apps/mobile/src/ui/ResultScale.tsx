import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, radius, spacing } from '@/ui/theme/tokens';

import { Text } from './Text';

interface ResultScaleProps {
  labels: readonly string[];
  currentIndex: number | null;
  color: string;
}

export function ResultScale({ labels, currentIndex, color }: ResultScaleProps): ReactNode {
  return (
    <View aria-hidden style={styles.scale}>
      {labels.map((label, index) => {
        const isReached = currentIndex !== null && index <= currentIndex;
        return (
          <View key={label} style={styles.step}>
            <View style={[styles.bar, { backgroundColor: color }, !isReached && styles.unreachedBar]} />
            <Text
              variant="caption"
              isCentered
              maxFontSizeMultiplier={1}
              style={[{ color }, index === currentIndex && styles.currentLabel]}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.md },
  step: { flex: 1, gap: 3 },
  bar: { height: 6, borderRadius: radius.round },
  unreachedBar: { opacity: 0.2 },
  currentLabel: { fontFamily: fonts.bold },
});
