import { useCallback } from 'react';

import { getMemberName } from './member-name';
import { useSiteDirectory } from './useSiteDirectory';

/** Returns the function that gives an author's display name. */
export function useMemberName(): (userId: string | null) => string {
  const { members } = useSiteDirectory();
  return useCallback((userId) => getMemberName(members, userId), [members]);
}
