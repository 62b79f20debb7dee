import { WebSocket } from 'ws';

import { getLiveUrl, type LiveSocket } from '@/sync/triggers/live-updates';

/** Node 20 has no WebSocket. The one of `ws` has the browser's interface, but declares its own event types. */
export function openLiveSocket(apiUrl: string): WebSocket & LiveSocket {
  return new WebSocket(getLiveUrl(apiUrl)) as WebSocket & LiveSocket;
}
