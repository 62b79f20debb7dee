import { type CalendarDate, type DatedAssessment, findLatestActive } from '@graftline/clinical';

/** Returns the assessment that a new one on `date` would follow, which matters when `date` is backdated. */
export function findPreviousAssessment<Assessment extends DatedAssessment>(
  assessments: readonly Assessment[],
  date: CalendarDate | null,
): Assessment | null {
  const earlierAssessments = assessments.filter((assessment) => date === null || assessment.date <= date);
  return findLatestActive(earlierAssessments, (assessment) => assessment.date);
}
