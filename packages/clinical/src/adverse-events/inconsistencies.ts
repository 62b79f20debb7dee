import { isActive } from '../values';
import { type ToxicityDates } from './grade-periods';
import { FATAL_GRADE, findDeathDate, getLatestGrade, type GradedScore } from './grades';
import { type Outcome } from './vocabulary';

export type Inconsistency =
  | 'scoreBeforeOnset'
  | 'scoreAfterResolution'
  | 'scoreAfterFatalGrade'
  | 'severalDeathDates'
  | 'fatalGradeNotSerious'
  | 'fatalGradeWithoutFatalOutcome'
  | 'resolvedDateNotDeathDate'
  | 'fatalOutcomeWithoutFatalGrade';

interface CheckedToxicity extends ToxicityDates {
  serious: boolean;
  outcome: Outcome | null;
}

/**
 * Lists the ways in which a toxicity contradicts its active scores. Contradictions arise when one phone adds
 * a score while another edits the toxicity.
 */
export function findInconsistencies(
  toxicity: CheckedToxicity,
  scores: readonly GradedScore[],
): Inconsistency[] {
  const { onsetDate, resolvedDate, serious, outcome } = toxicity;
  const activeScores = scores.filter(isActive);
  const scoreDates = activeScores.map((score) => score.assessedOn);
  const deathDate = findDeathDate(scores);
  const isFatal = deathDate !== null;

  const inconsistencies: Inconsistency[] = [];
  if (scoreDates.some((date) => date < onsetDate)) inconsistencies.push('scoreBeforeOnset');
  if (!isFatal && resolvedDate !== null && scoreDates.some((date) => date > resolvedDate)) {
    inconsistencies.push('scoreAfterResolution');
  }
  if (isFatal && getLatestGrade(scores) !== FATAL_GRADE) inconsistencies.push('scoreAfterFatalGrade');
  if (activeScores.some(({ grade, assessedOn }) => grade === FATAL_GRADE && assessedOn !== deathDate)) {
    inconsistencies.push('severalDeathDates');
  }
  if (isFatal && !serious) inconsistencies.push('fatalGradeNotSerious');
  else if (isFatal && outcome !== 'fatal') inconsistencies.push('fatalGradeWithoutFatalOutcome');
  else if (isFatal && resolvedDate !== deathDate) inconsistencies.push('resolvedDateNotDeathDate');
  if (!isFatal && outcome === 'fatal') inconsistencies.push('fatalOutcomeWithoutFatalGrade');
  return inconsistencies;
}
