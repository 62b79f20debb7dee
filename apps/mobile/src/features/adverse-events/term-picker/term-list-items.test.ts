import { findCtcaeTerm } from '@graftline/clinical';

import { buildTermListItems, formatDefinedGrades, toPlainMatch } from './term-list-items';

const NAUSEA = findCtcaeTerm('5.0', '10028813')!;
const DIARRHEA = findCtcaeTerm('5.0', '10012727')!;
const EOSINOPHILIA = findCtcaeTerm('5.0', '10014950')!;
const DEATH_NOS = findCtcaeTerm('5.0', '10011914')!;

test('matches are grouped by organ class, the class of the best match first', () => {
  const items = buildTermListItems([NAUSEA, EOSINOPHILIA, DIARRHEA].map(toPlainMatch));

  expect(items.map((item) => item.key)).toEqual([
    NAUSEA.socClass,
    NAUSEA.code,
    DIARRHEA.code,
    EOSINOPHILIA.socClass,
    EOSINOPHILIA.code,
  ]);
});

test.each([
  ['Grades 1–3', NAUSEA],
  ['Grades 1 and 3', EOSINOPHILIA],
  ['Grade 5', DEATH_NOS],
])('defined grades are listed as "%s"', (expected, term) => {
  expect(formatDefinedGrades(term)).toBe(expected);
});
