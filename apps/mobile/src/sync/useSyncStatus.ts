import { useSyncExternalStore } from 'react';

import type { SyncStatus } from './sync-status';
import { useSyncEngine } from './useSyncEngine';

export function useSyncStatus(): SyncStatus {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.statusChanges.addListener, () => engine.getStatus());
}
