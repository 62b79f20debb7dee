import { findPreviousAssessment } from './find-previous-assessment';

test('a backdated form ignores assessments after its date', () => {
  const earlier = { date: '2027-01-02', status: 'active', createdSequence: 1 } as const;
  const later = { date: '2027-01-09', status: 'active', createdSequence: 2 } as const;

  expect(findPreviousAssessment([earlier, later], '2027-01-05')).toBe(earlier);
});
