import {
  addCalendarDays,
  countDaysBetween,
  formatDate,
  isCalendarDate,
  isFutureDate,
  toCalendarDate,
} from './calendar-date';

test.each([
  ['first', new Date(2027, 0, 9, 0, 0)],
  ['last', new Date(2027, 0, 9, 23, 59)],
])('the %s minute of a local day belongs to that day', (_, instant) => {
  expect(toCalendarDate(instant)).toBe('2027-01-09');
});

test.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
])('late on 9 January, %s is in the future: %s', (date, expected) => {
  expect(isFutureDate(date, new Date(2027, 0, 9, 23, 59))).toBe(expected);
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-13', 2, '2027-03-15'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2026-12-08', '2027-01-09', 32],
  ['2027-01-09', '2027-01-05', -4],
  ['2027-03-01', '2027-11-30', 274],
])('from %s to %s is %i days', (startDate, endDate, expected) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expected);
});

test.each([
  ['2027-01-09', '09 Jan 2027'],
  ['2026-12-31', '31 Dec 2026'],
])('%s is shown as %s', (date, expected) => {
  expect(formatDate(date)).toBe(expected);
});

test('29 February of a leap year is a calendar date', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-9', '2027-01-09T00:00:00Z', ''])(
  '"%s" is not a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
