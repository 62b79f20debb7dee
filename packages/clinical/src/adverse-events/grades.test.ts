import { formatGrade, getLatestGrade, getWorstGrade } from './grades';
import { buildScore, buildStruckScore } from './score.fixtures';

test('the latest grade follows the assessment date, not the order of entry', () => {
  expect(getLatestGrade([buildScore(2, '2027-01-05'), buildScore(3, '2027-01-03')])).toBe(2);
});

test('of two scores on one day, the unsent one is the latest', () => {
  const unsentScore = { ...buildScore(1, '2027-01-05'), createdSequence: null };

  expect(getLatestGrade([unsentScore, buildScore(3, '2027-01-05')])).toBe(1);
});

test('a struck score is not the latest grade', () => {
  expect(getLatestGrade([buildScore(2, '2027-01-03'), buildStruckScore(4, '2027-01-05')])).toBe(2);
});

test('the worst grade is the highest active one', () => {
  const scores = [
    buildScore(3, '2027-01-03'),
    buildStruckScore(4, '2027-01-04'),
    buildScore(1, '2027-01-05'),
  ];

  expect(getWorstGrade(scores)).toBe(3);
});

test.each([getLatestGrade, getWorstGrade])('%p of only struck scores reads "No active grade"', (getGrade) => {
  expect(formatGrade(getGrade([buildStruckScore(2, '2027-01-03')]))).toBe('No active grade');
});
