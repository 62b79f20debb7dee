import type { Session, User } from '@/api/api-types';
import type { ApiConnection } from '@/api/send-request';

export interface RecordedRequest {
  /** The method and path, such as `POST /auth/login`. */
  route: string;
  url: string;
  accessToken: string | undefined;
  body: Record<string, unknown>;
}

export type RouteHandlers = Record<string, (request: RecordedRequest) => Response | Promise<Response>>;

export interface ScriptedApi extends ApiConnection {
  /** A test may replace a handler between requests. */
  handlers: RouteHandlers;
  listRequests(route: string): RecordedRequest[];
}

export function buildSession(accessToken: string, user: Partial<User> = {}): Session {
  return {
    accessToken,
    refreshToken: 'refresh-token',
    user: {
      id: 'user-1',
      email: 'coordinator@example.org',
      displayName: 'Coordinator',
      siteId: 'site-1',
      role: 'coordinator',
      ...user,
    },
  };
}

export function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new TypeError('Network request failed'));
}

function rejectOnAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new Error('Aborted'))));
}

/** An API whose replies a test writes. Routes without a handler go to `fallbackFetch`. */
export function createScriptedApi(
  handlers: RouteHandlers = {},
  fallbackFetch: ApiConnection['fetch'] = rejectAsUnreachable,
): ScriptedApi {
  const requests: RecordedRequest[] = [];
  return {
    baseUrl: 'https://api.example.org',
    handlers,
    listRequests: (route) => requests.filter((request) => request.route === route),
    async fetch(url, init) {
      const request = {
        route: `${init.method} ${new URL(url).pathname}`,
        url,
        accessToken: new Headers(init.headers).get('Authorization')?.replace('Bearer ', ''),
        body: typeof init.body === 'string' ? JSON.parse(init.body) : {},
      };
      requests.push(request);
      const handler = handlers[request.route];
      return handler
        ? Promise.race([handler(request), rejectOnAbort(init.signal)])
        : fallbackFetch(url, init);
    },
  };
}
