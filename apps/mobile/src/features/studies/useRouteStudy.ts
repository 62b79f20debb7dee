import { useLocalSearchParams } from 'expo-router';

import type { Study } from '@/sync/local-records';
import { useSiteDirectory } from '@/sync/useSiteDirectory';

/** Returns the route's `studyId` parameter, and its study if this phone has it. */
export function useRouteStudy(): { studyId?: string; study?: Study } {
  const { studyId } = useLocalSearchParams<{ studyId?: string }>();
  return { studyId, study: useSiteDirectory().studies.find(({ id }) => id === studyId) };
}
