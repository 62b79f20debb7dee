import { CHRONIC_ORGANS, getFev1Score, getLungScore, scoreChronicGvhd } from './chronic-severity';

describe.each(CHRONIC_ORGANS.filter((organ) => organ !== 'lungs'))('%s alone', (organ) => {
  test.each([
    [0, 'none'],
    [1, 'mild'],
    [2, 'moderate'],
    [3, 'severe'],
  ])('at score %i is %s', (score, expected) => {
    expect(scoreChronicGvhd({ scores: { [organ]: score } }).severity).toBe(expected);
  });
});

describe('several organs', () => {
  test('two organs at score 1 are mild', () => {
    expect(scoreChronicGvhd({ scores: { skin: 1, mouth: 1, eyes: 0 } })).toEqual({
      severity: 'mild',
      determiningOrgans: ['skin', 'mouth'],
    });
  });

  test('three organs at score 1 are moderate', () => {
    expect(scoreChronicGvhd({ scores: { skin: 1, mouth: 1, eyes: 1 } })).toEqual({
      severity: 'moderate',
      determiningOrgans: ['skin', 'mouth', 'eyes'],
    });
  });

  test('only the organs that reach the severity determine it', () => {
    const { determiningOrgans } = scoreChronicGvhd({ scores: { skin: 3, mouth: 2, lungs: 2 } });

    expect(determiningOrgans).toEqual(['skin', 'lungs']);
  });
});

describe('lungs', () => {
  test.each([
    [0, 'none'],
    [1, 'moderate'],
    [2, 'severe'],
    [3, 'severe'],
  ])('a lung score of %i is %s', (lungs, expected) => {
    expect(scoreChronicGvhd({ scores: { lungs } }).severity).toBe(expected);
  });

  test.each([
    [200, 0],
    [80, 0],
    [79, 1],
    [60, 1],
    [59, 2],
    [40, 2],
    [39, 3],
    [5, 3],
  ])('FEV1 of %i percent is score %i', (fev1Pct, expected) => {
    expect(getFev1Score(fev1Pct)).toBe(expected);
  });

  test.each([null, 0, 1])('FEV1 of 35 percent is severe with a symptom score of %s', (lungs) => {
    expect(scoreChronicGvhd({ scores: { lungs }, fev1Pct: 35 }).severity).toBe('severe');
  });

  test('a symptom score above the FEV1 band stands', () => {
    expect(getLungScore(2, 85)).toBe(2);
  });
});

describe('a non-GVHD cause', () => {
  test('leaves the organ out of the severity', () => {
    expect(scoreChronicGvhd({ scores: { skin: 1, liver: 3 }, nonGvhdOrgans: ['liver'] }).severity).toBe(
      'mild',
    );
  });

  test('leaves the organ out of the count of involved organs', () => {
    const scores = { skin: 1, mouth: 1, eyes: 1 };

    expect(scoreChronicGvhd({ scores, nonGvhdOrgans: ['eyes'] }).severity).toBe('mild');
  });

  test('in the lungs leaves FEV1 out too', () => {
    expect(scoreChronicGvhd({ fev1Pct: 35, nonGvhdOrgans: ['lungs'] }).severity).toBe('none');
  });
});

describe('blank and invalid input', () => {
  test.each([{}, { scores: { skin: null } }])('%j has no severity', (inputs) => {
    expect(scoreChronicGvhd(inputs)).toEqual({ severity: null, determiningOrgans: [] });
  });

  test.each([-1, 4, 1.5, NaN])('a score of %d throws an error that names the organ', (lungs) => {
    expect(() => scoreChronicGvhd({ scores: { lungs }, fev1Pct: 50 })).toThrow('scores.lungs');
  });

  test.each([4, 201, NaN])('FEV1 of %d throws an error that names the input', (fev1Pct) => {
    expect(() => scoreChronicGvhd({ fev1Pct })).toThrow('fev1Pct');
  });
});
