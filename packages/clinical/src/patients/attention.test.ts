import { getAttentionRank, getPatientSeverity, needsAttention } from './attention';
import { type PatientSummary, summarizePatient } from './patient-summary';

const EMPTY_CHART = {
  toxicities: [],
  scoreEntries: [],
  signatures: [],
  acuteAssessments: [],
  chronicAssessments: [],
};

function buildSummary(fields: Partial<PatientSummary>) {
  return { ...summarizePatient(EMPTY_CHART), ...fields };
}

function buildAcuteResult(grade: number) {
  return { date: '2027-01-05', grade, isPartial: false };
}

test.each<[string, Partial<PatientSummary>]>([
  ['an open grade 3 AE', { highestOpenGrade: 3 }],
  ['an open serious AE', { highestOpenGrade: 1, hasOpenSae: true }],
  ['an unreported serious AE that has ended', { saeDeadlines: ['2027-01-06T08:00:00.000Z'] }],
  ['acute grade II', { latestAcute: buildAcuteResult(2) }],
  ['severe chronic GVHD', { chronicSeverity: 'severe' }],
])('a patient with %s needs attention', (_description, fields) => {
  expect(needsAttention(buildSummary(fields))).toBe(true);
});

test('a patient just under every threshold needs no attention', () => {
  const summary = buildSummary({
    highestOpenGrade: 2,
    latestAcute: buildAcuteResult(1),
    chronicSeverity: 'moderate',
  });

  expect(needsAttention(summary)).toBe(false);
});

test.each([
  [{}, null],
  [{ latestAcute: buildAcuteResult(0) }, 0],
  [{ highestOpenGrade: 4, latestAcute: buildAcuteResult(1) }, 4],
  [{ highestOpenGrade: 1, chronicSeverity: 'severe' }, 3],
  [{ hasFatalAe: true, latestAcute: buildAcuteResult(0) }, 5],
] as const)('the severity of %j is %s', (fields, expected) => {
  expect(getPatientSeverity(buildSummary(fields))).toBe(expected);
});

test('patients rank by severity, then by an open serious AE', () => {
  const grade3 = buildSummary({ highestOpenGrade: 3 });
  const seriousGrade3 = buildSummary({ highestOpenGrade: 3, hasOpenSae: true });
  const acuteGrade4 = buildSummary({ latestAcute: buildAcuteResult(4) });

  expect(getAttentionRank(acuteGrade4)).toBeGreaterThan(getAttentionRank(seriousGrade3));
  expect(getAttentionRank(seriousGrade3)).toBeGreaterThan(getAttentionRank(grade3));
});
