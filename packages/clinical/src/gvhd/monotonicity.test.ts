import fc from 'fast-check';

import { type AcuteInputs, gradeAcuteGvhd } from './acute-grade';
import {
  CHRONIC_ORGANS,
  type ChronicInputs,
  getChronicSeverityLevel,
  scoreChronicGvhd,
} from './chronic-severity';

const RUN_PARAMETERS = { seed: 20270109, numRuns: 1000 };
const BLANK_RANK = -1;

const divideByHundred = (hundredths: number) => hundredths / 100;
const skinBsaPct = fc.integer({ min: 0, max: 100 });
const bilirubinMgDl = fc.integer({ min: 0, max: 2000 }).map(divideByHundred);
const stoolMlDay = fc.integer({ min: 0, max: 2500 });
const pediatricWeightKg = fc.integer({ min: 100, max: 15_000 }).map(divideByHundred);
const fev1Pct = fc.integer({ min: 5, max: 200 });
const organScore = fc.integer({ min: 0, max: 3 });

/** Half of the values are blank, or most results would already be at the top of the scale. */
function allowBlank(value: fc.Arbitrary<number>) {
  return fc.option(value, { freq: 2 });
}

/** Generates `[better, worse]` where a higher value is worse, and blank is the best. */
function generateRisingPair(value: fc.Arbitrary<number>) {
  return fc.tuple(fc.option(value), value).filter(([better, worse]) => better === null || better < worse);
}

function generateFallingPair(value: fc.Arbitrary<number>) {
  return fc.tuple(value, value).filter(([better, worse]) => better > worse);
}

describe('acute GVHD', () => {
  const acuteInputs = fc.record<AcuteInputs>({
    criteria: fc.constantFrom('seattle', 'magic'),
    skinBsaPct: allowBlank(skinBsaPct),
    hasBullaeOrDesquamation: fc.boolean(),
    bilirubinMgDl: allowBlank(bilirubinMgDl),
    stoolMlDay: allowBlank(stoolMlDay),
    upperGi: fc.boolean(),
    hasSeverePainOrIleus: fc.boolean(),
    pediatricWeightKg: allowBlank(pediatricWeightKg),
  });

  test.each<[keyof AcuteInputs, fc.Arbitrary<readonly unknown[]>]>([
    ['skinBsaPct', generateRisingPair(skinBsaPct)],
    ['bilirubinMgDl', generateRisingPair(bilirubinMgDl)],
    ['stoolMlDay', generateRisingPair(stoolMlDay)],
    ['pediatricWeightKg', generateFallingPair(pediatricWeightKg)],
    ['hasBullaeOrDesquamation', fc.constant([false, true])],
    ['upperGi', fc.constant([false, true])],
    ['hasSeverePainOrIleus', fc.constant([false, true])],
  ])('worsening %s never lowers a stage or the grade', (inputName, pair) => {
    const property = fc.property(acuteInputs, pair, (inputs, [better, worse]) => {
      const before = gradeAcuteGvhd({ ...inputs, [inputName]: better });
      const after = gradeAcuteGvhd({ ...inputs, [inputName]: worse });

      return (['skinStage', 'liverStage', 'giStage', 'overallGrade'] as const).every(
        (resultName) => (after[resultName] ?? BLANK_RANK) >= (before[resultName] ?? BLANK_RANK),
      );
    });

    fc.assert(property, RUN_PARAMETERS);
  });
});

describe('chronic GVHD', () => {
  const chronicInputs = fc.record<ChronicInputs>({
    scores: fc.dictionary(fc.constantFrom(...CHRONIC_ORGANS), allowBlank(organScore)),
    fev1Pct: allowBlank(fev1Pct),
    nonGvhdOrgans: fc.subarray([...CHRONIC_ORGANS], { maxLength: 2 }),
  });

  function getSeverityRank(inputs: ChronicInputs) {
    const { severity } = scoreChronicGvhd(inputs);
    return severity === null ? BLANK_RANK : getChronicSeverityLevel(severity);
  }

  test.each(CHRONIC_ORGANS)('raising the %s score never lowers the severity', (organ) => {
    const property = fc.property(chronicInputs, generateRisingPair(organScore), (inputs, [better, worse]) => {
      const before = getSeverityRank({ ...inputs, scores: { ...inputs.scores, [organ]: better } });
      const after = getSeverityRank({ ...inputs, scores: { ...inputs.scores, [organ]: worse } });

      return after >= before;
    });

    fc.assert(property, RUN_PARAMETERS);
  });

  test('lowering FEV1 never lowers the severity', () => {
    const property = fc.property(chronicInputs, generateFallingPair(fev1Pct), (inputs, [better, worse]) => {
      const before = getSeverityRank({ ...inputs, fev1Pct: better });
      const after = getSeverityRank({ ...inputs, fev1Pct: worse });

      return after >= before;
    });

    fc.assert(property, RUN_PARAMETERS);
  });
});
