import { findInconsistencies } from './inconsistencies';
import { buildScore, buildStruckScore } from './score.fixtures';

const TOXICITY = { onsetDate: '2027-01-03', resolvedDate: '2027-01-06', serious: false, outcome: null };
const FATAL_TOXICITY = { ...TOXICITY, serious: true, outcome: 'fatal' } as const;

test('scores on the onset date and on the resolved date are consistent', () => {
  expect(findInconsistencies(TOXICITY, [buildScore(2, '2027-01-03'), buildScore(1, '2027-01-06')])).toEqual(
    [],
  );
});

test('a score before the onset is reported', () => {
  expect(findInconsistencies(TOXICITY, [buildScore(2, '2027-01-02')])).toEqual(['scoreBeforeOnset']);
});

test('a score after the resolved date is reported', () => {
  expect(findInconsistencies(TOXICITY, [buildScore(2, '2027-01-07')])).toEqual(['scoreAfterResolution']);
});

test('striking a misdated score removes the inconsistency', () => {
  expect(findInconsistencies(TOXICITY, [buildStruckScore(2, '2027-01-02')])).toEqual([]);
});

test('grade 5 on a toxicity that is not serious is reported', () => {
  expect(findInconsistencies({ ...FATAL_TOXICITY, serious: false }, [buildScore(5, '2027-01-06')])).toEqual([
    'fatalGradeNotSerious',
  ]);
});

test('grade 5 with another outcome than fatal is reported', () => {
  expect(
    findInconsistencies({ ...FATAL_TOXICITY, outcome: 'recovered' }, [buildScore(5, '2027-01-06')]),
  ).toEqual(['fatalGradeWithoutFatalOutcome']);
});

test.each([null, '2027-01-04', '2027-01-06'])(
  'grade 5 on 2027-01-05 with the resolved date %s is reported',
  (resolvedDate) => {
    expect(findInconsistencies({ ...FATAL_TOXICITY, resolvedDate }, [buildScore(5, '2027-01-05')])).toEqual([
      'resolvedDateNotDeathDate',
    ]);
  },
);

test('grade 5 on two dates is reported', () => {
  const scores = [buildScore(5, '2027-01-05'), buildScore(5, '2027-01-06')];

  expect(findInconsistencies(FATAL_TOXICITY, scores)).toEqual(['severalDeathDates']);
});

test('a fatal outcome without an active grade 5 is reported', () => {
  expect(findInconsistencies(FATAL_TOXICITY, [buildStruckScore(5, '2027-01-06')])).toEqual([
    'fatalOutcomeWithoutFatalGrade',
  ]);
});

test('a lower score that follows grade 5 is reported', () => {
  const scores = [buildScore(5, '2027-01-06'), buildScore(3, '2027-01-06')];

  expect(findInconsistencies(FATAL_TOXICITY, scores)).toEqual(['scoreAfterFatalGrade']);
});
