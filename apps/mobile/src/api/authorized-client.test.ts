import { buildErrorResponse } from '../../../../dev/in-memory-server/error-response';
import {
  buildSession,
  createScriptedApi,
  rejectAsUnreachable,
  type RouteHandlers,
} from '../../../../dev/stand-ins/scripted-api';
import { createAuthorizedClient } from './authorized-client';

function createExpiredClient(handlers: RouteHandlers = {}) {
  const api = createScriptedApi({
    'GET /team': ({ accessToken }) =>
      accessToken === 'expired' ? buildErrorResponse(401, 'invalid_token') : Response.json('team'),
    'POST /auth/refresh': () => Response.json(buildSession('refreshed')),
    ...handlers,
  });
  const listeners = { onRefresh: jest.fn(), onRefusal: jest.fn() };
  return { api, ...listeners, client: createAuthorizedClient(api, buildSession('expired'), listeners) };
}

test('a request with an expired token is sent again after a refresh', async () => {
  const { api, client } = createExpiredClient();

  expect(await client.get('/team')).toBe('team');
  expect(api.listRequests('GET /team').map((request) => request.accessToken)).toEqual([
    'expired',
    'refreshed',
  ]);
});

test('concurrent requests share one refresh', async () => {
  const { api, client } = createExpiredClient();

  await Promise.all([client.get('/team'), client.get('/team'), client.get('/team')]);

  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh token is reported once', async () => {
  const { client, onRefusal } = createExpiredClient({
    'POST /auth/refresh': () => buildErrorResponse(401, 'invalid_token'),
  });

  await Promise.allSettled([client.get('/team'), client.get('/team')]);

  expect(onRefusal.mock.calls).toEqual([['invalid_token']]);
});

test.each(['GET /team', 'POST /auth/refresh'])('a deactivation is reported from %s', async (route) => {
  const { client, onRefusal } = createExpiredClient({
    [route]: () => buildErrorResponse(401, 'account_deactivated'),
  });

  await expect(client.get('/team')).rejects.toThrow();

  expect(onRefusal.mock.calls).toEqual([['account_deactivated']]);
});

test.each([
  ['a network failure', rejectAsUnreachable],
  ['a server error', () => buildErrorResponse(500, 'internal_error')],
  ['a Wi-Fi login page with status 401', () => new Response('<html></html>', { status: 401 })],
  ['JSON that is not a session', () => Response.json({ captive: true })],
])('a refresh that meets %s keeps the session', async (_, handleRefresh) => {
  const { client, onRefusal } = createExpiredClient({ 'POST /auth/refresh': handleRefresh });

  await expect(client.get('/team')).rejects.toThrow();

  expect(onRefusal).not.toHaveBeenCalled();
  expect(client.getAccessToken()).toBe('expired');
});

test.each([
  ['reply', () => Response.json(buildSession('refreshed'))],
  ['refusal', () => buildErrorResponse(401, 'invalid_token')],
])('a late refresh %s does not affect a replaced session', async (_, handleRefresh) => {
  const { client, onRefusal } = createExpiredClient({ 'POST /auth/refresh': handleRefresh });

  const refresh = client.refreshSession();
  client.replaceSession(buildSession('replaced'));
  await refresh;

  expect(client.getAccessToken()).toBe('replaced');
  expect(onRefusal).not.toHaveBeenCalled();
});

test('a closed client sends nothing', async () => {
  const { api, client } = createExpiredClient();

  client.close();

  await expect(client.get('/team')).rejects.toMatchObject({ kind: 'cancelled' });
  expect(api.listRequests('GET /team')).toEqual([]);
});

test('a refresh that completes after close is not reported', async () => {
  const { client, onRefresh } = createExpiredClient();

  const refresh = client.refreshSession();
  client.close();
  await refresh;

  expect(onRefresh).not.toHaveBeenCalled();
});
