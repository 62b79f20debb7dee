import { randomUUID } from 'node:crypto';

import type { Session, User } from '@/api/api-types';

/** The sessions that the in-memory server has issued. Tokens are opaque and last until they are revoked. */
export class SessionRegistry {
  private sessions: Session[] = [];

  startSession(user: User): Session {
    const session = { accessToken: randomUUID(), refreshToken: randomUUID(), user };
    this.sessions.push(session);
    return session;
  }

  findByAuthorization(header: string | null): Session | undefined {
    return this.sessions.find((session) => header === `Bearer ${session.accessToken}`);
  }

  findByRefreshToken(refreshToken: string): Session | undefined {
    return this.sessions.find((session) => session.refreshToken === refreshToken);
  }

  revokeSession(refreshToken: string): void {
    this.sessions = this.sessions.filter((session) => session.refreshToken !== refreshToken);
  }

  revokeAllSessions(): void {
    this.sessions = [];
  }
}
