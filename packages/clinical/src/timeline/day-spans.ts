import { type CalendarDate, countDaysBetween, groupBy } from '../values';

export interface DatedPeriod {
  startDate: CalendarDate;
  /** Inclusive. Null while ongoing. */
  endDate: CalendarDate | null;
}

/** `startDay` and `endDay` are fractional days since the origin; `endDay` is exclusive. */
export interface DaySpan<Period> {
  period: Period;
  startDay: number;
  endDay: number;
}

/**
 * Converts `periods`, oldest first, to spans that never overlap and are never empty: periods that start on one
 * day share it equally. An ongoing period runs through `lastDate`.
 */
export function listDaySpans<Period extends DatedPeriod>(
  periods: readonly Period[],
  originDate: CalendarDate,
  lastDate: CalendarDate,
): DaySpan<Period>[] {
  const sameDayGroups = groupBy(periods, (period) => period.startDate);
  const starts = [...sameDayGroups].flatMap(([startDate, group]) => {
    const day = countDaysBetween(originDate, startDate);
    return group.map((period, index) => ({ period, startDay: day + index / group.length }));
  });

  return starts.map(({ period, startDay }, index) => {
    const lastDay = Math.max(Math.floor(startDay), countDaysBetween(originDate, period.endDate ?? lastDate));
    return { period, startDay, endDay: Math.min(lastDay + 1, starts[index + 1]?.startDay ?? Infinity) };
  });
}
