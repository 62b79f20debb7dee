import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { useIsKeyboardVisible } from '@/ui/keyboard/useIsKeyboardVisible';
import { useSeverityColors, type Severity } from '@/ui/theme/severity';
import { fonts, radius, spacing } from '@/ui/theme/tokens';

import { ResultScale } from './ResultScale';
import { Text } from './Text';
import { useIsNarrowWindow } from './useIsNarrowWindow';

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
  const isNarrow = useIsNarrowWindow();
  useAnnouncement(result);

  const accessibleName = `${isStruck ? 'Struck. ' : ''}${label}: ${result}. ${explanation}`;
  const resultProps = { maxFontSizeMultiplier: 1.3, isStruck, style: [styles.result, { color }] };
  const explanationStyle = [styles.explanation, { color }];

  if (isKeyboardVisible) {
    return (
      <View
        accessible
        role="status"
        aria-label={accessibleName}
        style={[styles.compactBanner, { backgroundColor }]}
      >
        <Text variant="header" {...resultProps}>
          {result}
        </Text>
        <Text variant="detail" numberOfLines={1} style={explanationStyle}>
          {explanation}
        </Text>
      </View>
    );
  }
  return (
    <View
      accessible
      role="status"
      aria-label={accessibleName}
      style={[styles.banner, isNarrow && styles.narrowBanner, { backgroundColor }]}
    >
      <Text variant={isNarrow ? 'caption' : 'label'} style={{ color }}>
        {label}
      </Text>
      <Text variant={isNarrow ? 'title' : 'display'} {...resultProps}>
        {result}
      </Text>
      <Text variant={isNarrow ? 'meta' : 'detail'} style={explanationStyle}>
        {explanation}
      </Text>
      <ResultScale labels={scale} currentIndex={severity} color={color} />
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
  narrowBanner: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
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
