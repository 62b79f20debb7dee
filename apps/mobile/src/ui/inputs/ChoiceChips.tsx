import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Option } from '@/ui/option';
import { spacing } from '@/ui/theme/tokens';

import { Chip } from './Chip';

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Keeps the chips on one line, which scrolls under the screen's margins. */
  isScrollable?: boolean;
  /** Takes only the width that it needs. In a `Row`, Yoga gives growing chips the whole row's width. */
  isCompact?: boolean;
  isDisabled?: boolean;
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
  isCompact,
  isDisabled,
}: ChoiceChipsProps<Value>): ReactNode {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, !isScrollable && styles.wrapping]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          isDisabled={isDisabled || option.isDisabled}
          isFlexible={!isScrollable && !isCompact}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollContent: { paddingHorizontal: spacing.screen },
});
