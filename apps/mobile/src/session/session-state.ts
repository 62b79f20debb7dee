import type { Session, User } from '@/api/api-types';
import type { AuthorizedClient } from '@/api/authorized-client';
import type { ApiConnection } from '@/api/send-request';
import type { Bytes } from '@/crypto/bytes';
import type { CryptoPrimitives } from '@/crypto/crypto-primitives';
import type { IdentifierCipher } from '@/crypto/identifier-cipher';
import type { SecureStorage } from '@/device/device-services';

export interface SessionDependencies {
  connection: ApiConnection;
  secureStorage: SecureStorage;
  cryptoPrimitives: CryptoPrimitives;
  createId(): string;
  /** Removes the user's local copy, query cache and documents, and keeps the outbox. */
  removeLocalData(userId: string): Promise<void>;
}

export const SESSION_END_REASONS = ['signedOut', 'expired', 'deactivated'] as const;
export type SessionEndReason = (typeof SESSION_END_REASONS)[number];

export interface SessionEnd {
  reason: SessionEndReason;
  user: Pick<User, 'id' | 'siteId' | 'email'>;
}

export interface SiteSecrets {
  /** Null, like `cipher`, while identifiers are locked. */
  siteKey: Bytes | null;
  cipher: IdentifierCipher | null;
  /** A new site's recovery code, until its creator confirms having stored it. */
  unconfirmedRecoveryCode: string | null;
}

export interface SignedInState extends SiteSecrets {
  status: 'signedIn';
  session: Session;
  api: AuthorizedClient;
}

export interface SignedOutState {
  status: 'signedOut';
  /** The session that ended since launch, if any. */
  endedSession: { reason: SessionEndReason; email: string } | null;
}

export type SessionState = { status: 'loading' } | SignedOutState | SignedInState;
