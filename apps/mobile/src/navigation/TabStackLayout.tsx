import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from './useStackOptions';

/** Each tab has its own stack of the shared detail screens, so that Back returns within the tab. */
export function TabStackLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions('default')} />;
}
