import { useSyncExternalStore } from 'react';

import type { OutboxItem } from './outbox-item';
import { useSyncEngine } from './useSyncEngine';

export function useConflicts(): OutboxItem[] {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.dataChanges.addListener, () => engine.getConflicts());
}
