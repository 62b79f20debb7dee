import { type ChronicInputs } from './chronic-severity';
import { describeChronicScores, explainChronicSeverity } from './chronic-text';

const BLANK_INPUTS: ChronicInputs = { scores: {}, fev1Pct: null, nonGvhdOrgans: [] };

test.each<[Partial<ChronicInputs>, string]>([
  [{ scores: { skin: 0 } }, 'No GVHD in the scored organs. 1 of 8 organs scored.'],
  [{ scores: { skin: 1, mouth: 0, eyes: 2 } }, 'Set by eyes, score 2. 3 of 8 organs scored.'],
  [
    { scores: { skin: 1, eyes: 1, giTract: 1 } },
    'Set by skin, eyes and GI tract, score 1. 3 of 8 organs scored.',
  ],
  [{ scores: { skin: 3, lungs: 2 } }, 'Set by skin and lungs, scores 3 and 2. 2 of 8 organs scored.'],
  [
    { scores: { skin: 1, liver: 3 }, nonGvhdOrgans: ['liver'] },
    'Set by skin, score 1. Not counted (another cause): liver. 2 of 8 organs scored.',
  ],
  [
    { scores: { skin: 1, mouth: 0, eyes: 0, giTract: 0, liver: 0, jointsFascia: 0 } },
    'Set by skin, score 1. Lungs and genital tract not assessed.',
  ],
])('%j is explained as: %s', (inputs, expected) => {
  expect(explainChronicSeverity({ ...BLANK_INPUTS, ...inputs })).toBe(expected);
});

test.each<[Partial<ChronicInputs>, string]>([
  [{ scores: { lungs: 0 }, fev1Pct: 92 }, 'Every assessed organ scores 0 · FEV1 92%'],
  [{ scores: { skin: 1, mouth: 0, eyes: 2 }, nonGvhdOrgans: ['eyes'] }, 'Skin 1 · Eyes 2 (another cause)'],
])('%j is described as: %s', (inputs, expected) => {
  expect(describeChronicScores({ ...BLANK_INPUTS, ...inputs })).toBe(expected);
});
