import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { useSyncEngine } from '@/sync/useSyncEngine';

import type { RecordSource } from './audit-rows';

export function useRecordSource(): RecordSource {
  return { engine: useSyncEngine(), api: useApiClient(), userId: useCurrentMember().id };
}
