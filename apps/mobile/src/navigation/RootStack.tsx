import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useDocumentCleanup } from '@/features/documents/useDocumentCleanup';
import type { SignedInState, SignedOutState } from '@/session/session-state';
import { useSessionState } from '@/session/SessionContext';

import { useStackOptions } from './useStackOptions';

type AccountStage = 'signedOut' | 'withoutSite' | 'storingRecoveryCode' | 'member';

function getAccountStage(state: SignedInState | SignedOutState): AccountStage {
  if (state.status === 'signedOut') return 'signedOut';
  if (state.session.user.siteId === null) return 'withoutSite';
  return state.unconfirmedRecoveryCode === null ? 'member' : 'storingRecoveryCode';
}

/** When the stage changes, the router opens the first screen that the new stage allows. */
export function RootStack(): ReactNode {
  const state = useSessionState();
  const screenOptions = useStackOptions('default');
  useDocumentCleanup();
  if (state.status === 'loading') return null;

  const stage = getAccountStage(state);
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={stage === 'member'}>
        <Stack.Screen name="(site)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'storingRecoveryCode'}>
        <Stack.Screen name="recovery-code" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'withoutSite'}>
        <Stack.Screen name="create-site" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="create-account" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
      <Stack.Screen name="join" />
    </Stack>
  );
}
