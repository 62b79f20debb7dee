import { listGradePeriods } from './grade-periods';
import { buildScore, buildStruckScore } from './score.fixtures';

const OPEN = { onsetDate: '2027-01-01', resolvedDate: null };
const RESOLVED = { onsetDate: '2027-01-01', resolvedDate: '2027-01-08' };

test('each period ends where the next starts, and the last at the resolved date', () => {
  expect(listGradePeriods(RESOLVED, [buildScore(3, '2027-01-04'), buildScore(1, '2027-01-01')])).toEqual([
    { grade: 1, startDate: '2027-01-01', endDate: '2027-01-04' },
    { grade: 3, startDate: '2027-01-04', endDate: '2027-01-08' },
  ]);
});

test('the first period starts at the onset when the first score is later', () => {
  expect(listGradePeriods(OPEN, [buildScore(2, '2027-01-03')])).toEqual([
    { grade: 2, startDate: '2027-01-01', endDate: null },
  ]);
});

test('a repeated grade continues its period', () => {
  expect(listGradePeriods(OPEN, [buildScore(2, '2027-01-01'), buildScore(2, '2027-01-05')])).toHaveLength(1);
});

test('a toxicity whose scores are all struck has one period, without a grade', () => {
  expect(listGradePeriods(OPEN, [buildStruckScore(4, '2027-01-03')])).toEqual([
    { grade: null, startDate: '2027-01-01', endDate: null },
  ]);
});

test('a grade replaced on the same day keeps a one-day period', () => {
  const [firstPeriod] = listGradePeriods(OPEN, [buildScore(4, '2027-01-01'), buildScore(2, '2027-01-01')]);

  expect(firstPeriod).toEqual({ grade: 4, startDate: '2027-01-01', endDate: '2027-01-01' });
});

test('a score after the resolved date does not end before it starts', () => {
  const periods = listGradePeriods(RESOLVED, [buildScore(1, '2027-01-01'), buildScore(3, '2027-01-09')]);

  expect(periods[1]).toEqual({ grade: 3, startDate: '2027-01-09', endDate: '2027-01-09' });
});
