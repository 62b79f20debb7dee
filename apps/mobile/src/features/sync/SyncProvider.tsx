import type { PropsWithChildren, ReactNode } from 'react';

import { useSessionStore } from '@/session/SessionContext';
import { UnknownFormatError } from '@/sync/storage/format-version';
import { SyncEngineContext } from '@/sync/SyncEngineContext';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { CenteredScreen } from '@/ui/screens/CenteredScreen';

import { useEngineLifecycle } from './useEngineLifecycle';

/** Runs the signed-in member's sync engine, and renders `children` once it has read the stored data. */
export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const { state, retryOpening } = useEngineLifecycle();
  const sessionStore = useSessionStore();

  if (state.status === 'opening') return null;
  if (state.status === 'open') return <SyncEngineContext value={state.engine}>{children}</SyncEngineContext>;
  return (
    <CenteredScreen>
      <EmptyState
        icon="error"
        title="Saved data could not be read"
        message={
          state.error instanceof UnknownFormatError
            ? 'It was saved by a newer version of Graftline. Update the app to continue.'
            : 'Unsent changes may be on this phone, so do not delete the app. Free some storage or restart the phone, then try again.'
        }
        action={{ label: 'Try again', onPress: retryOpening }}
      >
        <Button variant="text" label="Sign out" onPress={() => void sessionStore.signOut()} />
      </EmptyState>
    </CenteredScreen>
  );
}
