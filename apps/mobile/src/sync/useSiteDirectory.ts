import { useSyncExternalStore } from 'react';

import type { SiteDirectory } from './local-records';
import { useSyncEngine } from './useSyncEngine';

export function useSiteDirectory(): SiteDirectory {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.dataChanges.addListener, () => engine.getSiteDirectory());
}
