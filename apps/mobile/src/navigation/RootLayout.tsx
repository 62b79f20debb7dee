import type { ReactNode } from 'react';

import { UiProvider } from '@/ui/UiProvider';

import { RootStack } from './RootStack';
import { SessionProvider } from './SessionProvider';

export function RootLayout(): ReactNode {
  return (
    <SessionProvider>
      <UiProvider>
        <RootStack />
      </UiProvider>
    </SessionProvider>
  );
}
