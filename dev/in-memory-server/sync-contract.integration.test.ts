import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api/api-client';
import { createAuthorizedClient } from '@/api/authorized-client';
import type { ApiConnection } from '@/api/send-request';

import { ChartBuilder } from '../seed/chart-builder';
import { createTestSite } from '../seed/test-site';
import { startTemporaryStack } from '../stack/server-stack';
import { TEST_PASSWORD } from '../test-logins';
import { SITE, USERS } from './fixed-site';
import { createInMemoryServer } from './in-memory-server';

interface RunningServer {
  connection: ApiConnection;
  siteId: string;
  stopServer?(): Promise<void>;
}

const CREDENTIALS = { email: USERS.admin.email, password: TEST_PASSWORD };

async function startInMemoryServer(): Promise<RunningServer> {
  return {
    connection: { baseUrl: 'http://localhost', fetch: createInMemoryServer().fetch },
    siteId: SITE.id,
  };
}

async function startRealServer(): Promise<RunningServer> {
  const stack = await startTemporaryStack();
  const site = await createTestSite(stack, { email: CREDENTIALS.email });
  return { connection: { baseUrl: stack.apiUrl, fetch }, siteId: site.id, stopServer: stack.stopStack };
}

describe.each([
  ['in-memory', startInMemoryServer],
  ['real', startRealServer],
])('the %s server', (_, startServer) => {
  let server: RunningServer;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stopServer?.());

  async function signInAndPushPatient() {
    const session = await createApiClient(server.connection).post('/auth/login', { body: CREDENTIALS });
    const api = createAuthorizedClient(server.connection, session);
    const { studies, cursor, historyId } = await api.get('/sync', { query: { since: 0 } });
    const chart = new ChartBuilder(studies[0]!.id, { subjectId: randomUUID(), transplantDate: '2026-12-08' });
    const item = chart.takeItems()[0]!;
    const body = { userId: session.user.id, historyId, items: [item] };
    const { results } = await api.post('/sync', { body });
    return { api, body, item, results, cursorBeforePush: cursor };
  }

  test('refuses a wrong password', async () => {
    const reply = createApiClient(server.connection).post('/auth/login', {
      body: { ...CREDENTIALS, password: 'wrong-password' },
    });

    await expect(reply).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  test('returns a pushed patient in the next pull', async () => {
    const { api, body, item, cursorBeforePush } = await signInAndPushPatient();

    const page = await api.get('/sync', { query: { since: cursorBeforePush } });

    expect(page.records.patients).toEqual([
      {
        ...item.payload,
        id: item.recordId,
        patientId: item.recordId,
        siteId: server.siteId,
        version: 1,
        sequence: page.cursor,
        createdSequence: page.cursor,
        status: 'active',
        struckReason: null,
        struckBy: null,
        createdBy: body.userId,
        createdAt: expect.any(String),
      },
    ]);
  });

  test('answers a retried push with its first result', async () => {
    const { api, body, results } = await signInAndPushPatient();

    const retry = await api.post('/sync', { body });

    expect(results).toMatchObject([{ outcome: 'applied' }]);
    expect(retry.results).toEqual(results);
  });

  test('stores nothing for a retried push', async () => {
    const { api, body, cursorBeforePush } = await signInAndPushPatient();

    await api.post('/sync', { body });

    const page = await api.get('/sync', { query: { since: cursorBeforePush } });
    expect(page.cursor).toBe(cursorBeforePush + 1);
  });
});
