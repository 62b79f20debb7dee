import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { createInMemoryServer } from './in-memory-server/in-memory-server';
import { runLauncher } from './launcher/run-launcher';
import { API_PORT } from './stack/addresses';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
};

async function serveInMemoryServer(): Promise<void> {
  const inMemoryServer = createInMemoryServer();
  const httpServer = createServer(async (request, response) => {
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const reply = await inMemoryServer.fetch(`http://localhost${request.url}`, {
      method: request.method,
      headers: { Authorization: request.headers.authorization ?? '' },
      body: (await text(request)) || undefined,
    });
    response.writeHead(reply.status, { ...CORS_HEADERS, ...Object.fromEntries(reply.headers) });
    response.end(await reply.text());
  });
  await once(httpServer.listen(API_PORT), 'listening');
}

void runLauncher(serveInMemoryServer);
