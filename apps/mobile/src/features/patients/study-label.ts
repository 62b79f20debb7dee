import type { Study } from '@/sync/local-records';

const LABEL_MAX_LENGTH = 24;

/** Returns the study's name, or its protocol number if the name is too long for a row or a chip. */
export function formatStudyLabel({ name, protocolNo }: Study): string {
  if (name.length <= LABEL_MAX_LENGTH) return name;
  return protocolNo || `${name.slice(0, LABEL_MAX_LENGTH).trimEnd()}…`;
}
