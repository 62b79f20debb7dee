import { type AcuteInputs, gradeAcuteGvhd } from './acute-grade';
import { describeAcuteInputs, explainAcuteGrade } from './acute-text';

const NORMAL_INPUTS: AcuteInputs = {
  criteria: 'seattle',
  skinBsaPct: 0,
  hasBullaeOrDesquamation: false,
  bilirubinMgDl: 1,
  stoolMlDay: 0,
  upperGi: false,
  hasSeverePainOrIleus: false,
  pediatricWeightKg: null,
};

test.each<[Partial<AcuteInputs>, string]>([
  [{}, 'Every assessed organ is stage 0.'],
  [{ stoolMlDay: 1200, bilirubinMgDl: null }, 'Set by GI stage 2. Liver not assessed.'],
  [{ skinBsaPct: 60, bilirubinMgDl: 2 }, 'Set by skin stage 3 and liver stage 1.'],
  [{ skinBsaPct: null, stoolMlDay: null }, 'Every assessed organ is stage 0. Skin and GI not assessed.'],
  [{ stoolMlDay: null, upperGi: true }, 'Set by GI stage 1. Stool volume not assessed.'],
  [{ stoolMlDay: 400, pediatricWeightKg: 18.5 }, 'Set by GI stage 2. Stool staged for a child of 18.5 kg.'],
])('%j is explained as: %s', (changes, expected) => {
  const inputs = { ...NORMAL_INPUTS, ...changes };

  expect(explainAcuteGrade({ ...inputs, ...gradeAcuteGvhd(inputs) })).toBe(expected);
});

test('the description includes a zero and omits a blank', () => {
  const inputs = { ...NORMAL_INPUTS, bilirubinMgDl: null, stoolMlDay: 1200, upperGi: true };

  expect(describeAcuteInputs(inputs)).toBe('Rash 0% · Stool 1,200 mL/day · Upper GI symptoms');
});
