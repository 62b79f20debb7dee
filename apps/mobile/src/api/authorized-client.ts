import { type ApiClient, createApiClient, createTypedClient } from './api-client';
import { ApiError, ConnectionError, hasErrorCode } from './api-errors';
import type { ErrorCode, Session } from './api-types';
import { type ApiConnection, type ApiRequest, sendRequest } from './send-request';
import { parseSessionReply } from './session-schema';

export interface AuthorizedClient extends ApiClient {
  getAccessToken(): string;
  /** Concurrent calls share one request. */
  refreshSession(): Promise<void>;
  /** Takes the same user's new tokens, as after a password change. */
  replaceSession(session: Session): void;
  /** Makes pending and later requests fail as cancelled. */
  close(): void;
}

export interface SessionListeners {
  onRefresh?(session: Session): void;
  /** Called at most once, when the API refuses the session for good. */
  onRefusal?(code: ErrorCode): void;
}

/** A client bound to one user for life, so that a late request is never sent with the next user's token. */
export function createAuthorizedClient(
  connection: ApiConnection,
  initialSession: Session,
  listeners: SessionListeners = {},
): AuthorizedClient {
  let session = initialSession;
  let pendingRefresh: Promise<void> | null = null;
  let isClosed = false;

  function throwIfClosed(): void {
    if (isClosed) throw new ConnectionError('cancelled');
  }

  function reportRefusal(code: ErrorCode): void {
    if (isClosed) return;
    isClosed = true;
    listeners.onRefusal?.(code);
  }

  async function requestRefresh(): Promise<void> {
    throwIfClosed();
    // If replaceSession runs meanwhile, this request's outcome concerns tokens that are no longer in use.
    const previousSession = session;
    try {
      const body = { refreshToken: session.refreshToken };
      const reply = await createApiClient(connection).post('/auth/refresh', { body });
      if (isClosed || session !== previousSession) return;
      session = parseSessionReply(reply);
      listeners.onRefresh?.(session);
    } catch (error) {
      if (session !== previousSession) return;
      if (error instanceof ApiError && error.status === 401) reportRefusal(error.code);
      throw error;
    }
  }

  function refreshSession(): Promise<void> {
    pendingRefresh ??= requestRefresh().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function sendWithToken(request: ApiRequest): Promise<unknown> {
    throwIfClosed();
    try {
      const reply = await sendRequest(connection, { ...request, accessToken: session.accessToken });
      throwIfClosed();
      return reply;
    } catch (error) {
      if (hasErrorCode(error, 'account_deactivated')) reportRefusal('account_deactivated');
      throw error;
    }
  }

  async function sendWithRefresh(request: ApiRequest): Promise<unknown> {
    const previousSession = session;
    try {
      return await sendWithToken(request);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      if (session === previousSession) await refreshSession();
      return sendWithToken(request);
    }
  }

  return {
    ...createTypedClient(sendWithRefresh),
    getAccessToken: () => session.accessToken,
    refreshSession,
    replaceSession(nextSession) {
      session = nextSession;
    },
    close() {
      isClosed = true;
    },
  };
}
