import { useEffect } from 'react';

import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { useSiteDirectory } from '@/sync/useSiteDirectory';

/** Refreshes the session when a pull shows that the member's role or name has changed. */
export function useMembershipRefresh(): void {
  const api = useApiClient();
  const { id, role, displayName } = useCurrentMember();
  const changedMember = useSiteDirectory().members.find(
    (member) => member.id === id && (member.role !== role || member.displayName !== displayName),
  );
  const changeSequence = changedMember?.sequence;

  useEffect(() => {
    // If this fails, the change arrives with the next refresh, when the access token expires.
    if (changeSequence !== undefined) api.refreshSession().catch(() => undefined);
  }, [api, changeSequence]);
}
