import { useCurrentMember } from '@/session/useCurrentMember';

export function useCanSign(): boolean {
  return useCurrentMember().role === 'investigator';
}
