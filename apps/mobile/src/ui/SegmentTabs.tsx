import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/ui/theme/themed-styles';
import { sizes, spacing } from '@/ui/theme/tokens';

import { describeTabPosition } from './describe-tab-position';
import type { Option } from './option';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface SegmentTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs that share the width, and scroll only when enlarged text does not fit. */
export function SegmentTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentTabsProps<Value>): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="tablist" style={styles.tabList}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              accessibilityHint={describeTabPosition(index, options.length)}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                variant="control"
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                style={isNarrow && styles.narrowLabel}
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { flexGrow: 1 },
  tabList: { flexGrow: 1, flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginBottom: -1,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  narrowLabel: { fontSize: 12.5 },
  selectedTab: { borderBottomColor: colors.primary },
}));
