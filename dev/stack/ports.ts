import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

import { waitUntil } from './wait-until';

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function isPortOpen(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(3000) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function waitForPort(listenerName: string, host: string, port: number): Promise<void> {
  await waitUntil(`${listenerName} on port ${port}`, () => isPortOpen(host, port));
}
