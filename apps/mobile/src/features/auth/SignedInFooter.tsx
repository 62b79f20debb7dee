import type { ReactNode } from 'react';

import { useSessionState, useSessionStore } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Column';
import { Text } from '@/ui/Text';

/** Names the account that has no site yet, and lets the user switch to another. */
export function SignedInFooter(): ReactNode {
  const store = useSessionStore();
  const state = useSessionState();
  if (state.status !== 'signedIn') return null;

  return (
    <Column>
      <Text variant="meta" isCentered>
        Signed in as {state.session.user.email}
      </Text>
      <Button variant="text" label="Sign out" onPress={() => store.signOut()} />
    </Column>
  );
}
