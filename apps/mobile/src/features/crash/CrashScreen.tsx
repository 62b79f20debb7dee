import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '@/ui/feedback/EmptyState';
import { CenteredScreen } from '@/ui/screens/CenteredScreen';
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
