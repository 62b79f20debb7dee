import { useSyncExternalStore } from 'react';

import type { MissingRecord } from './local-copy/missing-records';
import { useSyncEngine } from './useSyncEngine';

export function useMissingRecords(): MissingRecord[] {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.dataChanges.addListener, () => engine.getMissingRecords());
}
