import { type CalendarDate, formatDateTime, formatTime, toCalendarDate } from '@graftline/clinical';

import type { AuditEntry } from './audit-entry';

export function getRecordedDate({ recordedAt }: AuditEntry): CalendarDate {
  return toCalendarDate(new Date(recordedAt));
}

/**
 * `09:10 UTC−5, synced 09:41 UTC−5`, for a row under the heading of its recorded date. The server's time is
 * omitted if it is the same minute, and has its date if it is another day.
 */
export function formatEntryTimes(entry: AuditEntry): string {
  const { recordedAt, syncedAt, firstAppliedAt } = entry;
  const recordedText = formatTime(recordedAt);
  if (syncedAt === null) return recordedText;

  const formatServerTime = (time: string): string =>
    toCalendarDate(new Date(time)) === getRecordedDate(entry) ? formatTime(time) : formatDateTime(time);
  const syncedText = formatServerTime(firstAppliedAt ?? syncedAt);
  return [
    recordedText,
    syncedText !== recordedText && `synced ${syncedText}`,
    firstAppliedAt !== null && `sent again after a restore ${formatServerTime(syncedAt)}`,
  ]
    .filter(Boolean)
    .join(', ');
}
