import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api/api-client';
import type { Role, Schemas, Session } from '@/api/api-types';
import { createAuthorizedClient, type AuthorizedClient } from '@/api/authorized-client';
import type { Bytes } from '@/crypto/bytes';
import { createIdentifierCipher, type IdentifierCipher } from '@/crypto/identifier-cipher';
import { generateSiteKey } from '@/crypto/site-key';
import { wrapSiteKey } from '@/crypto/unlock-code';
import type { PushItem } from '@/sync/protocol/messages';

import { readMailedCode } from '../stack/mail-catcher';
import type { ServerStack } from '../stack/server-stack';
import { nodeCryptoPrimitives } from '../stand-ins/node-crypto-primitives';
import { TEST_LOGINS, TEST_PASSWORD, TEST_RECOVERY_CODE } from '../test-logins';

const BATCH_ITEM_COUNT = 500;

export interface TestMember {
  id: string;
  email: string;
  displayName: string;
  siteKey: Bytes;
  api: AuthorizedClient;
  /** Signs in again, as on another phone. */
  createSession(): Promise<Session>;
  /** Sends `items` as this member. Rejects unless the server applies all of them without a conflict. */
  pushItems(items: PushItem[]): Promise<void>;
}

interface Account {
  email?: string;
  displayName?: string;
}

export interface TestSite {
  id: string;
  study: Schemas['Study'];
  admin: TestMember;
  cipher: IdentifierCipher;
  /** Invites a new user, who joins with the mailed code. */
  addMember(role: Role, account?: Account): Promise<TestMember>;
}

function signUp(stack: ServerStack, role: Role, account: Account): Promise<Session> {
  return createApiClient({ baseUrl: stack.apiUrl, fetch }).post('/auth/signup', {
    body: {
      email: account.email ?? `${role}-${randomUUID().slice(0, 8)}@example.org`,
      displayName: account.displayName ?? TEST_LOGINS.find((login) => login.role === role)?.displayName,
      password: TEST_PASSWORD,
    },
  });
}

function createTestMember(stack: ServerStack, session: Session, siteKey: Bytes): TestMember {
  const connection = { baseUrl: stack.apiUrl, fetch };
  const { id, email, displayName } = session.user;
  const api = createAuthorizedClient(connection, session);
  return {
    id,
    email,
    displayName,
    siteKey,
    api,
    createSession: () =>
      createApiClient(connection).post('/auth/login', { body: { email, password: TEST_PASSWORD } }),
    async pushItems(items) {
      for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_ITEM_COUNT) {
        const batch = items.slice(startIndex, startIndex + BATCH_ITEM_COUNT);
        const { results } = await api.post('/sync', { body: { userId: id, historyId: null, items: batch } });
        const failure = results.find((result) => result.outcome !== 'applied');
        if (failure) throw new Error(`An item was not applied: ${JSON.stringify(failure)}`);
      }
    },
  };
}

/** Creates a site through the API, as the app would. Its recovery code is `TEST_RECOVERY_CODE`. */
export async function createTestSite(stack: ServerStack, adminAccount: Account = {}): Promise<TestSite> {
  const connection = { baseUrl: stack.apiUrl, fetch };
  const id = randomUUID();
  const siteKey = generateSiteKey(nodeCryptoPrimitives);
  const recoveryCode = await wrapSiteKey(nodeCryptoPrimitives, TEST_RECOVERY_CODE, siteKey);
  const founder = createAuthorizedClient(connection, await signUp(stack, 'admin', adminAccount));
  const adminSession = await founder.post('/sites', {
    body: { id, name: 'Transplant Research Unit', studyName: 'BMT-2701', recoveryCode },
  });
  const admin = createTestMember(stack, adminSession, siteKey);

  const [study] = (await admin.api.get('/sync', { query: { since: 0 } })).studies;
  if (study === undefined) throw new Error(`Site ${id} was created without a study`);

  return {
    id,
    study,
    admin,
    cipher: await createIdentifierCipher(nodeCryptoPrimitives, id, siteKey),
    async addMember(role, account = {}) {
      const session = await signUp(stack, role, account);
      await admin.api.post('/team/invite', { body: { email: session.user.email, role } });
      const code = readMailedCode(await stack.mailCatcher.takeMail(session.user.email));
      const joinedSession = await createAuthorizedClient(connection, session).post('/team/join', {
        body: { code },
      });
      return createTestMember(stack, joinedSession, siteKey);
    },
  };
}
