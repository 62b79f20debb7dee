import { useCallback, useState } from 'react';

import { useSyncEngine } from './useSyncEngine';

/** For pull-to-refresh. `refresh` resolves when the sync has ended, and never rejects. */
export function useSyncRefresh(): { isRefreshing: boolean; refresh: () => Promise<void> } {
  const engine = useSyncEngine();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await engine.syncNow();
    setIsRefreshing(false);
  }, [engine]);
  return { isRefreshing, refresh };
}
