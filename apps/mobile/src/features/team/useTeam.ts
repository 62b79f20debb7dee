import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/api/api-types';
import { persistedQueryOptions } from '@/session/query-client';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { useSyncEngine } from '@/sync/useSyncEngine';

const TEAM_QUERY_KEY = ['team'];

export function useTeam(): UseQueryResult<Schemas['Team']> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { isAdmin } = useCurrentMember();
  const lastMemberSequence = Math.max(0, ...useSiteDirectory().members.map((member) => member.sequence));

  useEffect(() => {
    // A pull brings the members that another phone changed, such as an invitee who has just joined.
    void queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY }, { cancelRefetch: false });
  }, [queryClient, lastMemberSequence]);

  return useQuery({
    ...persistedQueryOptions,
    queryKey: TEAM_QUERY_KEY,
    queryFn: () => api.get('/team'),
    enabled: isAdmin,
  });
}

/** Returns the function to await after changing the team. It never rejects. */
export function useTeamReload(): () => Promise<void> {
  const queryClient = useQueryClient();
  const engine = useSyncEngine();
  return () => {
    void engine.syncNow();
    return queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY });
  };
}
