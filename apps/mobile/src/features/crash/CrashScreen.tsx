import type { ReactElement } from 'react';

import { CenteredScreen } from '@/ui/CenteredScreen';
import { EmptyState } from '@/ui/EmptyState';
import { UiProvider } from '@/ui/UiProvider';

/** Replaces the whole route tree, root layout included, so it mounts its own UiProvider. */
export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  return (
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
  );
}
