import { buildScore } from '../adverse-events/score.fixtures';
import { type EventFilter, EventTally } from './event-tally';
import { type ReportChart, toReportPatient } from './report-patient';

const NAUSEA = '10028813';
const DIARRHEA = '10012727';
const ANEMIA = '10002272';
const OTHER_INFECTION = '10021881';

interface EventSpec extends Partial<ReportChart['toxicities'][number]> {
  termCode: string;
  /** The active scores, one a day. */
  grades: number[];
  struckGrades?: number[];
}

function buildChart(events: EventSpec[]): ReportChart {
  return {
    toxicities: events.map((event, index) => ({
      id: String(index),
      status: 'active',
      verbatimTerm: null,
      attribution: 'unrelated',
      serious: false,
      presentAtBaseline: false,
      ...event,
    })),
    scoreEntries: events.flatMap(({ grades, struckGrades = [] }, index) =>
      [...struckGrades, ...grades].map((grade, day) => ({
        ...buildScore(grade, `2027-01-0${day + 1}`),
        status: day < struckGrades.length ? ('struck' as const) : ('active' as const),
        toxicityId: String(index),
      })),
    ),
    acuteAssessments: [],
    chronicAssessments: [],
  };
}

/** Each row is: label, patients, then the patients with no grade and with grades 1 to 5. */
function tallyRows(patients: EventSpec[][], filters: EventFilter[] = []) {
  const tally = new EventTally('5.0', filters);
  for (const events of patients) tally.addPatient(toReportPatient(buildChart(events)).events);
  const { total, organClasses } = tally.getTable();
  const rows = [total, ...organClasses.flatMap((organClass) => [organClass.total, ...organClass.terms])];
  return rows.map(({ label, patientCount, countsByGrade }) => [label, patientCount, countsByGrade]);
}

const STUDY: EventSpec[][] = [
  [
    { termCode: NAUSEA, grades: [1, 3, 2], attribution: 'unlikely' },
    { termCode: NAUSEA, grades: [1], attribution: 'possible' },
    { termCode: DIARRHEA, grades: [2], attribution: 'probable', serious: true },
  ],
  [
    { termCode: NAUSEA, grades: [2], struckGrades: [3], attribution: 'definite' },
    { termCode: ANEMIA, grades: [2, 4], presentAtBaseline: true, serious: true },
  ],
  [
    { termCode: ANEMIA, grades: [3, 2, 3], presentAtBaseline: true },
    { termCode: DIARRHEA, grades: [], struckGrades: [4], status: 'struck' },
  ],
  [],
];

test('the table counts each patient once a row, at the worst grade', () => {
  expect(tallyRows(STUDY)).toEqual([
    ['Any adverse event', 2, [0, 0, 0, 1, 1, 0]],
    ['Blood and lymphatic system disorders', 1, [0, 0, 0, 0, 1, 0]],
    ['Anemia', 1, [0, 0, 0, 0, 1, 0]],
    ['Gastrointestinal disorders', 2, [0, 0, 1, 1, 0, 0]],
    ['Nausea', 2, [0, 0, 1, 1, 0, 0]],
    ['Diarrhea', 1, [0, 0, 1, 0, 0, 0]],
  ]);
});

test('the grade filter keeps the events that reached grade 3', () => {
  expect(tallyRows(STUDY, ['severe'])).toEqual([
    ['Any adverse event', 2, [0, 0, 0, 1, 1, 0]],
    ['Blood and lymphatic system disorders', 1, [0, 0, 0, 0, 1, 0]],
    ['Anemia', 1, [0, 0, 0, 0, 1, 0]],
    ['Gastrointestinal disorders', 1, [0, 0, 0, 1, 0, 0]],
    ['Nausea', 1, [0, 0, 0, 1, 0, 0]],
  ]);
});

test('the related filter takes the worst grade among the related events only', () => {
  expect(tallyRows(STUDY, ['related'])).toEqual([
    ['Any adverse event', 2, [0, 0, 2, 0, 0, 0]],
    ['Gastrointestinal disorders', 2, [0, 0, 2, 0, 0, 0]],
    ['Nausea', 2, [0, 1, 1, 0, 0, 0]],
    ['Diarrhea', 1, [0, 0, 1, 0, 0, 0]],
  ]);
});

test('two filters must both hold for the same event', () => {
  expect(tallyRows(STUDY, ['severe', 'serious'])).toEqual([
    ['Any adverse event', 1, [0, 0, 0, 0, 1, 0]],
    ['Blood and lymphatic system disorders', 1, [0, 0, 0, 0, 1, 0]],
    ['Anemia', 1, [0, 0, 0, 0, 1, 0]],
  ]);
});

test('a struck first score is not the baseline grade', () => {
  const event = { termCode: ANEMIA, struckGrades: [3], grades: [1, 2], presentAtBaseline: true };

  expect(tallyRows([[event]])).toContainEqual(['Anemia', 1, [0, 0, 1, 0, 0, 0]]);
});

test('an event whose scores are all struck is counted without a grade', () => {
  const event = { termCode: NAUSEA, struckGrades: [2], grades: [] };

  expect(tallyRows([[event]])).toContainEqual(['Nausea', 1, [1, 0, 0, 0, 0, 0]]);
});

test('an "Other, specify" term has one row for each verbatim text, whatever its case', () => {
  const patients = ['BK viruria', 'bk  Viruria', 'HHV-6'].map((verbatimTerm) => [
    { termCode: OTHER_INFECTION, grades: [1], verbatimTerm },
  ]);

  expect(tallyRows(patients).slice(2)).toEqual([
    ['Other: BK viruria', 2, [0, 2, 0, 0, 0, 0]],
    ['Other: HHV-6', 1, [0, 1, 0, 0, 0, 0]],
  ]);
});

test('a term that the catalog lacks is still counted', () => {
  const rows = tallyRows([[{ termCode: '99999999', grades: [2] }]]);

  expect(rows).toContainEqual(['CTCAE 5.0 term 99999999', 1, [0, 0, 1, 0, 0, 0]]);
});
