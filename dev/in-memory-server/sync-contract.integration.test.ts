import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api/api-client';
import { createAuthorizedClient } from '@/api/authorized-client';
import type { ApiConnection } from '@/api/send-request';
import { wrapSiteKey } from '@/crypto/unlock-code';

import { startTemporaryStack } from '../stack/server-stack';
import { nodeCryptoPrimitives } from '../stand-ins/node-crypto-primitives';
import { TEST_PASSWORD, TEST_RECOVERY_CODE } from '../test-logins';
import { SITE, SITE_KEY, STUDY, USERS } from './fixed-site';
import { createInMemoryServer } from './in-memory-server';
import type { PushItem } from './site-data';

interface RunningServer {
  connection: ApiConnection;
  stopServer?(): Promise<void>;
}

const CREDENTIALS = { email: USERS.admin.email, password: TEST_PASSWORD };

async function startInMemoryServer(): Promise<RunningServer> {
  return { connection: { baseUrl: 'http://localhost', fetch: createInMemoryServer().fetch } };
}

async function startRealServer(): Promise<RunningServer> {
  const stack = await startTemporaryStack();
  const connection = { baseUrl: stack.apiUrl, fetch };
  const session = await createApiClient(connection).post('/auth/signup', { body: CREDENTIALS });
  const recoveryCode = await wrapSiteKey(nodeCryptoPrimitives, TEST_RECOVERY_CODE, SITE_KEY);
  await createAuthorizedClient(connection, session).post('/sites', {
    body: { ...SITE, studyName: STUDY.name, recoveryCode },
  });
  return { connection, stopServer: stack.stopStack };
}

function buildPatientItem(studyId: string): PushItem {
  const recordId = randomUUID();
  return {
    id: randomUUID(),
    table: 'patients',
    action: 'create',
    recordId,
    version: 0,
    recordedAt: new Date().toISOString(),
    payload: {
      studyId,
      subjectId: recordId,
      initials: 'JD',
      mrnEnc: null,
      mrnIndex: null,
      dobEnc: null,
      transplantDate: '2026-12-08',
      offStudyDate: null,
      offStudyReason: null,
    },
  };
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
    const item = buildPatientItem(studies[0]!.id);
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
        siteId: SITE.id,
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

  test('answers a retried push with its first result and changes nothing', async () => {
    const { api, body, results, cursorBeforePush } = await signInAndPushPatient();

    const retry = await api.post('/sync', { body });

    expect(results).toMatchObject([{ outcome: 'applied' }]);
    expect(retry.results).toEqual(results);
    expect((await api.get('/sync', { query: { since: cursorBeforePush } })).cursor).toBe(
      cursorBeforePush + 1,
    );
  });
});
