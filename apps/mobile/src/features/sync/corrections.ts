import type { ErrorCode } from '@/api/api-types';
import type { OutboxItem } from '@/sync/outbox-item';

const DATE_FIELDS = ['assessedOn', 'date', 'stopDate', 'offStudyDate', 'resolvedDate'] as const;
/** No change to the item's values helps with these. */
const UNCORRECTABLE_CODES: ErrorCode[] = ['forbidden', 'patient_struck', 'record_exists'];

/** The rejected date, if it is one that the record's own form cannot change. */
export function findRejectedDateField({ error, payload }: OutboxItem): (typeof DATE_FIELDS)[number] | null {
  // The event's form has a resolved date unless it is the date of death.
  if (error?.field === 'resolvedDate' && payload.outcome !== 'fatal') return null;
  return DATE_FIELDS.find((field) => field === error?.field && field in payload) ?? null;
}

/** The form whose save corrects the item, because the engine folds an update into a rejected item. */
export function findCorrectionFormHref({
  table,
  action,
  patientId,
  recordId,
  error,
}: OutboxItem): string | null {
  if (error === null || UNCORRECTABLE_CODES.includes(error.code)) return null;
  if (action !== 'create' && action !== 'update') return null;
  if (table === 'patients') return `/forms/patient?patientId=${patientId}`;
  if (table === 'toxicities')
    return `/forms/edit-adverse-event?patientId=${patientId}&toxicityId=${recordId}`;
  return null;
}
