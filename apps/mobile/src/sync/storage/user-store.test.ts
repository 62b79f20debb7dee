import { MemoryStorage } from '../../../../../dev/testing/sync/memory-storage';
import { UserStore } from './user-store';

const LARGE_TEXT = '語'.repeat(700_000);

async function openStore(storage = new MemoryStorage()) {
  return { storage, store: await UserStore.open(storage, 'user-1') };
}

async function readAfterRelaunch(storage: MemoryStorage) {
  const { store } = await openStore(new MemoryStorage(storage.values));
  return store.readValue<string>('name');
}

test('a large value is stored in parts under 1 MB and read back whole', async () => {
  const { storage, store } = await openStore();

  await store.writeValue('name', LARGE_TEXT);

  const byteCounts = [...storage.values.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(await readAfterRelaunch(storage)).toBe(LARGE_TEXT);
});

test('an emoji on the boundary between two parts survives', async () => {
  const { storage, store } = await openStore();
  const text = '😀'.repeat(200_000);

  await store.writeValue('name', text);

  expect(await readAfterRelaunch(storage)).toBe(text);
});

test('replacing a large value removes its old parts', async () => {
  const { storage, store } = await openStore();
  await store.writeValue('name', LARGE_TEXT);

  await store.writeValue('name', 'small');

  expect([...storage.values.keys()]).toEqual(['sync:user-1:name']);
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a kill after %i writes of a large value leaves the new value only if the write succeeded',
  async (writeCount) => {
    const { storage, store } = await openStore();
    const newText = 'x'.repeat(LARGE_TEXT.length);
    await store.writeValue('name', LARGE_TEXT);

    storage.remainingWriteCount = writeCount;
    const [outcome] = await Promise.allSettled([store.writeValue('name', newText)]);

    expect(await readAfterRelaunch(storage)).toBe(outcome.status === 'fulfilled' ? newText : LARGE_TEXT);
  },
);

test('removal by prefix includes the parts of an interrupted first write', async () => {
  const { storage, store } = await openStore();
  storage.remainingWriteCount = 2;
  await expect(store.writeValue('copy:name', LARGE_TEXT)).rejects.toThrow();
  const { store: reopenedStore } = await openStore(new MemoryStorage(storage.values));

  await reopenedStore.removeValuesByPrefix('copy:');

  expect(storage.values.size).toBe(0);
});

test('the error for a corrupt value does not quote it', async () => {
  const { store } = await openStore(new MemoryStorage(new Map([['sync:user-1:name', 'S-001 nausea']])));

  await expect(store.readValue('name')).rejects.toThrow(/^Stored value name is not valid JSON$/);
});
