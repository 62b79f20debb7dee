import { type CalendarDate, formatDate, isCalendarDate, MONTH_NAMES } from './calendar-date';
import { acceptValue, type ParseResult, rejectValue } from './parse-result';

const EARLIEST_BIRTH_DATE = '1900-01-01';

interface DateParts {
  year: string;
  month: string;
  day: string;
}

/** Reads a typed date of birth. Blank text is null; a date with two possible readings is rejected. */
export function parseBirthDate(text: string, today: CalendarDate): ParseResult<CalendarDate | null> {
  if (text.trim() === '') return acceptValue(null);

  const readings = listReadings(text);
  if (readings.length === 0) return rejectValue('Enter the day, month and year, such as 09 Jan 1970.');
  if (readings.some(({ year }) => year.length !== 4)) {
    return rejectValue('Enter the year with four digits, such as 09 Jan 1970.');
  }

  const [date, otherDate] = [...new Set(readings.map(joinDateParts))].filter(isCalendarDate);
  if (date === undefined) return rejectValue('That date does not exist. Check the day and the month.');
  if (otherDate !== undefined) {
    return rejectValue(
      `This could be ${formatDate(date)} or ${formatDate(otherDate)}. Type the month as a word.`,
    );
  }
  if (date > today) return rejectValue('A date of birth cannot be in the future.');
  if (date < EARLIEST_BIRTH_DATE) return rejectValue('Enter a year from 1900 on.');
  return acceptValue(date);
}

function listReadings(text: string): DateParts[] {
  const tokens = text
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .match(/\d+|[^\d\s.,/–-]+/g);
  if (tokens === null) return [];

  const [first = '', second = '', third = ''] = tokens;
  const layout = tokens.map(classifyToken).join(' ');
  if (layout === 'number' && first.length === 8) return listCompactReadings(first);
  if (layout === 'number number number') return listNumericReadings(first, second, third);
  if (layout === 'month number number') {
    return [{ year: third, month: String(findMonthNumber(first)), day: second }];
  }
  if (layout === 'number month number') {
    const month = String(findMonthNumber(second));
    return [first.length === 4 ? { year: first, month, day: third } : { year: third, month, day: first }];
  }
  return [];
}

function listNumericReadings(first: string, second: string, third: string): DateParts[] {
  if (first.length === 4) return [{ year: first, month: second, day: third }];
  return [
    { year: third, month: first, day: second },
    { year: third, month: second, day: first },
  ];
}

function listCompactReadings(digits: string): DateParts[] {
  // No month is 19 or 20, so those digits in the fifth and sixth position can only start a year.
  const endsWithYear = /^\d{4}(19|20)/.test(digits);
  return endsWithYear
    ? listNumericReadings(digits.slice(0, 2), digits.slice(2, 4), digits.slice(4))
    : listNumericReadings(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
}

function classifyToken(token: string): 'number' | 'month' | 'other' {
  if (/^\d/.test(token)) return 'number';
  return findMonthNumber(token) === null ? 'other' : 'month';
}

function findMonthNumber(word: string): number | null {
  const monthIndex = MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(word));
  return word.length >= 3 && monthIndex >= 0 ? monthIndex + 1 : null;
}

function joinDateParts({ year, month, day }: DateParts): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
