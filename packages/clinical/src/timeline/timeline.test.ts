import { buildScore, buildStruckScore } from '../adverse-events/score.fixtures';
import { buildDoseEntry } from '../drugs/dose-entry.fixtures';
import { type TimelineChart } from './series';
import {
  buildTimeline,
  describeBarDates,
  summarizeTimelineRow,
  type Timeline,
  type TimelineOptions,
} from './timeline';

const EMPTY_CHART: TimelineChart = {
  patient: { transplantDate: null, offStudyDate: null },
  toxicities: [],
  scoreEntries: [],
  acuteAssessments: [],
  chronicAssessments: [],
  drugCourses: [],
};
const ACTIVE = { status: 'active', createdSequence: 1 } as const;
const NAUSEA = {
  ...ACTIVE,
  id: 'nausea',
  termCode: '10028813',
  verbatimTerm: null,
  serious: false,
  onsetDate: '2027-01-01',
  resolvedDate: null,
};
const ACUTE = {
  ...ACTIVE,
  id: 'acute',
  date: '2027-01-01',
  skinStage: 3,
  liverStage: 0,
  giStage: 0,
  overallGrade: 2,
};

function buildTestTimeline(chart: Partial<TimelineChart>, options: Partial<TimelineOptions> = {}) {
  return buildTimeline(
    { ...EMPTY_CHART, ...chart },
    { ctcaeVersion: '5.0', today: '2027-01-16', range: 'all', ...options },
  );
}

function buildNauseaChart(...scores: ReturnType<typeof buildScore>[]) {
  return { toxicities: [NAUSEA], scoreEntries: scores.map((score) => ({ ...score, toxicityId: NAUSEA.id })) };
}

function listRows({ sections }: Timeline) {
  return sections.flatMap(({ rows }) => rows);
}

/** Each bar as `label: start–end`, in days from the start of the axis. */
function listBars(timeline: Timeline) {
  const toDays = (position: number) => Number((position * timeline.dayCount).toFixed(2));
  return listRows(timeline)
    .flatMap(({ bars }) => bars)
    .map(({ period, start, end }) => `${period.label}: ${toDays(start)}–${toDays(end)}`);
}

describe('adverse events', () => {
  test('an open AE has one bar for each grade, through today', () => {
    const chart = buildNauseaChart(buildScore(2, '2027-01-01'), buildScore(1, '2027-01-05'));

    expect(listBars(buildTestTimeline(chart))).toEqual(['2: 0–4', '1: 4–16']);
  });

  test('two grades from one day share that day', () => {
    const chart = buildNauseaChart(buildScore(3, '2027-01-01'), buildScore(1, '2027-01-01'));

    expect(listBars(buildTestTimeline(chart))).toEqual(['3: 0–0.5', '1: 0.5–16']);
  });

  test('an AE that resolved on its onset date is one day long', () => {
    const chart = {
      ...buildNauseaChart(buildScore(2, '2027-01-01')),
      toxicities: [{ ...NAUSEA, resolvedDate: '2027-01-01' }],
    };

    expect(listBars(buildTestTimeline(chart))).toEqual(['2: 0–1']);
  });

  test('an AE whose scores are all struck has a bar with no grade', () => {
    expect(listBars(buildTestTimeline(buildNauseaChart(buildStruckScore(2, '2027-01-01'))))).toEqual([
      '–: 0–16',
    ]);
  });

  test.each([
    ['2027-01-06', 1],
    ['2027-01-05', 2],
  ])('an episode resolved on 2027-01-05 and another from %s take %d rows', (onsetDate, expectedRowCount) => {
    const toxicities = [
      { ...NAUSEA, id: 'recurrence', onsetDate },
      { ...NAUSEA, resolvedDate: '2027-01-05' },
    ];

    expect(listRows(buildTestTimeline({ toxicities }))).toHaveLength(expectedRowCount);
  });

  test('a row is summarized by its worst grade', () => {
    const chart = buildNauseaChart(buildScore(3, '2027-01-01'), buildScore(1, '2027-01-05'));

    expect(listRows(buildTestTimeline(chart)).map(summarizeTimelineRow)).toEqual(['Worst: Grade 3']);
  });
});

describe('GVHD', () => {
  test('a result lasts until the next assessment', () => {
    const acuteAssessments = [ACUTE, { ...ACUTE, date: '2027-01-08', overallGrade: 3 }];

    expect(listBars(buildTestTimeline({ acuteAssessments }))).toEqual(['II: 0–7', 'III: 7–16']);
  });

  test('an acute result is drawn for at most 14 days', () => {
    expect(listBars(buildTestTimeline({ acuteAssessments: [ACUTE] }, { today: '2028-01-01' }))).toEqual([
      'II: 0–14',
    ]);
  });

  test('a chronic result is drawn for at most 90 days', () => {
    const scores = {
      skin: 1,
      mouth: 0,
      eyes: 0,
      giTract: 0,
      liver: 0,
      lungs: 0,
      jointsFascia: 0,
      genitalTract: 0,
    };
    const chronicAssessments = [
      { ...ACTIVE, id: 'chronic', date: '2027-01-01', scores, severity: 'mild' as const },
    ];

    expect(listBars(buildTestTimeline({ chronicAssessments }, { today: '2028-01-01' }))).toEqual([
      'Mild: 0–90',
    ]);
  });

  test('a partial assessment is described as partial', () => {
    const [row] = listRows(buildTestTimeline({ acuteAssessments: [{ ...ACUTE, liverStage: null }] }));

    expect(row?.bars.map(describeBarDates)).toEqual(['Assessed 01 Jan 2027, partial']);
  });
});

describe('doses', () => {
  test('planned doses and planned days are not drawn', () => {
    const drugCourses = [buildDoseEntry(2, '2027-01-01'), buildDoseEntry(1, '2027-01-25')];

    expect(listBars(buildTestTimeline({ drugCourses }, { range: 100 }))).toEqual(['2: 0–16']);
  });

  test('each bar names its unit when the course has several', () => {
    const drugCourses = [
      buildDoseEntry(2, '2027-01-01', { unit: 'mg/kg' }),
      buildDoseEntry(120, '2027-01-05'),
    ];

    expect(listBars(buildTestTimeline({ drugCourses }))).toEqual(['2 mg/kg: 0–4', '120 mg: 4–16']);
  });

  test('a row is summarized by its last dose', () => {
    const drugCourses = [buildDoseEntry(2, '2027-01-01'), buildDoseEntry(1.5, '2027-01-05')];

    expect(listRows(buildTestTimeline({ drugCourses })).map(summarizeTimelineRow)).toEqual(['Last: 1.5 mg']);
  });
});

describe('axis', () => {
  const drugCourses = [buildDoseEntry(2, '2026-11-01'), buildDoseEntry(1, '2026-11-10')];

  test.each([
    [0, '2026-12-18', '2027-01-16'],
    [1, '2026-11-18', '2026-12-17'],
    [2, '2026-11-01', '2026-11-30'],
  ])('page %d of the 30-day range runs from %s to %s', (pageIndex, startDate, endDate) => {
    expect(buildTestTimeline({ drugCourses }, { range: 30, pageIndex })).toMatchObject({
      startDate,
      endDate,
      pageCount: 3,
    });
  });

  test('bars are clipped to the range', () => {
    expect(listBars(buildTestTimeline({ drugCourses }, { range: 30 }))).toEqual(['1: 0–30']);
  });

  test('a range longer than the record continues past today', () => {
    expect(buildTestTimeline({ drugCourses }, { range: 100 }).todayPosition).toBe(0.77);
  });

  test('the axis ends on the off-study date', () => {
    const patient = { transplantDate: null, offStudyDate: '2026-12-01' };

    expect(buildTestTimeline({ patient, drugCourses })).toMatchObject({
      endDate: '2026-12-01',
      todayPosition: null,
    });
  });

  test('a record dated tomorrow in another time zone is on the axis', () => {
    expect(listBars(buildTestTimeline({ acuteAssessments: [{ ...ACUTE, date: '2027-01-17' }] }))).toEqual([
      'II: 1–2',
    ]);
  });
});

test('struck records are not drawn', () => {
  const timeline = buildTestTimeline({
    toxicities: [{ ...NAUSEA, status: 'struck' }],
    acuteAssessments: [{ ...ACUTE, status: 'struck' }],
    drugCourses: [buildDoseEntry(2, '2027-01-01', { status: 'struck' })],
  });

  expect(timeline.sections).toEqual([]);
});
