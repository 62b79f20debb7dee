import { useSyncExternalStore } from 'react';

import type { OutboxItem } from './outbox-item';
import { useSyncEngine } from './useSyncEngine';

/** Oldest first. An acknowledged item is already in the server's audit trail. */
export function useOutboxItems(): OutboxItem[] {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.dataChanges.addListener, () => engine.getOutboxItems());
}
