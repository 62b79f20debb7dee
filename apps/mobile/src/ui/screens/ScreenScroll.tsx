import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { screenStyles } from './screen-styles';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScreenScrollProps {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

export function ScreenScroll({ onRefresh, children }: ScreenScrollProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      // Lets a hardware keyboard scroll content that has no control of its own.
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[screenStyles.scrollContent, screenStyles.stack]}
    >
      {children}
    </ScrollView>
  );
}
