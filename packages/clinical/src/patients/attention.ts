import { getHighestGrade } from '../adverse-events';
import { getChronicSeverityLevel } from '../gvhd';
import { type PatientSummary } from './patient-summary';

const MIN_AE_GRADE = 3;
const MIN_ACUTE_GRADE = 2;

export function needsAttention(summary: PatientSummary): boolean {
  return (
    (summary.highestOpenGrade ?? 0) >= MIN_AE_GRADE ||
    summary.hasOpenSae ||
    (summary.latestAcute?.grade ?? 0) >= MIN_ACUTE_GRADE ||
    summary.chronicSeverity === 'severe'
  );
}

/**
 * Returns the highest of the open AE grades (1–5), the acute grade (0–4) and the chronic severity (0–3), or
 * null when the patient has none of them.
 */
export function getPatientSeverity(summary: PatientSummary): number | null {
  const { highestOpenGrade, latestAcute, chronicSeverity } = summary;
  const chronicLevel = chronicSeverity === null ? null : getChronicSeverityLevel(chronicSeverity);
  return getHighestGrade([highestOpenGrade, latestAcute?.grade ?? null, chronicLevel]);
}

/** Orders by descending severity. At equal severity, a patient with an open serious AE comes first. */
export function compareWorstFirst(left: PatientSummary, right: PatientSummary): number {
  return (
    (getPatientSeverity(right) ?? -1) - (getPatientSeverity(left) ?? -1) ||
    Number(right.hasOpenSae) - Number(left.hasOpenSae)
  );
}
