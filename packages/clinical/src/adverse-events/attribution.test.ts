import { canChangeAttribution, canConfirmAttribution } from './attribution';

const TOXICITY = { attributionSetBy: 'setter' };

test.each([
  ['coordinator', true],
  ['admin', true],
  ['investigator', true],
  ['monitor', false],
] as const)('the setter, now a %s, may change the attribution: %s', (role, expected) => {
  expect(canChangeAttribution({ id: 'setter', role }, TOXICITY)).toBe(expected);
});

describe.each([
  ['coordinator', false],
  ['admin', false],
  ['investigator', true],
  ['monitor', false],
] as const)('a %s who did not set the attribution', (role, expected) => {
  test(`may change it: ${expected}`, () => {
    expect(canChangeAttribution({ id: 'other', role }, TOXICITY)).toBe(expected);
  });

  test(`may confirm it: ${expected}`, () => {
    expect(canConfirmAttribution({ id: 'other', role }, TOXICITY)).toBe(expected);
  });
});

test('an investigator has nothing to confirm in their own attribution', () => {
  expect(canConfirmAttribution({ id: 'setter', role: 'investigator' }, TOXICITY)).toBe(false);
});
