import { type GvhdTable, tallyAcuteGvhd, tallyChronicGvhd } from './gvhd-tally';
import { type ReportChart, toReportPatient } from './report-patient';

const ASSESSMENT = { date: '2027-01-05', status: 'active', createdSequence: 1, criteria: 'seattle' } as const;

function buildPatient(records: Partial<ReportChart> = {}) {
  const emptyChart = { toxicities: [], scoreEntries: [], acuteAssessments: [], chronicAssessments: [] };
  return toReportPatient({ ...emptyChart, ...records });
}

function buildAcutePatient(...grades: number[]) {
  return buildPatient({ acuteAssessments: grades.map((overallGrade) => ({ ...ASSESSMENT, overallGrade })) });
}

function getCounts({ rows }: GvhdTable) {
  return Object.fromEntries(rows.map(({ label, patientCount }) => [label, patientCount]));
}

test('acute GVHD counts each patient at the maximum grade, and the unassessed apart from grade 0', () => {
  const patients = [buildAcutePatient(1, 3, 2), buildAcutePatient(0), buildAcutePatient()];

  expect(getCounts(tallyAcuteGvhd(patients, 'seattle'))).toEqual({
    'Grade 0': 1,
    'Grade I': 0,
    'Grade II': 0,
    'Grade III': 1,
    'Grade IV': 0,
    'Not assessed': 1,
  });
});

test('the acute table names the criteria of its assessments after the study has changed its own', () => {
  expect(tallyAcuteGvhd([buildAcutePatient(2)], 'magic').criteriaName).toBe(
    'Seattle (modified Glucksberg) criteria',
  );
});

test('chronic GVHD ignores a struck assessment', () => {
  const patient = buildPatient({
    chronicAssessments: [
      { ...ASSESSMENT, severity: 'none' },
      { ...ASSESSMENT, severity: 'severe', status: 'struck' },
    ],
  });

  expect(getCounts(tallyChronicGvhd([patient]))).toMatchObject({ None: 1, Severe: 0, 'Not assessed': 0 });
});
