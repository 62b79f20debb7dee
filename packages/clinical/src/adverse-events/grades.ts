import { type CalendarDate, findLatestActive, isActive, type OrderedEntry } from '../values';

export const FATAL_GRADE = 5;

export interface GradedScore extends OrderedEntry {
  grade: number;
  assessedOn: CalendarDate;
}

/** Returns null when `scores` has no active score. */
export function getLatestGrade(scores: readonly GradedScore[]): number | null {
  return findLatestActive(scores, (score) => score.assessedOn)?.grade ?? null;
}

/** Returns null when `scores` has no active score. */
export function getWorstGrade(scores: readonly GradedScore[]): number | null {
  return getHighestGrade(scores.filter(isActive).map((score) => score.grade));
}

export function hasFatalGrade(scores: readonly GradedScore[]): boolean {
  return scores.some((score) => score.grade === FATAL_GRADE && isActive(score));
}

/** Returns the date of the active grade 5 score, or null when `scores` has none. */
export function findDeathDate(scores: readonly GradedScore[]): CalendarDate | null {
  const fatalScores = scores.filter((score) => score.grade === FATAL_GRADE);
  return findLatestActive(fatalScores, (score) => score.assessedOn)?.assessedOn ?? null;
}

/** Ignores null grades, and returns null when `grades` has no other. */
export function getHighestGrade(grades: readonly (number | null)[]): number | null {
  const knownGrades = grades.filter((grade) => grade !== null);
  return knownGrades.length === 0 ? null : Math.max(...knownGrades);
}

export function formatGrade(grade: number | null): string {
  return grade === null ? 'No active grade' : `Grade ${grade}`;
}
