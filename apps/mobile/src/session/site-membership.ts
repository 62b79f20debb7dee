import { hasErrorCode } from '@/api/api-errors';
import type { Session } from '@/api/api-types';
import { createAuthorizedClient } from '@/api/authorized-client';

import type { SessionStore } from './session-store';
import { prepareSiteRequest } from './site-draft';

export async function createSite(store: SessionStore, name: string, studyName: string): Promise<void> {
  const { api, session } = store.requireSignedInState();
  const body = { ...(await prepareSiteRequest(store.dependencies, session.user.id)), name, studyName };
  await acceptMembership(store, api.post('/sites', { body }));
}

export async function joinSite(store: SessionStore, code: string): Promise<void> {
  await acceptMembership(store, store.requireSignedInState().api.post('/team/join', { body: { code } }));
}

/** Signs in only if the invitation is accepted, so that a mistyped address can still be corrected. */
export async function signInWithInvitation(
  store: SessionStore,
  session: Session,
  code: string,
): Promise<void> {
  const api = createAuthorizedClient(store.dependencies.connection, session);
  await store.acceptSession(await api.post('/team/join', { body: { code } }));
}

async function acceptMembership(store: SessionStore, reply: Promise<Session>): Promise<void> {
  try {
    await store.acceptSession(await reply);
  } catch (error) {
    // The account got its site on another phone, or by a request whose reply was lost.
    if (!hasErrorCode(error, 'already_member')) throw error;
    await store.requireSignedInState().api.refreshSession();
  }
}
