import { type PropsWithChildren, type ReactNode, useMemo } from 'react';

import { MemberContext, type MemberSession } from './MemberContext';
import type { SessionState } from './session-state';
import { useSessionState } from './SessionContext';
import { UserQueryProvider } from './UserQueryProvider';

function getMemberSession(state: SessionState): MemberSession | null {
  if (state.status !== 'signedIn') return null;
  const { siteId, role, ...account } = state.session.user;
  if (siteId === null || role === null) return null;

  const member = { ...account, siteId, role, canWrite: role !== 'monitor', isAdmin: role === 'admin' };
  return { member, api: state.api, cipher: state.cipher };
}

/** Renders `children` only for a signed-in member of a site, so that no screen below sees a session end. */
export function MemberProvider({ children }: PropsWithChildren): ReactNode {
  const state = useSessionState();
  const memberSession = useMemo(() => getMemberSession(state), [state]);
  if (memberSession === null) return null;

  const userId = memberSession.member.id;
  return (
    <MemberContext value={memberSession}>
      <UserQueryProvider key={userId} userId={userId}>
        {children}
      </UserQueryProvider>
    </MemberContext>
  );
}
