import { listCommonTransplantTerms } from '../ctcae';
import { listFrequentTerms } from './frequent-terms';

const EOSINOPHILIA = '10014950';
const DIARRHEA = '10012727';

test('a new site gets the common transplant terms', () => {
  expect(listFrequentTerms([], '5.0')).toEqual(listCommonTransplantTerms());
});

test("the site's terms come first, by number of patients", () => {
  const summaries = [{ recentTermCodes: [DIARRHEA, EOSINOPHILIA] }, { recentTermCodes: [EOSINOPHILIA] }];

  const names = listFrequentTerms(summaries, '5.0').map(({ term }) => term);

  expect(names.slice(0, 3)).toEqual(['Eosinophilia', 'Diarrhea', 'Nausea']);
});
