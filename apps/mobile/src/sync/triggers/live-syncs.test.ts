import { startLiveSyncs } from './live-syncs';

function startSyncs(syncDurationMs: number) {
  const socket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
  const syncs: { sequence: number; startTime: number }[] = [];
  const stopSyncs = startLiveSyncs(
    {
      syncToSequence(sequence) {
        syncs.push({ sequence, startTime: Date.now() });
        return new Promise((resolve) => setTimeout(resolve, syncDurationMs));
      },
    },
    { openSocket: () => socket, getAccessToken: () => 'token', refreshSession: jest.fn() },
  );

  async function announceSequences(...sequences: number[]) {
    for (const sequence of sequences) {
      socket.onmessage!({ data: JSON.stringify({ sequence }) } as MessageEvent);
      await jest.advanceTimersByTimeAsync(0);
    }
  }
  return { syncs, announceSequences, stopSyncs };
}

beforeEach(() => jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] }));

afterEach(() => jest.useRealTimers());

test('a burst of live updates syncs at once, and once more after a pause', async () => {
  const { syncs, announceSequences } = startSyncs(20);

  await announceSequences(4, 5, 6);
  await jest.runAllTimersAsync();

  expect(syncs).toEqual([
    { sequence: 4, startTime: 0 },
    { sequence: 6, startTime: 220 },
  ]);
});

test('the pause after a slow sync is at most 2 seconds', async () => {
  const { syncs, announceSequences } = startSyncs(5000);

  await announceSequences(4, 5);
  await jest.runAllTimersAsync();

  expect(syncs[1]).toEqual({ sequence: 5, startTime: 7000 });
});

test('stopping drops the sync that waits for the pause', async () => {
  const { syncs, announceSequences, stopSyncs } = startSyncs(20);
  await announceSequences(4, 5);

  stopSyncs();
  await jest.runAllTimersAsync();

  expect(syncs).toHaveLength(1);
});
