import { listCtcaeOrganClasses, listCtcaeTerms } from '../catalog';
import frequentTermNames from './frequent-terms.json';
import { searchCtcaeTerms } from './search-terms';
import synonyms from './synonyms.json';
import vocabulary from './vocabulary.json';
import { normalizeSpelling } from './words';

test.each([
  ['synonyms.json', Object.keys(synonyms)],
  ['frequent-terms.json', frequentTermNames],
])('%s names only catalog terms', (_, names) => {
  const termNames = new Set(listCtcaeTerms().map((term) => term.term));

  expect(names.filter((name) => !termNames.has(name))).toEqual([]);
});

test('every organ class has synonyms', () => {
  const uncoveredClasses = listCtcaeOrganClasses().filter(
    ({ terms }) => !terms.some(({ term }) => term in synonyms),
  );

  expect(uncoveredClasses).toEqual([]);
});

test('every equivalent synonym ranks its term first', () => {
  const outrankedSynonyms = Object.entries(synonyms).flatMap(([name, entry]) =>
    'equivalent' in entry
      ? entry.equivalent.filter((synonym) => searchCtcaeTerms(synonym)[0]?.term !== name)
      : [],
  );

  expect(outrankedSynonyms).toEqual([]);
});

test('the vocabulary is in normalized spelling, as the index expects', () => {
  const { narrowerWords, ...wordLists } = vocabulary;
  const text = [...Object.values(wordLists), ...Object.entries(narrowerWords)].flat().join(' ');

  expect(normalizeSpelling(text)).toBe(text);
});
