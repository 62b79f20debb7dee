export const ATTRIBUTIONS = ['unrelated', 'unlikely', 'possible', 'probable', 'definite'] as const;
export type Attribution = (typeof ATTRIBUTIONS)[number];
export const ATTRIBUTION_LABELS: Record<Attribution, string> = {
  unrelated: 'Unrelated',
  unlikely: 'Unlikely',
  possible: 'Possible',
  probable: 'Probable',
  definite: 'Definite',
};

export const OUTCOMES = [
  'recovered',
  'recoveredWithSequelae',
  'recovering',
  'notRecovered',
  'fatal',
  'unknown',
] as const;
export type Outcome = (typeof OUTCOMES)[number];
export const OUTCOME_LABELS: Record<Outcome, string> = {
  recovered: 'Recovered',
  recoveredWithSequelae: 'Recovered with sequelae',
  recovering: 'Recovering',
  notRecovered: 'Not recovered',
  fatal: 'Fatal',
  unknown: 'Unknown',
};

/** The actions taken with the study treatment. */
export const ACTIONS_TAKEN = [
  'doseNotChanged',
  'doseReduced',
  'doseIncreased',
  'drugInterrupted',
  'drugWithdrawn',
  'notApplicable',
  'unknown',
] as const;
export type ActionTaken = (typeof ACTIONS_TAKEN)[number];
export const ACTION_TAKEN_LABELS: Record<ActionTaken, string> = {
  doseNotChanged: 'Dose not changed',
  doseReduced: 'Dose reduced',
  doseIncreased: 'Dose increased',
  drugInterrupted: 'Drug interrupted',
  drugWithdrawn: 'Drug withdrawn',
  notApplicable: 'Not applicable',
  unknown: 'Unknown',
};

export const EXPECTEDNESS_VALUES = ['expected', 'unexpected'] as const;
export type Expectedness = (typeof EXPECTEDNESS_VALUES)[number];
export const EXPECTEDNESS_LABELS: Record<Expectedness, string> = {
  expected: 'Expected',
  unexpected: 'Unexpected',
};

/** The seriousness criteria of ICH E2A. */
export const SERIOUS_CRITERIA = [
  'death',
  'lifeThreatening',
  'hospitalization',
  'disability',
  'congenitalAnomaly',
  'medicallyImportant',
] as const;
export type SeriousCriterion = (typeof SERIOUS_CRITERIA)[number];
export const SERIOUS_CRITERION_LABELS: Record<SeriousCriterion, string> = {
  death: 'Death',
  lifeThreatening: 'Life-threatening',
  hospitalization: 'Hospitalization',
  disability: 'Disability',
  congenitalAnomaly: 'Congenital anomaly',
  medicallyImportant: 'Medically important',
};
