import { getWorstSyncState } from './worst-sync-state';

test('a rejected record outranks a pending one', () => {
  expect(getWorstSyncState([{ syncState: 'pending' }, { syncState: 'rejected' }])).toBe('rejected');
});

test('a pending record outranks a synced one', () => {
  expect(getWorstSyncState([{ syncState: 'synced' }, { syncState: 'pending' }])).toBe('pending');
});
