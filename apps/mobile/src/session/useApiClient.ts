import type { AuthorizedClient } from '@/api/authorized-client';

import { useMemberSession } from './MemberContext';

/** The signed-in member's client: the same object until the session ends. */
export function useApiClient(): AuthorizedClient {
  return useMemberSession().api;
}
