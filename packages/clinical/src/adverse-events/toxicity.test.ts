import { getDisplayTerm, isOpenToxicity } from './toxicity';

test.each([
  ['active', null, true],
  ['active', '2027-01-05', false],
  ['struck', null, false],
] as const)(
  'a toxicity with status %s and resolved date %s is open: %s',
  (status, resolvedDate, expected) => {
    expect(isOpenToxicity({ status, resolvedDate })).toBe(expected);
  },
);

test('a toxicity is displayed under its catalog name', () => {
  expect(getDisplayTerm({ termCode: '10028813', verbatimTerm: null }, '5.0')).toBe('Nausea');
});

test('an "Other, specify" toxicity is displayed under its verbatim text', () => {
  expect(getDisplayTerm({ termCode: '10021881', verbatimTerm: 'BK viremia' }, '5.0')).toBe('BK viremia');
});

test('a term of an unknown CTCAE version is displayed as its code', () => {
  expect(getDisplayTerm({ termCode: '10028813', verbatimTerm: null }, '6.0')).toBe('CTCAE 6.0 term 10028813');
});
