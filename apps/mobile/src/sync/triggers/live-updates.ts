import { getBackoffDelayMs } from './backoff';

const SESSION_REFUSED_CLOSE_CODE = 4401;

export type LiveSocket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose' | 'onerror'>;

export interface LiveConnection {
  /** Opens a WebSocket to `/sync/live`. */
  openSocket(): LiveSocket;
  getAccessToken(): string;
  refreshSession(): Promise<void>;
}

export function getLiveUrl(apiBaseUrl: string): string {
  return `${apiBaseUrl.replace(/^http/, 'ws')}/sync/live`;
}

/** Reports the site's sequence on each connection and each advance, until the returned function is called. */
export function startLiveUpdates(
  connection: LiveConnection,
  onSequence: (sequence: number) => void,
): () => void {
  let socket: LiveSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function connectSocket(): void {
    socket = connection.openSocket();
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: connection.getAccessToken() }));
    socket.onmessage = ({ data }) => {
      const sequence = parseSequence(data);
      if (isStopped || sequence === null) return;
      failureCount = 0;
      onSequence(sequence);
    };
    // A close event follows every error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => void scheduleReconnection(code);
  }

  async function scheduleReconnection(closeCode: number): Promise<void> {
    if (!isStopped && closeCode === SESSION_REFUSED_CLOSE_CODE) {
      // A refused refresh ends the session, which stops this loop; any other failure is retried by it.
      await connection.refreshSession().catch(() => undefined);
    }
    if (isStopped) return;
    failureCount += 1;
    reconnectTimer = setTimeout(connectSocket, getBackoffDelayMs(failureCount));
  }

  connectSocket();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}

function parseSequence(data: string): number | null {
  try {
    const { sequence } = JSON.parse(data) as { sequence?: unknown };
    return typeof sequence === 'number' ? sequence : null;
  } catch {
    return null;
  }
}
