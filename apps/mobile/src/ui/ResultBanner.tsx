import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { useIsKeyboardVisible } from '@/ui/keyboard/useIsKeyboardVisible';
import { useSeverityColors, type Severity } from '@/ui/theme/severity';
import { fonts, radius, spacing } from '@/ui/theme/tokens';

import { ResultScale } from './ResultScale';
import { Text } from './Text';

interface ResultBannerProps {
  label: string;
  result: string;
  explanation: string;
  /** Also the index of the result in `scale`. */
  severity: Severity;
  scale: readonly string[];
  isStruck?: boolean;
}

export function ResultBanner({
  label,
  result,
  explanation,
  severity,
  scale,
  isStruck,
}: ResultBannerProps): ReactNode {
  const { fill: backgroundColor, text: color } = useSeverityColors(isStruck ? null : severity);
  const isKeyboardVisible = useIsKeyboardVisible();
  useAnnouncement(result);

  return (
    <View
      accessible
      role="status"
      aria-label={`${isStruck ? 'Struck. ' : ''}${label}: ${result}. ${explanation}`}
      style={[isKeyboardVisible ? styles.compactBanner : styles.banner, { backgroundColor }]}
    >
      {!isKeyboardVisible && (
        <Text variant="label" style={{ color }}>
          {label}
        </Text>
      )}
      <Text
        variant={isKeyboardVisible ? 'header' : 'display'}
        maxFontSizeMultiplier={1.3}
        isStruck={isStruck}
        style={[styles.result, { color }]}
      >
        {result}
      </Text>
      <Text
        variant="detail"
        numberOfLines={isKeyboardVisible ? 1 : undefined}
        style={[styles.explanation, { color }]}
      >
        {explanation}
      </Text>
      {!isKeyboardVisible && <ResultScale labels={scale} currentIndex={severity} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 20,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.hero,
  },
  compactBanner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.field,
  },
  result: { flexShrink: 0 },
  explanation: { fontFamily: fonts.medium },
});
