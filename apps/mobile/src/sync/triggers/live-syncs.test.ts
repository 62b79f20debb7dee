import { EventEmitter } from '../event-emitter';
import { startLiveSyncs } from './live-syncs';

function startSyncs(syncDurationMs: number) {
  const socket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
  const syncs: { sequence: number; startTime: number }[] = [];
  const syncEnds = new EventEmitter();
  const stopSyncs = startLiveSyncs(
    {
      syncEnds,
      async syncToSequence(sequence) {
        syncs.push({ sequence, startTime: Date.now() });
        await new Promise((resolve) => setTimeout(resolve, syncDurationMs));
        syncEnds.emit();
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
  return { syncs, syncEnds, announceSequences, stopSyncs };
}

beforeEach(() => jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] }));

afterEach(() => jest.useRealTimers());

test('the live updates during a fast sync share one that follows at once', async () => {
  const { syncs, announceSequences } = startSyncs(20);

  await announceSequences(4, 5, 6);
  await jest.runAllTimersAsync();

  expect(syncs).toEqual([
    { sequence: 4, startTime: 0 },
    { sequence: 6, startTime: 20 },
  ]);
});

test('a pause follows a slow sync', async () => {
  const { syncs, announceSequences } = startSyncs(50);

  await announceSequences(4, 5);
  await jest.runAllTimersAsync();

  expect(syncs[1]).toEqual({ sequence: 5, startTime: 350 });
});

test('the pause after a slow sync is at most 3 seconds', async () => {
  const { syncs, announceSequences } = startSyncs(5000);

  await announceSequences(4, 5);
  await jest.runAllTimersAsync();

  expect(syncs[1]).toEqual({ sequence: 5, startTime: 8000 });
});

test('another sync restarts the pause', async () => {
  const { syncs, syncEnds, announceSequences } = startSyncs(50);
  await announceSequences(4, 5);
  await jest.advanceTimersByTimeAsync(200);

  syncEnds.emit();
  await jest.runAllTimersAsync();

  expect(syncs[1]).toEqual({ sequence: 5, startTime: 500 });
});

test('stopping drops the sync that waits for the pause', async () => {
  const { syncs, announceSequences, stopSyncs } = startSyncs(50);
  await announceSequences(4, 5);

  stopSyncs();
  await jest.runAllTimersAsync();

  expect(syncs).toHaveLength(1);
});
