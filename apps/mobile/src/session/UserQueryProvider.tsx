import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { createQueryClient, getQueryCacheKey, isPersistedQuery, serializeQueryCache } from './query-client';
import { useSessionStore } from './SessionContext';

/** One user's query cache. Give it `key={userId}`, so that no cached data reaches the next user. */
export function UserQueryProvider({ userId, children }: PropsWithChildren<{ userId: string }>): ReactNode {
  const store = useSessionStore();
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() =>
    createAsyncStoragePersister({
      storage: AsyncStorage,
      key: getQueryCacheKey(userId),
      serialize: serializeQueryCache,
    }),
  );

  useEffect(() => {
    // The persister's writes are delayed, and one would otherwise restore the cache that sign-out removed.
    return store.addEndListener(async (reason) => {
      if (reason !== 'expired') queryClient.removeQueries({ predicate: isPersistedQuery });
    });
  }, [store, queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
