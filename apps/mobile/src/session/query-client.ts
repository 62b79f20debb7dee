import { type Query, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

// At three UTF-8 bytes a character, the stored value stays under 1 MB.
export const MAX_PERSISTED_CHARACTER_COUNT = 300_000;

/** Spread into a query to keep its data across launches. Only for data that the server can send again. */
export const persistedQueryOptions = { gcTime: Infinity, meta: { isPersisted: true } };

export function isPersistedQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

export function getQueryCacheKey(userId: string): string {
  return `queryCache/${userId}`;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Local queries must run offline, and a server query shows its error with a retry button instead of pausing.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

/** Serializes the most recently fetched queries that fit in `MAX_PERSISTED_CHARACTER_COUNT`. */
export function serializeQueryCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    // A failed refetch keeps its earlier data, but its error would not survive JSON.
    const storedQuery = {
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    };
    const queryLength = JSON.stringify(storedQuery).length;
    if (characterCount + queryLength > MAX_PERSISTED_CHARACTER_COUNT) continue;
    characterCount += queryLength;
    queries.push(storedQuery);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
