import { type ApiClient, createApiClient } from '@/api/api-client';
import { hasErrorCode } from '@/api/api-errors';
import type { Schemas, Session } from '@/api/api-types';
import { type AuthorizedClient, createAuthorizedClient } from '@/api/authorized-client';
import { parseSessionReply } from '@/api/session-schema';
import { storeSiteKey } from '@/crypto/site-key';
import { Mutex } from '@/sync/storage/mutex';

import type {
  SessionDependencies,
  SessionEnd,
  SessionEndReason,
  SessionState,
  SignedInState,
} from './session-state';
import {
  readSession,
  readUserReference,
  removeSession,
  storeSession,
  storeSessionEnd,
  type UserReference,
} from './session-storage';
import { removeSiteDraft } from './site-draft';
import { downloadSiteKey, uploadSiteKey } from './site-key-transfer';
import { readSiteSecrets, removeSiteSecrets } from './site-secrets';

type EndListener = (reason: SessionEndReason) => Promise<void>;

/** Who is signed in on this phone, with their API client and site key. */
export class SessionStore {
  /** The client for the routes that need no session. */
  readonly publicApi: ApiClient;
  readonly dependencies: SessionDependencies;

  private readonly stateListeners = new Set<() => void>();
  private readonly endListeners = new Set<EndListener>();
  /** Keeps a slow write from undoing a later sign-out or sign-in. */
  private readonly transitionMutex = new Mutex();
  private state: SessionState = { status: 'loading' };

  constructor(dependencies: SessionDependencies) {
    this.dependencies = dependencies;
    this.publicApi = createApiClient(dependencies.connection);
  }

  getState = (): SessionState => this.state;

  requireSignedInState(): SignedInState {
    if (this.state.status !== 'signedIn')
      throw new Error(`session status is ${this.state.status}; expected signedIn`);
    return this.state;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  };

  /** `listener` is awaited when a session ends, before any local data is removed. */
  addEndListener(listener: EndListener): () => void {
    this.endListeners.add(listener);
    return () => this.endListeners.delete(listener);
  }

  /** Resumes the stored session without a request, so that the app opens offline. */
  restoreSession(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const storedValue = await readSession(this.dependencies.secureStorage);
      if (storedValue === null) this.setState({ status: 'signedOut', endedSession: null });
      else if ('reason' in storedValue) await this.finishSessionEnd(storedValue);
      else await this.activateSession(storedValue);
    });
  }

  async signIn(email: string, password: string): Promise<void> {
    try {
      await this.acceptSession(await this.publicApi.post('/auth/login', { body: { email, password } }));
    } catch (error) {
      if (hasErrorCode(error, 'account_deactivated')) {
        const user = await readUserReference(this.dependencies.secureStorage, email);
        if (user !== null) await this.removeUserData(user, 'deactivated');
      }
      throw error;
    }
  }

  /** Starts the session that a route returned, or continues the signed-in user's with its new tokens. */
  async acceptSession(reply: Session): Promise<void> {
    const session = parseSessionReply(reply);
    if (this.state.status === 'signedIn' && this.state.session.user.id === session.user.id) {
      this.state.api.replaceSession(session);
    }
    await this.transitionMutex.runExclusive(() => this.saveSession(session));
  }

  signOut(): Promise<void> {
    const { refreshToken } = this.requireSignedInState().session;
    // Signing out works offline too: the phone forgets the token, and it expires on the server.
    this.publicApi.post('/auth/logout', { body: { refreshToken } }).catch(() => undefined);
    return this.endSession('signedOut');
  }

  confirmRecoveryCode(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const state = this.requireSignedInState();
      await removeSiteDraft(this.dependencies.secureStorage, state.session.user.id);
      this.setState({ ...state, unconfirmedRecoveryCode: null });
    });
  }

  async unlockIdentifiers(code: string): Promise<void> {
    const { secureStorage, cryptoPrimitives } = this.dependencies;
    const { api } = this.requireSignedInState();
    const siteKey = await downloadSiteKey(api, cryptoPrimitives, code);

    await this.transitionMutex.runExclusive(async () => {
      // A deactivation or a new role during the download has already removed the key, and must not be undone.
      const state = this.requireSignedInState();
      const { id: userId, siteId, role } = state.session.user;
      if (state.api !== api || siteId === null || role === 'monitor') {
        throw new Error('the session changed while the site key was downloaded');
      }
      await storeSiteKey(secureStorage, { userId, siteId }, siteKey);
      await this.activateSession(state.session);
    });
  }

  /** Makes `code` unlock other phones. A recovery code replaces the site's previous one. */
  async registerUnlockCode(kind: Schemas['UnlockCodeKind'], code: string): Promise<void> {
    const { api, siteKey } = this.requireSignedInState();
    if (siteKey === null) throw new Error('identifiers are locked on this phone');
    await uploadSiteKey(api, this.dependencies.cryptoPrimitives, { kind, code, siteKey });
  }

  private async saveSession(session: Session): Promise<void> {
    if (this.state.status === 'signedIn' && this.state.session.user.id !== session.user.id) {
      throw new Error('another user is signed in');
    }
    const { secureStorage } = this.dependencies;
    try {
      if (session.user.role === 'monitor') await removeSiteSecrets(secureStorage, session.user);
      await storeSession(secureStorage, session);
    } finally {
      // The server has already changed the account, so a storage failure must not leave the old role in use.
      await this.activateSession(session);
    }
  }

  private async activateSession(session: Session): Promise<void> {
    if (this.state.status === 'signedIn' && this.state.siteKey !== null && session.user.role !== 'monitor') {
      // The secrets are not read again: a refresh can finish after the screen locks, when every read fails.
      this.setState({ ...this.state, session });
      return;
    }
    const api = this.state.status === 'signedIn' ? this.state.api : this.createClient(session);
    const secrets = await readSiteSecrets(this.dependencies, session.user);
    this.setState({ status: 'signedIn', session, api, ...secrets });
  }

  private createClient(session: Session): AuthorizedClient {
    return createAuthorizedClient(this.dependencies.connection, session, {
      onRefresh: (refreshedSession) =>
        this.transitionMutex.runExclusive(() => this.saveSession(refreshedSession)),
      onRefusal: (code) => this.endSession(code === 'account_deactivated' ? 'deactivated' : 'expired'),
    });
  }

  private endSession(reason: SessionEndReason): Promise<void> {
    const { api, session } = this.requireSignedInState();
    const sessionEnd = { reason, user: session.user };
    api.close();
    return this.transitionMutex.runExclusive(async () => {
      // A failed write must not keep the data and the session from being removed.
      await storeSessionEnd(this.dependencies.secureStorage, sessionEnd).catch(() => undefined);
      await this.finishSessionEnd(sessionEnd);
    });
  }

  private async finishSessionEnd({ reason, user }: SessionEnd): Promise<void> {
    try {
      await Promise.all([...this.endListeners].map((listener) => listener(reason)));
      await this.removeUserData(user, reason);
    } finally {
      this.setState({ status: 'signedOut', endedSession: { reason, email: user.email } });
      await removeSession(this.dependencies.secureStorage);
    }
  }

  private async removeUserData(user: UserReference, reason: SessionEndReason): Promise<void> {
    if (reason === 'deactivated') await removeSiteSecrets(this.dependencies.secureStorage, user);
    if (reason !== 'expired') await this.dependencies.removeLocalData(user.id);
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.stateListeners.forEach((listener) => listener());
  }
}
