import type { Member } from './local-records';

export function getMemberName(members: Member[], userId: string | null): string {
  return members.find((member) => member.id === userId)?.displayName ?? 'Unknown user';
}
