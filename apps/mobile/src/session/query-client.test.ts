import { dehydrate, hydrate, type QueryClient } from '@tanstack/react-query';

import {
  createQueryClient,
  isPersistedQuery,
  MAX_PERSISTED_CHARACTER_COUNT,
  persistedQueryOptions,
  serializeQueryCache,
} from './query-client';

function persistAndRestore(queryClient: QueryClient) {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: isPersistedQuery });
  const storedText = serializeQueryCache({ buster: '', timestamp: 0, clientState });
  const restoredClient = createQueryClient();
  hydrate(restoredClient, JSON.parse(storedText).clientState);
  return restoredClient;
}

const fetchPersistedQuery = (queryClient: QueryClient, name: string, queryFn: () => unknown) =>
  queryClient.prefetchQuery({ queryKey: [name], queryFn, ...persistedQueryOptions });

beforeEach(() => jest.useFakeTimers());

test('a query is persisted only if it opts in', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({ queryKey: ['mrn'], queryFn: () => '4481207' });
  await fetchPersistedQuery(queryClient, 'team', () => 'members');

  expect(persistAndRestore(queryClient).getQueriesData({})).toEqual([[['team'], 'members']]);
});

test('a query whose refetch failed keeps its data', async () => {
  const queryClient = createQueryClient();
  await fetchPersistedQuery(queryClient, 'team', () => 'members');
  await fetchPersistedQuery(queryClient, 'team', () => Promise.reject(new Error('offline')));

  expect(persistAndRestore(queryClient).getQueryState(['team'])).toMatchObject({
    status: 'success',
    data: 'members',
  });
});

test('over the size limit, the oldest queries are dropped', async () => {
  const queryClient = createQueryClient();
  for (const name of ['oldest', 'middle', 'newest']) {
    await fetchPersistedQuery(queryClient, name, () => 'x'.repeat(MAX_PERSISTED_CHARACTER_COUNT * 0.4));
    jest.advanceTimersByTime(1);
  }

  const restoredKeys = persistAndRestore(queryClient)
    .getQueriesData({})
    .flatMap(([queryKey]) => queryKey);

  expect(restoredKeys).toEqual(['newest', 'middle']);
});
