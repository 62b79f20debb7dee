import * as Sentry from '@sentry/react-native';

import { redactEvent } from './redact-event';
import { startCrashReports } from './start-crash-reports';

// The SDK starts intervals at import and in `init` that `close` does not stop. Fake ones end with the suite.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.example.org/1';
const MRN = 'MRN7734519';

const fetchMock = jest.fn();

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue(new Response());
  globalThis.fetch = fetchMock;
});

afterEach(async () => {
  await Sentry.close();
  Sentry.getCurrentScope().setClient(undefined);
});

async function sendError(error: unknown) {
  Sentry.captureException(error);
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => request.body).join('\n');
}

test('nothing is sent without a DSN', async () => {
  startCrashReports(null);

  expect(await sendError(new Error('failure'))).toBe('');
});

test('a report names the type of the error', async () => {
  startCrashReports(DSN);

  expect(await sendError(new RangeError('failure'))).toContain('"type":"RangeError"');
});

test.each([
  ['its message', new Error(`No patient has ${MRN}`)],
  ['a message line that looks like a frame', new Error(`Invalid comment:\n    at ${MRN} (${MRN}:1:2)`)],
  ['its cause', new Error('failure', { cause: new Error(MRN) })],
  ['a thrown object', { mrn: MRN }],
  ['a thrown string', MRN],
])('a report omits an MRN in %s', async (_location, error) => {
  startCrashReports(DSN);

  const report = await sendError(error);

  expect(report).toContain('"exception"');
  expect(report).not.toContain(MRN);
});

test('a report omits an MRN in a breadcrumb', async () => {
  startCrashReports(DSN);
  Sentry.addBreadcrumb({ message: MRN });

  const report = await sendError(new Error('failure'));

  expect(report).toContain('"exception"');
  expect(report).not.toContain(MRN);
});

test("a report keeps the positions of the bundle's frames", () => {
  const frame = { filename: 'app:///main.jsbundle', lineno: 1, colno: 4711 };

  const event = redactEvent({
    type: undefined,
    exception: { values: [{ stacktrace: { frames: [frame] } }] },
  });

  expect(event.exception?.values?.[0]?.stacktrace?.frames).toEqual([frame]);
});

test('an unreachable Sentry raises no error', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  startCrashReports(DSN);

  await expect(sendError(new Error('failure'))).resolves.toContain('"exception"');
});
