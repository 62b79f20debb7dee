import { ApiError, ConnectionError, type ConnectionErrorKind } from './api-errors';
import type { Schemas } from './api-types';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface ApiConnection {
  /** The API's address, without a trailing slash. */
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

export interface ApiRequest {
  method: string;
  /** An OpenAPI path template, such as `/studies/{studyId}`. */
  route: string;
  path?: Record<string, string>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  accessToken?: string;
  /** Covers the reply's body too. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface RawReply {
  status: number;
  text: string;
}

function buildUrl(baseUrl: string, { route, path = {}, query = {} }: ApiRequest): string {
  const pathname = route.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(path[name] ?? ''));
  const search = Object.entries(query)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return search === '' ? `${baseUrl}${pathname}` : `${baseUrl}${pathname}?${search}`;
}

function buildRequestInit({ method, body, accessToken }: ApiRequest): RequestInit {
  const headers: Record<string, string> =
    accessToken === undefined ? {} : { Authorization: `Bearer ${accessToken}` };
  if (body === undefined || body instanceof FormData) return { method, headers, body };
  return { method, headers: { ...headers, 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

async function fetchReply(
  { baseUrl, fetch }: ApiConnection,
  request: ApiRequest,
  signal: AbortSignal,
): Promise<RawReply> {
  try {
    const response = await fetch(buildUrl(baseUrl, request), { ...buildRequestInit(request), signal });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    throw new ConnectionError('unreachable', error);
  }
}

/** Rejects without waiting for the aborted fetch, whose error on Hermes does not name the cause. */
function fetchReplyWithTimeout(connection: ApiConnection, request: ApiRequest): Promise<RawReply> {
  const { signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  if (signal?.aborted) return Promise.reject(new ConnectionError('cancelled'));

  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const abortRequest = (kind: ConnectionErrorKind): void => {
      reject(new ConnectionError(kind));
      controller.abort();
    };
    const cancelRequest = (): void => abortRequest('cancelled');
    const timer = setTimeout(() => abortRequest('timeout'), timeoutMs);
    signal?.addEventListener('abort', cancelRequest);

    fetchReply(connection, request, controller.signal)
      .then(resolve, reject)
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', cancelRequest);
      });
  });
}

function parseBody({ status, text }: RawReply): unknown {
  if (text === '' && (status === 202 || status === 204)) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    throw new ConnectionError('unexpectedReply');
  }
}

function isErrorReply(body: unknown): body is Schemas['ErrorReply'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body && 'field' in body;
}

/**
 * Resolves to the reply's JSON body. A status alone is never trusted, because a Wi-Fi login page or a proxy
 * can answer 200 or 401 in the API's place.
 */
export async function sendRequest(connection: ApiConnection, request: ApiRequest): Promise<unknown> {
  const reply = await fetchReplyWithTimeout(connection, request);
  const body = parseBody(reply);
  if (reply.status >= 200 && reply.status < 300) return body;
  throw isErrorReply(body) ? new ApiError(reply.status, body) : new ConnectionError('unexpectedReply');
}
