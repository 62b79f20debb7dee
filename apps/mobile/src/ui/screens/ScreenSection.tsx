import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { screenStyles } from './screen-styles';

/** A block with the screen's margins that stays in view above the scrolling content. */
export function ScreenSection({ children }: PropsWithChildren): ReactNode {
  return <View style={screenStyles.section}>{children}</View>;
}
