import { isActive } from '../values';
import { type ToxicityDates } from './grade-periods';
import { FATAL_GRADE, getLatestGrade, type GradedScore, hasFatalGrade } from './grades';
import { type Outcome } from './vocabulary';

export type Inconsistency =
  | 'scoreBeforeOnset'
  | 'scoreAfterResolution'
  | 'scoreAfterFatalGrade'
  | 'fatalGradeNotSerious'
  | 'fatalGradeWithoutFatalOutcome'
  | 'fatalOutcomeWithoutFatalGrade';

interface CheckedToxicity extends ToxicityDates {
  serious: boolean;
  outcome: Outcome | null;
}

/**
 * Lists the ways in which a toxicity contradicts its active scores. Contradictions arise when one phone adds
 * a score while another edits the toxicity, and when a grade 5 score is struck.
 */
export function findInconsistencies(
  toxicity: CheckedToxicity,
  scores: readonly GradedScore[],
): Inconsistency[] {
  const { onsetDate, resolvedDate, serious, outcome } = toxicity;
  const scoreDates = scores.filter(isActive).map((score) => score.assessedOn);
  const isFatal = hasFatalGrade(scores);

  const inconsistencies: Inconsistency[] = [];
  if (scoreDates.some((date) => date < onsetDate)) inconsistencies.push('scoreBeforeOnset');
  if (resolvedDate !== null && scoreDates.some((date) => date > resolvedDate)) {
    inconsistencies.push('scoreAfterResolution');
  }
  if (isFatal && getLatestGrade(scores) !== FATAL_GRADE) inconsistencies.push('scoreAfterFatalGrade');
  if (isFatal && !serious) inconsistencies.push('fatalGradeNotSerious');
  else if (isFatal && outcome !== 'fatal') inconsistencies.push('fatalGradeWithoutFatalOutcome');
  if (!isFatal && outcome === 'fatal') inconsistencies.push('fatalOutcomeWithoutFatalGrade');
  return inconsistencies;
}
