import {
  findCtcaeTerm,
  getDefinedGrades,
  listCommonTransplantTerms,
  listCtcaeOrganClasses,
  listCtcaeTerms,
  requiresVerbatimTerm,
} from './catalog';

const NAUSEA_CODE = '10028813';

function getTerm(name: string) {
  return listCtcaeTerms().find((term) => term.term === name)!;
}

test('the catalog has 837 distinct codes', () => {
  expect(new Set(listCtcaeTerms().map((term) => term.code)).size).toBe(837);
});

test('every term has five grade entries', () => {
  expect(listCtcaeTerms().filter((term) => term.gradeDefs.length !== 5)).toEqual([]);
});

test('no two grades of a term have the same text', () => {
  const ambiguousTerms = listCtcaeTerms().filter(
    (term) => new Set(term.gradeDefs.filter(Boolean)).size !== getDefinedGrades(term).length,
  );

  expect(ambiguousTerms).toEqual([]);
});

test('a term is found by version and code', () => {
  expect(findCtcaeTerm('5.0', NAUSEA_CODE)?.term).toBe('Nausea');
});

test('a code is not found under another version', () => {
  expect(findCtcaeTerm('6.0', NAUSEA_CODE)).toBeUndefined();
});

test('an unknown code is not found', () => {
  expect(findCtcaeTerm('5.0', '0')).toBeUndefined();
});

test.each([
  ['Nausea', [1, 2, 3]],
  ['Febrile neutropenia', [3, 4, 5]],
  ['Eosinophilia', [1, 3]],
])('%s defines grades %j', (name, expectedGrades) => {
  expect(getDefinedGrades(getTerm(name))).toEqual(expectedGrades);
});

// These fragments occur both in the summaries and in the wording that `npm run ctcae:import` installs.
test.each([
  ['Anemia', 3, '<8.0 g/dL'],
  ['Platelet count decreased', 4, '<25,000/mm'],
  ['Neutrophil count decreased', 4, '<500/mm'],
  ['Hypokalemia', 4, '<2.5 mmol/L'],
])('%s grade %i states the threshold %s', (name, grade, threshold) => {
  expect(getTerm(name).gradeDefs[grade - 1]).toContain(threshold);
});

test('26 terms require a verbatim term', () => {
  expect(listCtcaeTerms().filter(requiresVerbatimTerm)).toHaveLength(26);
});

test('the organ classes together hold every term once', () => {
  expect(listCtcaeOrganClasses().flatMap((organClass) => organClass.terms)).toHaveLength(837);
});

test('each of the 26 organ classes lists its "Other, specify" term last', () => {
  const lastTerms = listCtcaeOrganClasses().map((organClass) => organClass.terms.at(-1)!);

  expect(lastTerms.map(requiresVerbatimTerm)).toEqual(Array(26).fill(true));
});

test('all 12 common transplant terms are in the catalog', () => {
  expect(listCommonTransplantTerms()).toHaveLength(12);
});
