import { useContext } from 'react';

import type { SyncEngine } from './sync-engine';
import { SyncEngineContext } from './SyncEngineContext';

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (engine === null) throw new Error('useSyncEngine was called outside SyncEngineContext');
  return engine;
}
