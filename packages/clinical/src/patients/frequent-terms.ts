import { type CtcaeTerm, findCtcaeTerm, listCommonTransplantTerms } from '../ctcae';
import { type PatientSummary } from './patient-summary';

const FREQUENT_TERM_COUNT = 12;

/**
 * Ranks terms by the number of patients for whom they were recently recorded. Common transplant terms break
 * ties, and fill the list at a site with little history.
 */
export function listFrequentTerms(
  summaries: readonly Pick<PatientSummary, 'recentTermCodes'>[],
  ctcaeVersion: string,
): CtcaeTerm[] {
  const patientCounts = new Map(listCommonTransplantTerms().map(({ code }) => [code, 0]));
  for (const code of summaries.flatMap((summary) => summary.recentTermCodes)) {
    patientCounts.set(code, (patientCounts.get(code) ?? 0) + 1);
  }
  return [...patientCounts]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .flatMap(([code]) => findCtcaeTerm(ctcaeVersion, code) ?? [])
    .slice(0, FREQUENT_TERM_COUNT);
}
