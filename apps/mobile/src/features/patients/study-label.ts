import type { Study } from '@/sync/local-records';

/** Staff know a study by its protocol number, which is also shorter than its name. */
export function formatStudyLabel(study: Study): string {
  return study.protocolNo || study.name;
}
