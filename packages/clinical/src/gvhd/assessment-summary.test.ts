import { summarizeAcuteGvhd, summarizeChronicGvhd } from './assessment-summary';

const ACTIVE = { status: 'active', createdSequence: 1 } as const;
const STRUCK = { status: 'struck', createdSequence: 1 } as const;

test('the current acute assessment is the one with the latest date', () => {
  const latest = { ...ACTIVE, date: '2027-01-09', overallGrade: 1 };
  const backdated = { ...ACTIVE, createdSequence: 2, date: '2027-01-02', overallGrade: 3 };

  expect(summarizeAcuteGvhd([latest, backdated])?.current).toBe(latest);
});

test('the maximum acute assessment is the first to reach the highest grade', () => {
  const assessments = [
    { ...ACTIVE, date: '2027-01-09', overallGrade: 3 },
    { ...ACTIVE, date: '2027-01-05', overallGrade: 3 },
    { ...ACTIVE, date: '2027-01-02', overallGrade: 1 },
  ];

  expect(summarizeAcuteGvhd(assessments)?.maximum.date).toBe('2027-01-05');
});

test('a struck assessment is neither current nor maximum', () => {
  const active = { ...ACTIVE, date: '2027-01-02', overallGrade: 1 };
  const struck = { ...STRUCK, date: '2027-01-09', overallGrade: 4 };

  expect(summarizeAcuteGvhd([active, struck])).toEqual({ current: active, maximum: active });
});

test('without an active assessment there is no summary', () => {
  expect(summarizeAcuteGvhd([{ ...STRUCK, date: '2027-01-09', overallGrade: 4 }])).toBeNull();
});

test('chronic severities rank clinically, not alphabetically', () => {
  const mild = { ...ACTIVE, date: '2027-01-02', severity: 'mild' } as const;
  const none = { ...ACTIVE, date: '2027-01-09', severity: 'none' } as const;

  expect(summarizeChronicGvhd([mild, none])?.maximum).toBe(mild);
});
