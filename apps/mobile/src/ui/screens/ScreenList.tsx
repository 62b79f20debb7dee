import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { spacing } from '@/ui/theme/tokens';

import { screenStyles } from './screen-styles';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
  gap?: number;
  ref?: Ref<FlashListRef<Item>>;
}

// FlashList anchors the first visible row by default, which would hide a record added above it.
const NO_SCROLL_ANCHORING = { disabled: true };

export function ScreenList<Item>({
  onRefresh,
  gap = spacing.md,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const renderSeparator = useCallback(() => <View style={{ height: gap }} />, [gap]);

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={refreshControl}
      contentContainerStyle={screenStyles.scrollContent}
      ItemSeparatorComponent={renderSeparator}
      ListHeaderComponentStyle={{ paddingBottom: gap }}
      ListFooterComponentStyle={{ paddingTop: gap }}
      {...listProps}
    />
  );
}
