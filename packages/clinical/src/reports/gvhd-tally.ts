import {
  ACUTE_CRITERIA_LABELS,
  ACUTE_GRADE_NUMERALS,
  type AcuteCriteria,
  CHRONIC_SEVERITIES,
  CHRONIC_SEVERITY_LABELS,
  getChronicSeverityLevel,
} from '../gvhd';
import { formatList } from '../values';
import { type ReportPatient } from './report-patient';

export const CHRONIC_CRITERIA_NAME = 'NIH 2014 consensus criteria';

interface GvhdTallyRow {
  label: string;
  /** Null for the patients who were never assessed. */
  severity: number | null;
  patientCount: number;
}

/** Each patient is in exactly one row. */
export interface GvhdTable {
  title: string;
  criteriaName: string;
  rows: GvhdTallyRow[];
}

/** Names the criteria that `assessments` were graded by, which can differ from the study's present ones. */
export function describeAcuteCriteria(
  assessments: readonly { criteria: AcuteCriteria }[],
  studyCriteria: AcuteCriteria,
): string {
  const usedCriteria = assessments.length > 0 ? assessments.map(({ criteria }) => criteria) : [studyCriteria];
  return `${formatList([...new Set(usedCriteria)].map((criteria) => ACUTE_CRITERIA_LABELS[criteria]))} criteria`;
}

export function tallyAcuteGvhd(patients: readonly ReportPatient[], studyCriteria: AcuteCriteria): GvhdTable {
  const assessments = patients.flatMap(({ maximumAcute }) => maximumAcute ?? []);
  return {
    title: 'Acute GVHD, maximum grade',
    criteriaName: describeAcuteCriteria(assessments, studyCriteria),
    rows: countSeverities(
      patients.map(({ maximumAcute }) => maximumAcute?.overallGrade ?? null),
      ACUTE_GRADE_NUMERALS.map((numeral) => `Grade ${numeral}`),
    ),
  };
}

export function tallyChronicGvhd(patients: readonly ReportPatient[]): GvhdTable {
  return {
    title: 'Chronic GVHD, maximum severity',
    criteriaName: CHRONIC_CRITERIA_NAME,
    rows: countSeverities(
      patients.map(({ maximumChronicSeverity: severity }) => severity && getChronicSeverityLevel(severity)),
      CHRONIC_SEVERITIES.map((severity) => CHRONIC_SEVERITY_LABELS[severity]),
    ),
  };
}

/** `labels` is indexed by severity. */
function countSeverities(severities: (number | null)[], labels: string[]): GvhdTallyRow[] {
  const buildRow = (label: string, severity: number | null): GvhdTallyRow => ({
    label,
    severity,
    patientCount: severities.filter((patientSeverity) => patientSeverity === severity).length,
  });
  return [...labels.map(buildRow), buildRow('Not assessed', null)];
}
