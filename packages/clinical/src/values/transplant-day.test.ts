import { formatDateWithTransplantDay } from './transplant-day';

test.each([
  ['2026-12-04', '04 Dec 2026 · Day −4'],
  ['2026-12-08', '08 Dec 2026 · Day 0'],
  ['2027-01-09', '09 Jan 2027 · Day +32'],
])('with a transplant on 8 December, %s is shown as %s', (date, expected) => {
  expect(formatDateWithTransplantDay(date, '2026-12-08')).toBe(expected);
});

test('without a transplant date, the date is shown alone', () => {
  expect(formatDateWithTransplantDay('2027-01-09', null)).toBe('09 Jan 2027');
});
