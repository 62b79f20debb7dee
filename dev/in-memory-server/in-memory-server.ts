import type { Schemas, Session, User } from '@/api/api-types';
import { wrapSiteKey } from '@/crypto/unlock-code';

import { nodeCryptoPrimitives } from '../stand-ins/node-crypto-primitives';
import { TEST_PASSWORD, TEST_RECOVERY_CODE } from '../test-logins';
import { buildErrorResponse } from './error-response';
import { SITE_KEY, USERS } from './fixed-site';
import { SessionRegistry } from './session-registry';
import { createSiteData, type Tables } from './site-data';
import { type ItemValidator, pullPage, pushItems } from './sync-calls';

export interface InMemoryServerOptions {
  /** The number of sequences in a page of a pull. */
  pageSize?: number;
  /** Whether the reply to a push has the page that follows it, as the real server's has if that is small. */
  repliesWithPage?: boolean;
  /** Lets a test reject items, since the server has no clinical or role rules of its own. */
  validateItem?: ItemValidator;
}

export interface InMemoryServer {
  readonly tables: Tables;
  fetch(input: RequestInfo | URL, init?: RequestInit): Promise<Response>;
  startSession(user: User): Session;
  expireSessions(): void;
  /** Returns a function that restores the current data under a new `historyId`. */
  createBackup(): () => void;
}

/** A stand-in for the API, with fixed users, one site and no database. */
export function createInMemoryServer(options: InMemoryServerOptions = {}): InMemoryServer {
  const { pageSize, repliesWithPage, validateItem } = options;
  const sessions = new SessionRegistry();
  let data = createSiteData();

  const isStaleHistory = (historyId: string | null): boolean =>
    historyId !== null && historyId !== data.historyId;

  function handleLogin({ email, password }: Schemas['SignInRequest']): Response {
    const user = Object.values(USERS).find((candidate) => candidate.email === email.toLowerCase());
    if (user === undefined || password !== TEST_PASSWORD)
      return buildErrorResponse(401, 'invalid_credentials');
    return Response.json(sessions.startSession(user));
  }

  function handleRefresh({ refreshToken }: Schemas['RefreshTokenRequest']): Response {
    const session = sessions.findByRefreshToken(refreshToken);
    return session ? Response.json(session) : buildErrorResponse(401, 'invalid_token');
  }

  function handleLogout({ refreshToken }: Schemas['RefreshTokenRequest']): Response {
    sessions.revokeSession(refreshToken);
    return new Response(null, { status: 204 });
  }

  function handlePush(body: Schemas['PushRequest'], user: User): Response {
    if (body.userId !== user.id)
      return buildErrorResponse(403, 'forbidden', 'userId is not the session’s user');
    if (isStaleHistory(body.historyId)) return buildErrorResponse(409, 'history_changed');
    const reply = pushItems(data, body, validateItem);
    const page = repliesWithPage ? pullPage(data, body.since ?? 0, pageSize) : null;
    return Response.json({ ...reply, page });
  }

  function handlePull(query: URLSearchParams): Response {
    if (isStaleHistory(query.get('historyId'))) return buildErrorResponse(409, 'history_changed');
    return Response.json(pullPage(data, Number(query.get('since')), pageSize));
  }

  async function handleRedemption({ lookupId }: { lookupId: string }): Promise<Response> {
    const recoveryCode = await wrapSiteKey(nodeCryptoPrimitives, TEST_RECOVERY_CODE, SITE_KEY);
    if (lookupId !== recoveryCode.lookupId) return buildErrorResponse(400, 'invalid_code');
    return Response.json({ wrappedKey: recoveryCode.wrappedKey });
  }

  async function handleRequest(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    if (route === 'POST /auth/login') return handleLogin(await request.json());
    if (route === 'POST /auth/refresh') return handleRefresh(await request.json());
    if (route === 'POST /auth/logout') return handleLogout(await request.json());

    const session = sessions.findByAuthorization(request.headers.get('Authorization'));
    if (session === undefined) return buildErrorResponse(401, 'invalid_token');
    if (route === 'POST /sync') return handlePush(await request.json(), session.user);
    if (route === 'GET /sync') return handlePull(url.searchParams);
    if (route === 'POST /unlock-codes/redeem') return handleRedemption(await request.json());
    if (route === 'GET /audit')
      return Response.json({ events: [], nextBefore: null } satisfies Schemas['AuditPage']);
    return buildErrorResponse(
      404,
      'not_found',
      `The in-memory server lacks ${route}; npm run dev starts the real one`,
    );
  }

  return {
    get tables() {
      return data.tables;
    },
    fetch: (input, { method, headers, body } = {}) =>
      handleRequest(new Request(input, { method, headers, body })),
    startSession: (user) => sessions.startSession(user),
    expireSessions: () => sessions.revokeAllSessions(),
    createBackup() {
      const backup = createSiteData(data);
      return () => {
        data = createSiteData(backup);
      };
    },
  };
}
