import { formatCount, formatNumber } from './format-number';

test.each([
  [0.5, '0.5'],
  [0.0001, '0.0001'],
  [999, '999'],
  [1200, '1,200'],
  [1234567.1234, '1,234,567.1234'],
])('%d is shown as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [0, '0 patients'],
  [1, '1 patient'],
  [2000, '2,000 patients'],
])('a count of %i is shown as %s', (count, expected) => {
  expect(formatCount(count, 'patient')).toBe(expected);
});

test('a count takes an irregular plural', () => {
  expect(formatCount(2, 'entry', 'entries')).toBe('2 entries');
});
