import { type AcuteInputs, gradeAcuteGvhd, isPartialAcuteAssessment } from './acute-grade';

describe('skin', () => {
  test.each([
    [0, 0],
    [1, 1],
    [24, 1],
    [25, 2],
    [50, 2],
    [51, 3],
    [100, 3],
  ])('a rash of %i percent is stage %i', (skinBsaPct, expected) => {
    expect(gradeAcuteGvhd({ skinBsaPct }).skinStage).toBe(expected);
  });

  test.each([null, 0, 100])('bullae or desquamation is stage 4 with a rash area of %s', (skinBsaPct) => {
    expect(gradeAcuteGvhd({ skinBsaPct, hasBullaeOrDesquamation: true }).skinStage).toBe(4);
  });
});

describe('liver', () => {
  test.each([
    [0, 0],
    [1.99, 0],
    [2, 1],
    [3, 1],
    [3.01, 2],
    [6, 2],
    [6.01, 3],
    [15, 3],
    [15.01, 4],
    [50, 4],
  ])('bilirubin of %d mg/dL is stage %i', (bilirubinMgDl, expected) => {
    expect(gradeAcuteGvhd({ bilirubinMgDl }).liverStage).toBe(expected);
  });
});

describe('GI tract', () => {
  test.each([
    ['seattle', 499, 0],
    ['seattle', 500, 1],
    ['seattle', 1000, 1],
    ['seattle', 1001, 2],
    ['seattle', 1500, 2],
    ['seattle', 1501, 3],
    ['magic', 499, 0],
    ['magic', 500, 1],
    ['magic', 999, 1],
    ['magic', 1000, 2],
    ['magic', 1500, 2],
    ['magic', 1501, 3],
  ] as const)('under %s, stool of %i mL/day is stage %i', (criteria, stoolMlDay, expected) => {
    expect(gradeAcuteGvhd({ criteria, stoolMlDay }).giStage).toBe(expected);
  });

  test.each([
    [199, 0],
    [200, 1],
    [399, 1],
    [400, 2],
    [600, 2],
    [601, 3],
  ])('in a child of 20 kg, stool of %i mL/day is stage %i', (stoolMlDay, expected) => {
    expect(gradeAcuteGvhd({ stoolMlDay, pediatricWeightKg: 20 }).giStage).toBe(expected);
  });

  test.each([
    [10, 1],
    [20, 2],
    [30, 2],
  ])('exactly %i mL/kg/day is stage %i at every weight from 1.0 to 150.0 kg', (stoolMlKgDay, expected) => {
    const stages = Array.from({ length: 1491 }, (_, index) => {
      const weightInTenths = index + 10;
      const stoolMlDay = (stoolMlKgDay / 10) * weightInTenths;
      return gradeAcuteGvhd({ stoolMlDay, pediatricWeightKg: weightInTenths / 10 }).giStage;
    });

    expect(new Set(stages)).toEqual(new Set([expected]));
  });

  test.each([
    [null, 1],
    [0, 1],
    [1600, 3],
  ])('upper GI symptoms with a stool volume of %s are stage %i', (stoolMlDay, expected) => {
    expect(gradeAcuteGvhd({ stoolMlDay, upperGi: true }).giStage).toBe(expected);
  });

  test.each([null, 0])('severe pain or ileus is stage 4 with a stool volume of %s', (stoolMlDay) => {
    expect(gradeAcuteGvhd({ stoolMlDay, hasSeverePainOrIleus: true }).giStage).toBe(4);
  });
});

describe('overall grade', () => {
  test.each<[string, number, number, Partial<AcuteInputs>]>([
    ['every organ at stage 0', 0, 0, { skinBsaPct: 0, bilirubinMgDl: 1, stoolMlDay: 0 }],
    ['skin stage 1', 1, 1, { skinBsaPct: 10 }],
    ['skin stage 2', 1, 1, { skinBsaPct: 30 }],
    ['skin stage 3', 2, 2, { skinBsaPct: 60 }],
    ['skin stage 4', 4, 4, { hasBullaeOrDesquamation: true }],
    ['liver stage 1', 2, 2, { bilirubinMgDl: 2.5 }],
    ['liver stage 2', 3, 3, { bilirubinMgDl: 4 }],
    ['liver stage 3', 3, 3, { bilirubinMgDl: 10 }],
    ['liver stage 4', 4, 4, { bilirubinMgDl: 16 }],
    ['GI stage 1', 2, 2, { stoolMlDay: 600 }],
    ['GI stage 2', 3, 3, { stoolMlDay: 1200 }],
    ['GI stage 3', 3, 3, { stoolMlDay: 2000 }],
    ['GI stage 4', 3, 4, { hasSeverePainOrIleus: true }],
  ])('%s is Seattle grade %i and MAGIC grade %i', (_, seattleGrade, magicGrade, inputs) => {
    expect(gradeAcuteGvhd({ ...inputs, criteria: 'seattle' }).overallGrade).toBe(seattleGrade);
    expect(gradeAcuteGvhd({ ...inputs, criteria: 'magic' }).overallGrade).toBe(magicGrade);
  });

  test('the criteria default to Seattle', () => {
    expect(gradeAcuteGvhd({ hasSeverePainOrIleus: true }).overallGrade).toBe(3);
  });

  test('the determining organ is the one with the highest grade, not the highest stage', () => {
    expect(gradeAcuteGvhd({ skinBsaPct: 60, stoolMlDay: 1200 }).determiningOrgans).toEqual(['gi']);
  });

  test('every organ that reaches the grade is a determining organ', () => {
    expect(gradeAcuteGvhd({ skinBsaPct: 60, bilirubinMgDl: 2 }).determiningOrgans).toEqual(['skin', 'liver']);
  });

  test('grade 0 has no determining organ', () => {
    expect(gradeAcuteGvhd({ skinBsaPct: 0 }).determiningOrgans).toEqual([]);
  });
});

describe('blank and invalid input', () => {
  test.each([{}, { pediatricWeightKg: 20 }])('%j has no stage and no grade', (inputs) => {
    expect(gradeAcuteGvhd(inputs)).toEqual({
      skinStage: null,
      liverStage: null,
      giStage: null,
      overallGrade: null,
      determiningOrgans: [],
    });
  });

  test.each([
    [null, true],
    [0, false],
  ])('with bilirubin %s, the assessment is partial: %s', (bilirubinMgDl, expected) => {
    const result = gradeAcuteGvhd({ skinBsaPct: 0, bilirubinMgDl, stoolMlDay: 0 });

    expect(isPartialAcuteAssessment(result)).toBe(expected);
  });

  test.each([
    ['skinBsaPct', -1],
    ['skinBsaPct', 101],
    ['skinBsaPct', NaN],
    ['bilirubinMgDl', -0.01],
    ['bilirubinMgDl', 50.01],
    ['bilirubinMgDl', NaN],
    ['stoolMlDay', -1],
    ['stoolMlDay', 10_001],
    ['stoolMlDay', NaN],
    ['pediatricWeightKg', 0.99],
    ['pediatricWeightKg', 150.01],
    ['pediatricWeightKg', NaN],
  ])('%s of %d throws an error that names the input', (inputName, value) => {
    expect(() => gradeAcuteGvhd({ [inputName]: value })).toThrow(inputName);
  });
});
