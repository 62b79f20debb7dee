import { buildScore } from '../adverse-events/score.fixtures';
import { summarizePatient } from './patient-summary';

type Chart = Parameters<typeof summarizePatient>[0];

const SYNCED = { status: 'active', sequence: 1, createdSequence: 1, syncState: 'synced' } as const;
const ACUTE = { ...SYNCED, date: '2027-01-05', skinStage: 3, liverStage: 0, giStage: 0, overallGrade: 2 };

function buildToxicity(id: string, fields: Partial<Chart['toxicities'][number]> = {}) {
  const report = { serious: false, awareAt: null, reportedAt: null };
  return {
    ...SYNCED,
    ...report,
    id,
    termCode: id,
    resolvedDate: null,
    createdAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}

function buildScoreEntry(toxicityId: string, grade: number, assessedOn = '2027-01-01') {
  return { ...SYNCED, ...buildScore(grade, assessedOn), toxicityId };
}

function summarizeRecords(records: Partial<Chart>) {
  return summarizePatient({
    toxicities: [],
    scoreEntries: [],
    signatures: [],
    acuteAssessments: [],
    chronicAssessments: [],
    ...records,
  });
}

test('an empty chart has no grades rather than zeros', () => {
  expect(summarizeRecords({})).toMatchObject({
    highestOpenGrade: null,
    latestAcute: null,
    chronicSeverity: null,
  });
});

test('a struck toxicity leaves no trace in the summary', () => {
  const toxicities = [buildToxicity('a', { status: 'struck', serious: true })];

  expect(summarizeRecords({ toxicities })).toEqual(summarizeRecords({}));
});

test('a score whose toxicity has not arrived is ignored', () => {
  expect(summarizeRecords({ scoreEntries: [buildScoreEntry('missing', 4)] })).toEqual(summarizeRecords({}));
});

test('a resolved toxicity is not counted as open', () => {
  const summary = summarizeRecords({
    toxicities: [buildToxicity('a', { resolvedDate: '2027-01-02', serious: true })],
    scoreEntries: [buildScoreEntry('a', 4)],
  });

  expect(summary).toMatchObject({ openAeCount: 0, highestOpenGrade: null, hasOpenSae: false, saeCount: 1 });
});

test.each([
  ['active', true],
  ['struck', false],
] as const)('with a grade 5 that is %s, the patient has a fatal AE: %s', (status, expected) => {
  const summary = summarizeRecords({
    toxicities: [buildToxicity('a', { resolvedDate: '2027-01-01' })],
    scoreEntries: [{ ...buildScoreEntry('a', 5), status }],
  });

  expect(summary.hasFatalAe).toBe(expected);
});

test('the highest open grade compares latest grades, not worst grades', () => {
  const summary = summarizeRecords({
    toxicities: [buildToxicity('a'), buildToxicity('b')],
    scoreEntries: [buildScoreEntry('a', 4), buildScoreEntry('a', 1, '2027-01-05'), buildScoreEntry('b', 2)],
  });

  expect(summary.highestOpenGrade).toBe(2);
});

test('the deadlines of unreported serious events are listed earliest first', () => {
  const toxicities = [
    buildToxicity('a', { serious: true, awareAt: '2027-01-05T10:00:00Z' }),
    buildToxicity('b', { serious: true, awareAt: '2027-01-04T10:00:00Z', resolvedDate: '2027-01-05' }),
    buildToxicity('c', { serious: true, reportedAt: '2027-01-01T10:00:00Z' }),
  ];

  expect(summarizeRecords({ toxicities }).saeDeadlines).toEqual([
    '2027-01-05T10:00:00.000Z',
    '2027-01-06T10:00:00.000Z',
  ]);
});

test('unsigned and changed toxicities both wait for a signature', () => {
  const summary = summarizeRecords({
    toxicities: [
      buildToxicity('unsigned'),
      buildToxicity('signed'),
      buildToxicity('changed', { sequence: 3 }),
    ],
    signatures: [
      { toxicityId: 'signed', signedSequence: 1 },
      { toxicityId: 'changed', signedSequence: 1 },
    ],
  });

  expect(summary.unsignedAeCount).toBe(2);
});

test('the acute result comes from the latest active assessment', () => {
  const acuteAssessments = [
    ACUTE,
    { ...ACUTE, date: '2027-01-01', overallGrade: 3 },
    { ...ACUTE, date: '2027-01-08', overallGrade: 4, status: 'struck' as const },
  ];

  expect(summarizeRecords({ acuteAssessments }).latestAcute).toEqual({
    date: '2027-01-05',
    grade: 2,
    isPartial: false,
  });
});

test('an acute result with an unassessed organ stays marked as partial', () => {
  expect(
    summarizeRecords({ acuteAssessments: [{ ...ACUTE, liverStage: null }] }).latestAcute?.isPartial,
  ).toBe(true);
});

test('the chronic severity comes from the latest assessment', () => {
  const chronicAssessments = [
    { ...SYNCED, date: '2027-01-05', severity: 'mild' },
    { ...SYNCED, date: '2027-01-01', severity: 'severe' },
  ] as const;

  expect(summarizeRecords({ chronicAssessments }).chronicSeverity).toBe('mild');
});

test('a recurring term is listed once, by its latest entry', () => {
  const toxicities = [buildToxicity('a'), buildToxicity('b'), buildToxicity('c', { termCode: 'a' })];

  expect(summarizeRecords({ toxicities }).recentTermCodes).toEqual(['a', 'b']);
});

test('the summary of 500 toxicities stays under 500 bytes', () => {
  const toxicities = Array.from({ length: 500 }, (_, index) => buildToxicity(String(10_000_000 + index)));

  expect(JSON.stringify(summarizeRecords({ toxicities })).length).toBeLessThan(500);
});
