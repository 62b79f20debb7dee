import type { IdentifierCipher } from '@/crypto/identifier-cipher';

import { useMemberSession } from './MemberContext';

/** Returns null while identifiers are locked: the site key is absent or unreadable, or the member is a monitor. */
export function useIdentifierCipher(): IdentifierCipher | null {
  return useMemberSession().cipher;
}
