import { useMemberName } from '@/sync/useMemberName';

interface StruckRecord {
  struckBy: string | null;
  struckReason: string | null;
}

/** Returns a function that formats `Struck by Study Nurse: wrong patient`. */
export function useStrikeDescription(): (record: StruckRecord) => string {
  const getMemberName = useMemberName();
  return (record) => `Struck by ${getMemberName(record.struckBy)}: ${record.struckReason}`;
}
