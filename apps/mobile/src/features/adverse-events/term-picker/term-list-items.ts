import { type CtcaeMatch, type CtcaeTerm, formatList, getDefinedGrades, groupBy } from '@graftline/clinical';

export type TermListItem = { type: 'header'; key: string } | { type: 'term'; key: string; match: CtcaeMatch };

/** Groups ranked matches by organ class. The classes are ordered by their best match. */
export function buildTermListItems(matches: CtcaeMatch[]): TermListItem[] {
  const matchesByOrganClass = groupBy(matches, (match) => match.term.socClass);
  return [...matchesByOrganClass].flatMap(([organClass, classMatches]): TermListItem[] => [
    { type: 'header', key: organClass },
    ...classMatches.map((match): TermListItem => ({ type: 'term', key: match.term.code, match })),
  ]);
}

/** Returns a match with nothing highlighted, for a term that is browsed to. */
export function toPlainMatch(term: CtcaeTerm): CtcaeMatch {
  return { term, termSegments: [{ text: term.term, isMatch: false }], synonym: null };
}

/** `Grade 5`, `Grades 1–4` or, when a grade in between is undefined, `Grades 1 and 3`. */
export function formatDefinedGrades(term: CtcaeTerm): string {
  const grades = getDefinedGrades(term);
  const lowestGrade = Math.min(...grades);
  const highestGrade = Math.max(...grades);
  if (grades.length === 1) return `Grade ${lowestGrade}`;
  const isContiguous = highestGrade - lowestGrade + 1 === grades.length;
  return `Grades ${isContiguous ? `${lowestGrade}–${highestGrade}` : formatList(grades.map(String))}`;
}
