import { type ChronicOrgan } from './chronic-severity';

const NO_FINDINGS = 'No signs or symptoms';

/** Each list is indexed by the score. */
const CRITERIA_BY_ORGAN: Record<ChronicOrgan, string[]> = {
  skin: [
    NO_FINDINGS,
    '1–18% of body surface, no sclerosis',
    '19–50% of body surface, or superficial sclerosis (skin can be pinched)',
    'Over 50% of body surface, or deep sclerosis, limited movement or ulceration',
  ],
  mouth: [
    NO_FINDINGS,
    'Mild symptoms; oral intake about normal',
    'Oral intake partly limited',
    'Oral intake greatly limited',
  ],
  eyes: [
    NO_FINDINGS,
    'Mild dryness; drops up to 3 times a day',
    'Drops over 3 times a day, or plugs; daily activities partly affected',
    'Daily activities greatly affected, unable to work, or vision lost',
  ],
  giTract: [
    NO_FINDINGS,
    'Symptoms, with under 5% weight loss in 3 months',
    '5–15% weight loss in 3 months, or moderate diarrhea',
    'Over 15% weight loss in 3 months, nutrition mostly by supplement, esophageal dilation, or disabling diarrhea',
  ],
  liver: [
    'Normal bilirubin; ALT and alkaline phosphatase under 3 × ULN',
    'Normal bilirubin, with ALT 3–5 × ULN or alkaline phosphatase 3 × ULN or more',
    'Raised bilirubin up to 3 mg/dL, or ALT over 5 × ULN',
    'Bilirubin over 3 mg/dL',
  ],
  lungs: [
    'No symptoms; FEV1 80% or more',
    'Breathless after one flight of stairs, or FEV1 60–79%',
    'Breathless on level ground, or FEV1 40–59%',
    'Breathless at rest, on oxygen, or FEV1 39% or less',
  ],
  jointsFascia: [
    NO_FINDINGS,
    'Mild tightness; daily activities unaffected',
    'Tightness, contracture or fasciitis that somewhat limits activities',
    'Contracture, with major loss of range of motion and function',
  ],
  genitalTract: [NO_FINDINGS, 'Mild signs', 'Moderate signs', 'Severe signs'],
};

export function getChronicCriteria(organ: ChronicOrgan, score: number): string {
  const criteria = CRITERIA_BY_ORGAN[organ][score];
  if (criteria === undefined) throw new RangeError('score must be 0, 1, 2 or 3');
  return criteria;
}
