import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { isActive, type OrderedEntry } from '../values';

const REPORTING_PERIOD_MS = 24 * millisecondsInHour;

/** Times are ISO 8601 timestamps. */
export interface ReportableToxicity extends Pick<OrderedEntry, 'status'> {
  serious: boolean;
  awareAt: string | null;
  reportedAt: string | null;
  createdAt: string;
}

/**
 * Returns the ISO 8601 time by which a serious event must be reported, or null when no report is due. Without
 * `awareAt` the period runs from `createdAt`, since the site was aware of the event when it recorded it.
 */
export function getSaeDeadline(toxicity: ReportableToxicity): string | null {
  if (!isActive(toxicity) || !toxicity.serious || toxicity.reportedAt !== null) return null;
  return new Date(Date.parse(toxicity.awareAt ?? toxicity.createdAt) + REPORTING_PERIOD_MS).toISOString();
}

/** `due in 6 h`, `due in 40 min`, `due now` or `overdue by 3 d`. Rounds down, to never overstate the time left. */
export function formatSaeCountdown(deadline: string, now: Date): string {
  const remainingMs = Date.parse(deadline) - now.getTime();
  const minuteCount = Math.floor(Math.abs(remainingMs) / millisecondsInMinute);
  if (minuteCount === 0) return 'due now';
  return `${remainingMs > 0 ? 'due in' : 'overdue by'} ${formatDuration(minuteCount)}`;
}

function formatDuration(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) return `${minuteCount} min`;
  return hourCount < 48 ? `${hourCount} h` : `${Math.floor(hourCount / 24)} d`;
}
