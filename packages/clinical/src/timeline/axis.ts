import { addCalendarDays, type CalendarDate, countDaysBetween } from '../values';
import { type DatedPeriod } from './day-spans';

/** A number of days, or the whole record. */
export type TimelineRange = 30 | 100 | 'all';

/** Both dates are inclusive. */
export interface DateInterval {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface TimelineAxis extends DateInterval {
  dayCount: number;
  /** How many pages of this range cover the record. */
  pageCount: number;
}

const MIN_DAY_COUNT = 7;

/** Returns the shortest interval that contains `periods` and `followUpEndDate`. */
export function getRecordInterval(
  periods: readonly DatedPeriod[],
  followUpEndDate: CalendarDate,
): DateInterval {
  const interval = { startDate: followUpEndDate, endDate: followUpEndDate };
  for (const { startDate, endDate } of periods) {
    const lastKnownDate = endDate ?? startDate;
    if (startDate < interval.startDate) interval.startDate = startDate;
    if (lastKnownDate > interval.endDate) interval.endDate = lastKnownDate;
  }
  return interval;
}

/** Page 0 ends with the record, and each further page is one range earlier. No page starts before the record. */
export function buildAxis(
  recordInterval: DateInterval,
  range: TimelineRange,
  pageIndex: number,
): TimelineAxis {
  const recordDayCount = countDaysBetween(recordInterval.startDate, recordInterval.endDate) + 1;
  const dayCount = range === 'all' ? Math.max(recordDayCount, MIN_DAY_COUNT) : range;
  const skippedDayCount = Math.max(0, recordDayCount - dayCount * (pageIndex + 1));
  const startDate = addCalendarDays(recordInterval.startDate, skippedDayCount);
  return {
    startDate,
    endDate: addCalendarDays(startDate, dayCount - 1),
    dayCount,
    pageCount: Math.ceil(recordDayCount / dayCount),
  };
}
