import { FATAL_GRADE, getHighestGrade } from '../adverse-events';
import { getChronicSeverityLevel } from '../gvhd';
import { type PatientSummary } from './patient-summary';

const MIN_AE_GRADE = 3;
const MIN_ACUTE_GRADE = 2;

export function needsAttention(summary: PatientSummary): boolean {
  return (
    (summary.highestOpenGrade ?? 0) >= MIN_AE_GRADE ||
    summary.hasOpenSae ||
    summary.saeDeadlines.length > 0 ||
    (summary.latestAcute?.grade ?? 0) >= MIN_ACUTE_GRADE ||
    summary.chronicSeverity === 'severe'
  );
}

/**
 * Returns the highest of the open AE grades (1–5), the acute grade (0–4) and the chronic severity (0–3), or
 * null when the patient has none of them. A fatal AE counts too, although it is not open.
 */
export function getPatientSeverity(summary: PatientSummary): number | null {
  const { hasFatalAe, highestOpenGrade, latestAcute, chronicSeverity } = summary;
  if (hasFatalAe) return FATAL_GRADE;
  const chronicLevel = chronicSeverity === null ? null : getChronicSeverityLevel(chronicSeverity);
  return getHighestGrade([highestOpenGrade, latestAcute?.grade ?? null, chronicLevel]);
}

/** A worse patient has a higher rank: by severity and, at equal severity, by an open serious AE. */
export function getAttentionRank(summary: PatientSummary): number {
  return (getPatientSeverity(summary) ?? -1) + (summary.hasOpenSae ? 0.5 : 0);
}
