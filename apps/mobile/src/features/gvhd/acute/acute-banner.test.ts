import { buildLiveAcuteBanner } from './acute-banner';
import { getAcuteFormDefaults } from './acute-form-schema';

const BLANK_FORM = getAcuteFormDefaults(new Date());

test('an empty form has no grade', () => {
  expect(buildLiveAcuteBanner(BLANK_FORM, 'seattle')).toMatchObject({ result: 'No grade', severity: null });
});

test.each([
  [{ bilirubinMgDl: '160' }, 'Correct the entry for liver.'],
  [{ stoolMlDay: '400', pediatricWeightKg: '0' }, 'Correct the entry for GI.'],
])('the invalid entry %j withholds the grade of a valid organ', (changes, explanation) => {
  const banner = buildLiveAcuteBanner({ ...BLANK_FORM, skinBsaPct: '10', ...changes }, 'seattle');

  expect(banner).toMatchObject({ result: 'No grade', severity: null, explanation });
});

test.each([
  ['seattle', 'Overall · Seattle (modified Glucksberg)', 'Grade III'],
  ['magic', 'Overall · MAGIC', 'Grade IV'],
] as const)('the %s criteria are named beside their grade', (criteria, label, result) => {
  const banner = buildLiveAcuteBanner({ ...BLANK_FORM, hasSeverePainOrIleus: true }, criteria);

  expect(banner).toMatchObject({ label, result });
});
