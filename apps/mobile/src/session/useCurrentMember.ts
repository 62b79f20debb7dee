import { type CurrentMember, useMemberSession } from './MemberContext';

export function useCurrentMember(): CurrentMember {
  return useMemberSession().member;
}
