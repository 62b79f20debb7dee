import { combineDateAndTime, formatDateTime, formatTimeZone, parseTimeOfDay } from './time';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['14:30', '14:30'],
  [' 9:05 ', '09:05'],
  ['0905', '09:05'],
  ['905', '09:05'],
  ['130', '01:30'],
  ['14.30', '14:30'],
  ['2:30 PM', '14:30'],
  ['2 p.m.', '14:00'],
  ['12:15am', '00:15'],
  ['12:15pm', '12:15'],
])('"%s" is read as %s', (text, expected) => {
  expect(parseTimeOfDay(text)).toEqual({ isValid: true, value: expected });
});

test.each(['', '14', '9:5', '24:00', '12:60', '14:30 pm', '0:30 am', 'noon'])(
  '"%s" is not a time',
  (text) => {
    expect(parseTimeOfDay(text)).toEqual({
      isValid: false,
      message: 'Enter a time such as 14:30 or 2:30 pm.',
    });
  },
);

test('a date and a time combine in the local time zone', () => {
  const expected = new Date(2027, 0, 9, 14, 30).toISOString();

  expect(combineDateAndTime('2027-01-09', '14:30')).toEqual({ isValid: true, value: expected });
});

test.each([
  [0, 'UTC'],
  [300, 'UTC−5'],
  [-330, 'UTC+5:30'],
  [-840, 'UTC+14'],
])('a zone %i minutes behind UTC is shown as %s', (offset, expected) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);

  expect(formatTimeZone(new Date())).toBe(expected);
});

test('a timestamp is shown in local time with its zone', () => {
  const timestamp = new Date(2027, 0, 9, 23, 5).toISOString();

  expect(formatDateTime(timestamp)).toMatch(/^09 Jan 2027, 23:05 UTC/);
});
