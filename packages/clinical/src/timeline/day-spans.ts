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
  const spans = periods.map((period) => {
    const startDay = countDaysBetween(originDate, period.startDate);
    const lastDay = Math.max(startDay, countDaysBetween(originDate, period.endDate ?? lastDate));
    return { period, startDay, endDay: lastDay + 1 };
  });
  if (spans.length > 1) removeOverlaps(spans);
  return spans;
}

function removeOverlaps(spans: DaySpan<DatedPeriod>[]): void {
  for (const sameDaySpans of groupBy(spans, (span) => span.startDay).values()) {
    sameDaySpans.forEach((span, index) => {
      span.startDay += index / sameDaySpans.length;
    });
  }
  spans.forEach((span, index) => {
    span.endDay = Math.min(span.endDay, spans[index + 1]?.startDay ?? Infinity);
  });
}
