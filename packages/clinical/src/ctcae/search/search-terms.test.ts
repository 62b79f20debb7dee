import { listCtcaeTerms } from '../catalog';
import queriesByTermName from './search-queries.fixture.json';
import { searchCtcaeMatches, searchCtcaeTerms } from './search-terms';

function searchNames(query: string) {
  return searchCtcaeTerms(query).map((term) => term.term);
}

const EXPECTED_FIRST_RESULTS = {
  synonym: [
    ['neutropenia', 'Neutrophil count decreased'],
    ['thrombocytopenia', 'Platelet count decreased'],
    ['pneumonia', 'Lung infection'],
    ['stomatitis', 'Mucositis oral'],
  ],
  abbreviation: [
    ['ANC', 'Neutrophil count decreased'],
    ['ALT', 'Alanine aminotransferase increased'],
    ['VOD', 'Sinusoidal obstruction syndrome'],
    ['c-diff', 'Enterocolitis infectious'],
    ['upper GI bleed', 'Upper gastrointestinal hemorrhage'],
    ['GI pain', 'Gastrointestinal pain'],
  ],
  'word order': [['oral mucositis', 'Mucositis oral']],
  prefix: [
    ['nau', 'Nausea'],
    ['an', 'Anemia'],
    ['feb neut', 'Febrile neutropenia'],
    ['hyperten', 'Hypertension'],
  ],
  'British spelling': [
    ['diarrhoea', 'Diarrhea'],
    ['oesophageal haemorrhage', 'Esophageal hemorrhage'],
    ['methaemoglobinaemia', 'Methemoglobinemia'],
    ['generalised oedema', 'Generalized edema'],
  ],
  typo: [
    ['diarhea', 'Diarrhea'],
    ['vomitting', 'Vomiting'],
    ['fatique', 'Fatigue'],
    ['siezure', 'Seizure'],
    ['trombocytop', 'Platelet count decreased'],
  ],
  spacing: [
    ['  NAUSEA. ', 'Nausea'],
    ['hypo kalemia', 'Hypokalemia'],
    ['backpain', 'Back pain'],
    ['drybmouth', 'Dry mouth'],
  ],
  'accent or apostrophe': [
    ['Guillain-Barré', 'Guillain-Barre syndrome'],
    ['Bell’s palsy', 'Facial nerve disorder'],
  ],
  'word form': [
    ['anemic', 'Anemia'],
    ['headaches', 'Headache'],
    ['acidotic', 'Acidosis'],
  ],
  'lab value': [
    ['low K', 'Hypokalemia'],
    ['potassium raised', 'Hyperkalemia'],
    ['rising bili', 'Blood bilirubin increased'],
  ],
  'lay phrase': [
    ['throwing up', 'Vomiting'],
    ['sore knee', 'Arthralgia'],
    ["can't sleep", 'Insomnia'],
  ],
  'extra words': [
    ['grade 2 CRS', 'Cytokine release syndrome'],
    ['left leg DVT', 'Thromboembolic event'],
  ],
  'no term of its own': [
    ['GVHD', 'Immune system disorders - Other, specify'],
    ['pancytopenia', 'Blood and lymphatic system disorders - Other, specify'],
    ['Bartonella infection', 'Infections and infestations - Other, specify'],
  ],
};

describe.each(Object.entries(EXPECTED_FIRST_RESULTS))('%s', (_, cases) => {
  test.each(cases)('"%s" ranks %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });
});

test('every sample query has its term among the first three results', () => {
  const missedQueries = Object.entries(queriesByTermName).flatMap(([name, queries]) =>
    queries.filter((query) => !searchNames(query).slice(0, 3).includes(name)),
  );

  expect(missedQueries).toEqual([]);
});

test('every term ranks first for its own name', () => {
  const names = listCtcaeTerms().map((term) => term.term);

  expect(names.filter((name) => searchNames(name)[0] !== name)).toEqual([]);
});

test('a correctly spelled word is not also read as a typo', () => {
  expect(searchNames('dysphagia')).toEqual(['Dysphagia']);
});

test.each([
  ['hypokalemia', 'Hyperkalemia'],
  ['hyporkalemia', 'Hyperkalemia'],
  ['hypekalemia', 'Hypokalemia'],
  ['low potassium', 'Hyperkalemia'],
  ['high albumin', 'Hypoalbuminemia'],
  ['low INR', 'INR increased'],
])('"%s" does not suggest its opposite, %s', (query, oppositeName) => {
  expect(searchNames(query)).not.toContain(oppositeName);
});

test('a query that names two events suggests both', () => {
  expect(searchNames('nausea and vomiting').slice(0, 2).sort()).toEqual(['Nausea', 'Vomiting']);
});

test.each(['', '   ', '(*', 'xyzzy'])('"%s" finds nothing', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('a broad query returns 50 distinct terms', () => {
  expect(new Set(searchNames('s')).size).toBe(50);
});

test('only the start of a long pasted text is searched', () => {
  expect(searchNames(`hiccups ${'xyzzy '.repeat(10_000)} nausea`)).toEqual(['Hiccups']);
});

describe('searchCtcaeMatches', () => {
  test('a match through a synonym carries that synonym', () => {
    expect(searchCtcaeMatches('neutropenia')[0]).toMatchObject({
      termSegments: [{ text: 'Neutrophil count decreased', isMatch: false }],
      synonym: { kind: 'equivalent', segments: [{ text: 'neutropenia', isMatch: true }] },
    });
  });

  test('a match in the name highlights the word', () => {
    expect(searchCtcaeMatches('neutropenia')[1]).toMatchObject({
      termSegments: [
        { text: 'Febrile ', isMatch: false },
        { text: 'neutropenia', isMatch: true },
      ],
    });
  });

  test('a match in the name has no synonym', () => {
    expect(searchCtcaeMatches('neutropenia')[1]?.synonym).toBeNull();
  });

  test('a narrower condition is marked as related', () => {
    expect(searchCtcaeMatches('DVT')[0]?.synonym?.kind).toBe('related');
  });
});
