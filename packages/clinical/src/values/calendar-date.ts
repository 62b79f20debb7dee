import { millisecondsInDay } from 'date-fns/constants';

import { padWithZeros } from './format-number';

/** A day as `YYYY-MM-DD`, with no time zone. Two of them compare correctly as strings. */
export type CalendarDate = string;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const MONTH_ABBREVIATIONS = MONTH_NAMES.map((name) => name.slice(0, 3));

/** Returns the day on which `instant` falls in the phone's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  if (Number.isNaN(instant.getTime())) throw new RangeError('instant is an invalid Date');
  // Documents call this for every row, and date-fns would parse its format string each time.
  const year = padWithZeros(instant.getFullYear(), 4);
  return `${year}-${padWithZeros(instant.getMonth() + 1, 2)}-${padWithZeros(instant.getDate(), 2)}`;
}

export function isFutureDate(date: CalendarDate, now: Date): boolean {
  return date > toCalendarDate(now);
}

export function isCalendarDate(text: string): boolean {
  // Date.parse may roll 30 February over into March, which the round trip detects.
  return !Number.isNaN(Date.parse(text)) && addCalendarDays(text, 0) === text;
}

// Date.parse reads YYYY-MM-DD as UTC, where every day has the same length. date-fns would work in local time.
export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** `09 Jan`. Slices the string, because lists call it for every row. */
export function formatDayAndMonth(date: CalendarDate): string {
  return `${date.slice(8, 10)} ${MONTH_ABBREVIATIONS[Number(date.slice(5, 7)) - 1]}`;
}

/** `09 Jan 2027` */
export function formatDate(date: CalendarDate): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** `05 Dec – 27 Dec 2026`, `05 Dec 2026` for one day, or `From 05 Dec 2026` when `endDate` is null. */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate | null): string {
  if (endDate === null) return `From ${formatDate(startDate)}`;
  if (endDate === startDate) return formatDate(startDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${isSameYear ? formatDayAndMonth(startDate) : formatDate(startDate)} – ${formatDate(endDate)}`;
}
