import { formatPercentage } from './report-text';

test.each([
  [0, 0, '0%'],
  [1, 2000, '<1%'],
  [1, 3, '33%'],
  [2, 3, '67%'],
  [1999, 2000, '>99%'],
  [7, 7, '100%'],
])('%i of %i is %s', (count, totalCount, expected) => {
  expect(formatPercentage(count, totalCount)).toBe(expected);
});
