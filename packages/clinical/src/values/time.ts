import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate, formatDate, toCalendarDate } from './calendar-date';
import { padWithZeros } from './format-number';
import { acceptValue, type ParseResult, rejectValue } from './parse-result';

/** A time on the 24-hour clock, as `HH:mm`. */
export type TimeOfDay = string;

const TIME_PATTERN = /^(\d{1,2})(?:[:.,h ]?([0-5]\d))? ?(?:([ap])\.?(?: ?m\.?)?)?$/;
const TIME_MESSAGE = 'Enter a time such as 14:30 or 2:30 pm.';

/** Reads `14:30`, `1430`, `14.30` or `2:30 pm`. Without am or pm, the hour is on the 24-hour clock. */
export function parseTimeOfDay(text: string): ParseResult<TimeOfDay> {
  const match = TIME_PATTERN.exec(text.trim().toLowerCase().replace(/\s+/g, ' '));
  if (match === null) return rejectValue(TIME_MESSAGE);

  const [, hourText, minuteText, meridiem] = match;
  const typedHour = Number(hourText);
  const isValid =
    meridiem === undefined ? typedHour <= 23 && minuteText !== undefined : typedHour >= 1 && typedHour <= 12;
  if (!isValid) return rejectValue(TIME_MESSAGE);

  const hour = meridiem === undefined ? typedHour : (typedHour % 12) + (meridiem === 'p' ? 12 : 0);
  return acceptValue(`${padWithZeros(hour, 2)}:${minuteText ?? '00'}`);
}

/** Returns the ISO 8601 UTC timestamp of `time` on `date` in the phone's time zone. */
export function combineDateAndTime(date: CalendarDate, time: TimeOfDay): ParseResult<string> {
  const instant = parseISO(`${date}T${time}`);
  if (toTimeOfDay(instant) !== time) {
    return rejectValue(`The clocks skipped ${time} on ${formatDate(date)}. Check the time.`);
  }
  return acceptValue(instant.toISOString());
}

/** Returns the clock time of `instant` in the phone's time zone. */
export function toTimeOfDay(instant: Date): TimeOfDay {
  return `${padWithZeros(instant.getHours(), 2)}:${padWithZeros(instant.getMinutes(), 2)}`;
}

/** `UTC`, `UTC−5` or `UTC+5:30`: the phone's offset at `instant`. */
export function formatTimeZone(instant: Date): string {
  const minutesBehindUtc = instant.getTimezoneOffset();
  if (minutesBehindUtc === 0) return 'UTC';

  const sign = minutesBehindUtc > 0 ? '−' : '+';
  const hours = Math.floor(Math.abs(minutesBehindUtc) / 60);
  const minutes = Math.abs(minutesBehindUtc) % 60;
  return minutes === 0 ? `UTC${sign}${hours}` : `UTC${sign}${hours}:${minutes}`;
}

/** `14:05 UTC−5`, from an ISO 8601 timestamp. */
export function formatTime(timestamp: string): string {
  const instant = new Date(timestamp);
  return `${toTimeOfDay(instant)} ${formatTimeZone(instant)}`;
}

/** `09 Jan 2027, 14:05 UTC−5`, from an ISO 8601 timestamp. */
export function formatDateTime(timestamp: string): string {
  return `${formatDate(toCalendarDate(new Date(timestamp)))}, ${formatTime(timestamp)}`;
}
