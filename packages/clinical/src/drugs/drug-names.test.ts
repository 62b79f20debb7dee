import { isSameDrugName, suggestDrugNames } from './drug-names';

test('blank text suggests the most used drugs', () => {
  expect(suggestDrugNames('').slice(0, 2)).toEqual(['Tacrolimus', 'Cyclosporine']);
});

test.each([
  [' TAC', ['Tacrolimus']],
  ['mmf', ['Mycophenolate mofetil']],
  ['ciclo', ['Cyclosporine']],
  ['solu medrol', ['Methylprednisolone']],
  ['pred', ['Prednisone', 'Prednisolone']],
  ['Study drug 17', []],
])('"%s" suggests %j', (text, expectedNames) => {
  expect(suggestDrugNames(text)).toEqual(expectedNames);
});

test('a complete name suggests nothing', () => {
  expect(suggestDrugNames('Tacrolimus')).toEqual([]);
});

test('drug names are compared without case and spacing', () => {
  expect(isSameDrugName('Mycophenolate mofetil', ' mycophenolate  MOFETIL')).toBe(true);
});
