import { isActive } from '@graftline/clinical';

import { type LocalRecord } from '@/sync/local-records';
import { FormError } from '@/ui/form/form-error';

/** Throws a FormError for a `record` whose strike was pulled while its form was open. */
export function assertNotStruck(
  record: Pick<LocalRecord, 'status' | 'struckReason'>,
  recordName: string,
): void {
  if (isActive(record)) return;
  throw new FormError(`Not saved: this ${recordName} has been struck (${record.struckReason}).`);
}
