import { createContext, useContext } from 'react';

import type { Role, User } from '@/api/api-types';
import type { AuthorizedClient } from '@/api/authorized-client';
import type { IdentifierCipher } from '@/crypto/identifier-cipher';

export interface CurrentMember extends User {
  siteId: string;
  role: Role;
  canWrite: boolean;
  isAdmin: boolean;
}

export interface MemberSession {
  member: CurrentMember;
  api: AuthorizedClient;
  cipher: IdentifierCipher | null;
}

export const MemberContext = createContext<MemberSession | null>(null);

export function useMemberSession(): MemberSession {
  const memberSession = useContext(MemberContext);
  if (memberSession === null) throw new Error('useMemberSession was called outside MemberContext');
  return memberSession;
}
