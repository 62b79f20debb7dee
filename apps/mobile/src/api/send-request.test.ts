import { createScriptedApi } from '../../../../dev/stand-ins/scripted-api';
import { sendRequest } from './send-request';

const HEALTH_REQUEST = { method: 'GET', route: '/health' };

const createHungApi = () => createScriptedApi({ 'GET /health': () => new Promise(() => undefined) });
const sendWithReply = (response: Response) =>
  sendRequest(createScriptedApi({ 'GET /health': () => response }), HEALTH_REQUEST);

afterEach(() => jest.useRealTimers());

test('path and query values are encoded, and absent query values are omitted', async () => {
  const api = createScriptedApi({ 'GET /studies/a%2Fb': ({ url }) => Response.json(url) });

  const url = await sendRequest(api, {
    method: 'GET',
    route: '/studies/{studyId}',
    path: { studyId: 'a/b' },
    query: { since: 0, historyId: null, name: 'a&b' },
  });

  expect(url).toBe('https://api.example.org/studies/a%2Fb?since=0&name=a%26b');
});

test('a 204 reply resolves without a body', async () => {
  expect(await sendWithReply(new Response(null, { status: 204 }))).toBeUndefined();
});

test('an error reply rejects with its status, code and field', async () => {
  const response = Response.json({ code: 'email_taken', message: 'taken', field: 'email' }, { status: 409 });

  await expect(sendWithReply(response)).rejects.toMatchObject({
    status: 409,
    code: 'email_taken',
    field: 'email',
  });
});

test.each([
  [200, '<html>Accept the terms to use guest Wi-Fi</html>'],
  [200, ''],
  [401, '<html>Sign in to guest Wi-Fi</html>'],
  [401, '{"message": "Unauthorized"}'],
  [502, 'Bad Gateway'],
])('status %i with body %j is not an API reply', async (status, body) => {
  await expect(sendWithReply(new Response(body, { status }))).rejects.toMatchObject({
    kind: 'unexpectedReply',
  });
});

test('a network failure is reported as unreachable', async () => {
  await expect(sendRequest(createScriptedApi(), HEALTH_REQUEST)).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

test.each([
  [undefined, 10_000],
  [60_000, 60_000],
])('with timeoutMs %s a request times out after %i ms', async (timeoutMs, expectedMs) => {
  jest.useFakeTimers();
  const onError = jest.fn();
  sendRequest(createHungApi(), { ...HEALTH_REQUEST, timeoutMs }).catch(onError);

  await jest.advanceTimersByTimeAsync(expectedMs - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

test('the timeout covers a body that stalls after the headers', async () => {
  const fetch = async () => new Response(new ReadableStream());

  const reply = sendRequest(
    { baseUrl: 'https://api.example.org', fetch },
    { ...HEALTH_REQUEST, timeoutMs: 10 },
  );

  await expect(reply).rejects.toMatchObject({ kind: 'timeout' });
});

test('the caller’s signal cancels a request', async () => {
  const controller = new AbortController();
  const reply = sendRequest(createHungApi(), { ...HEALTH_REQUEST, signal: controller.signal });

  controller.abort();

  await expect(reply).rejects.toMatchObject({ kind: 'cancelled' });
});
