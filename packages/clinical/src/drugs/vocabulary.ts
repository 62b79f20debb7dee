import { type NumberLimits } from '../values';

export const DOSE_LIMITS: NumberLimits = { minimum: 0.0001, maximum: 1_000_000, decimalPlaces: 4 };

export const DOSE_UNITS = ['mg', 'mcg', 'mg/kg', 'mg/m2'] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const DOSE_UNIT_LABELS: Record<DoseUnit, string> = {
  mg: 'mg',
  mcg: 'mcg',
  'mg/kg': 'mg/kg',
  'mg/m2': 'mg/m²',
};

export const DRUG_ROUTES = [
  'Oral',
  'Intravenous',
  'Subcutaneous',
  'Intramuscular',
  'Sublingual',
  'Feeding tube',
  'Topical',
  'Mouth rinse',
  'Ophthalmic',
  'Inhaled',
  'Rectal',
  'Vaginal',
  'Other',
];

/** The frequencies that have a fixed rate. */
export const DOSES_PER_DAY: ReadonlyMap<string, number> = new Map([
  ['Once daily', 1],
  ['Twice daily', 2],
  ['Three times daily', 3],
  ['Four times daily', 4],
  ['Continuous over 24 hours', 1],
  ['Every other day', 1 / 2],
  ['Twice weekly', 2 / 7],
  ['Once weekly', 1 / 7],
  ['Every 2 weeks', 1 / 14],
  ['Every 4 weeks', 1 / 28],
]);

export const SINGLE_DOSE_FREQUENCY = 'Single dose';
export const DRUG_FREQUENCIES = [...DOSES_PER_DAY.keys(), SINGLE_DOSE_FREQUENCY, 'As needed'];
