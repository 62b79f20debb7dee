import type { SyncApi } from '../sync-api';

const MAX_CLOCK_OFFSET_MS = 5 * 60 * 1000;

/**
 * Wraps `api` to report with each reply how far the phone's clock is ahead of the server's (negative: behind),
 * or null if it is within five minutes.
 */
export function watchClockOffset(
  api: SyncApi,
  getTime: () => number,
  onMeasured: (offsetMs: number | null) => void,
): SyncApi {
  async function measureOffset<Reply extends { serverTime: string }>(
    send: () => Promise<Reply>,
  ): Promise<Reply> {
    const startTime = getTime();
    const reply = await send();
    const serverTime = Date.parse(reply.serverTime);
    // The server read its clock during the request. Taking the nearest moment excuses a slow or suspended one.
    const offsetMs = Math.min(Math.max(serverTime, startTime), getTime()) - serverTime;
    onMeasured(Math.abs(offsetMs) > MAX_CLOCK_OFFSET_MS ? offsetMs : null);
    return reply;
  }

  return {
    pushItems: (request) => measureOffset(() => api.pushItems(request)),
    pullPage: (since, historyId) => measureOffset(() => api.pullPage(since, historyId)),
  };
}
