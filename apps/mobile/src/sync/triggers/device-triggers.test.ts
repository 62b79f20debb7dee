import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { buildScoreEdit } from '../../../../../dev/testing/sync/sample-edits';
import { createSyncedSite, openSecondPhone } from '../../../../../dev/testing/sync/test-phone';
import { startDeviceTriggers } from './device-triggers';

let stopTriggers: () => void;

/** The triggers of a synced phone, after the sync that they start with. The site's sequence is 3. */
async function startTriggers() {
  const site = await createSyncedSite();
  const sockets: WebSocket[] = [];
  let accessToken = 'first token';
  stopTriggers = startDeviceTriggers(site.phone.engine, {
    openSocket() {
      sockets.push({ send: jest.fn(), close: jest.fn() } as unknown as WebSocket);
      return sockets.at(-1)!;
    },
    getAccessToken: () => accessToken,
    async refreshSession() {
      accessToken = 'refreshed token';
    },
  });
  await jest.advanceTimersByTimeAsync(0);
  const { requests } = site.phone.network;
  expect(requests.splice(0)).toHaveLength(1);
  return { ...site, sockets, requests };
}

async function announceSequence(socket: WebSocket, sequence: number) {
  socket.onmessage!({ data: JSON.stringify({ sequence }) } as MessageEvent);
  await jest.advanceTimersByTimeAsync(0);
}

async function changeAppState(appState: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](appState);
  await jest.advanceTimersByTimeAsync(0);
}

async function changeConnection(isConnected: boolean) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as NetInfoState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  stopTriggers();
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

test('an edit is pushed at once', async () => {
  const { server, phone, toxicity } = await startTriggers();

  await phone.engine.saveEdits([buildScoreEdit(toxicity)]);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.tables.scoreEntries.size).toBe(1);
});

test('the phone syncs every 30 seconds', async () => {
  const { requests } = await startTriggers();

  await jest.advanceTimersByTimeAsync(89_000);

  expect(requests).toHaveLength(2);
});

test('retries back off from 1 second to 60', async () => {
  const { phone } = await startTriggers();
  const startTime = Date.now();
  const elapsedSeconds: number[] = [];
  phone.engine.syncEnds.addListener(() => elapsedSeconds.push((Date.now() - startTime) / 1000));
  phone.network.isOffline = true;

  await phone.engine.syncNow();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(elapsedSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('nothing runs in the background', async () => {
  const { requests, sockets } = await startTriggers();

  await changeAppState('background');
  await jest.advanceTimersByTimeAsync(120_000);

  expect(requests).toEqual([]);
  expect(sockets[0]!.close).toHaveBeenCalled();
});

test('the phone syncs on returning to the foreground', async () => {
  const { requests } = await startTriggers();
  await changeAppState('background');

  await changeAppState('active');

  expect(requests).toHaveLength(1);
});

test('the phone is offline from a lost connection until the sync on reconnection succeeds', async () => {
  const { phone } = await startTriggers();
  await changeConnection(false);
  expect(phone.engine.getStatus().isOffline).toBe(true);

  await changeConnection(true);

  expect(phone.engine.getStatus().isOffline).toBe(false);
});

test('a live update brings a colleague’s edit', async () => {
  const { server, phone, toxicity, sockets } = await startTriggers();
  await (await openSecondPhone(server)).saveAndSync([buildScoreEdit(toxicity)]);

  await announceSequence(sockets[0]!, 4);

  expect((await phone.readChart(toxicity)).scoreEntries).toHaveLength(1);
});

test('a live update for a sequence that the phone has makes no request', async () => {
  const { requests, sockets } = await startTriggers();

  await announceSequence(sockets[0]!, 3);

  expect(requests).toEqual([]);
});

test.each([
  [1006, 'first token'],
  [4401, 'refreshed token'],
])('a socket that closes with %i reconnects with the %s', async (code, accessToken) => {
  const { sockets } = await startTriggers();

  sockets[0]!.onclose!({ code } as CloseEvent);
  await jest.advanceTimersByTimeAsync(1000);
  sockets[1]!.onopen!({} as Event);

  expect(sockets[1]!.send).toHaveBeenCalledWith(JSON.stringify({ accessToken }));
});
