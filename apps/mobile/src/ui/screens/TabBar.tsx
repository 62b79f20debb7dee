import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeTabPosition } from '@/ui/describe-tab-position';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import type { IconName } from '@/ui/theme/icons';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { fonts, radius, sizes, spacing } from '@/ui/theme/tokens';

type TabRoute = BottomTabBarProps['state']['routes'][number];

interface TabBarProps extends BottomTabBarProps {
  /** Keyed by route name. */
  tabs: Record<string, { label: string; icon: IconName }>;
}

export function TabBar({ state, navigation, insets, tabs }: TabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab(route: TabRoute, isSelected: boolean): void {
    // The selected tab's stack listens for this event to return to its first screen.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {state.routes.map((route, index) => {
        const tab = tabs[route.name];
        if (tab === undefined) return null;
        const isSelected = index === state.index;
        const color = isSelected ? 'onTabBar' : 'onTabBarInactive';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            accessibilityHint={describeTabPosition(index, state.routes.length)}
            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}
          >
            <Icon name={tab.icon} size={24} color={color} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
              {tab.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: sizes.control },
  label: { fontFamily: fonts.semibold },
}));
