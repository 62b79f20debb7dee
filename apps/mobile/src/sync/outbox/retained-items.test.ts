import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { MemoryStorage } from '../../../../../dev/testing/sync/memory-storage';
import type { OutboxItem } from '../outbox-item';
import { UserStore } from '../storage/user-store';
import { RetainedItems } from './retained-items';

const MORNING_MS = Date.parse('2027-01-09T08:00Z');
const EVENING_MS = MORNING_MS + 12 * millisecondsInHour;

async function openRetainedItems(storage = new MemoryStorage()) {
  const retainedItems = new RetainedItems(await UserStore.open(storage, 'user'));
  const addItem = (id: string, timeMs: number) => retainedItems.addItems([{ id } as OutboxItem], timeMs);
  return { storage, retainedItems, addItem };
}

async function readStoredIds(storage: MemoryStorage) {
  const { retainedItems } = await openRetainedItems(storage);
  return (await retainedItems.readItems()).map(({ id }) => id);
}

test('the syncs of one day share a key for each 25 items, in order', async () => {
  const { storage, addItem } = await openRetainedItems();
  const ids = Array.from({ length: 51 }, (_, index) => String(index));

  for (const id of ids) await addItem(id, MORNING_MS);

  expect(storage.values.size).toBe(3);
  expect(await readStoredIds(storage)).toEqual(ids);
});

test('a sync after a relaunch keeps the earlier items of its day', async () => {
  const { storage, addItem } = await openRetainedItems();
  await addItem('first', MORNING_MS);

  await (await openRetainedItems(storage)).addItem('second', EVENING_MS);

  expect(await readStoredIds(storage)).toEqual(['first', 'second']);
});

test('an appended item is retained for 30 days from its own sync', async () => {
  const { storage, retainedItems, addItem } = await openRetainedItems();
  await addItem('first', MORNING_MS);
  await addItem('second', EVENING_MS);

  await retainedItems.removeExpiredItems(EVENING_MS + 30 * millisecondsInDay);

  expect(await readStoredIds(storage)).toContain('second');
});

test('the items of two days expire separately', async () => {
  const { storage, retainedItems, addItem } = await openRetainedItems();
  await addItem('first', EVENING_MS);
  await addItem('second', MORNING_MS + millisecondsInDay);

  await retainedItems.removeExpiredItems(MORNING_MS + 31 * millisecondsInDay);

  expect(await readStoredIds(storage)).toEqual(['second']);
});

test('removed items do not return with the next sync', async () => {
  const { storage, retainedItems, addItem } = await openRetainedItems();
  await addItem('first', MORNING_MS);
  await retainedItems.removeAllItems();

  await addItem('second', EVENING_MS);

  expect(await readStoredIds(storage)).toEqual(['second']);
});

test('an item whose first write failed is retained once', async () => {
  const { storage, addItem } = await openRetainedItems();
  await addItem('first', MORNING_MS);
  storage.isFull = true;
  await Promise.allSettled([addItem('second', EVENING_MS)]);
  storage.isFull = false;

  await addItem('second', EVENING_MS);

  expect(await readStoredIds(storage)).toEqual(['first', 'second']);
});
