import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CenteredScreen } from '@/ui/CenteredScreen';
import { EmptyState } from '@/ui/EmptyState';
import { UiProvider } from '@/ui/UiProvider';

/** Replaces the router and the root layout, so it mounts their providers itself. */
export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  return (
    <SafeAreaProvider>
      <UiProvider>
        <CenteredScreen>
          <EmptyState
            icon="warning"
            title="Something went wrong"
            message="Everything that you saved is still on this phone. If a form was open, enter it again."
            action={{ label: 'Restart Graftline', onPress: onRestart }}
          />
        </CenteredScreen>
      </UiProvider>
    </SafeAreaProvider>
  );
}
