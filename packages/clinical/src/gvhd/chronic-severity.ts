import { assertWithinBounds } from './input-limits';

export const CHRONIC_ORGANS = [
  'skin',
  'mouth',
  'eyes',
  'giTract',
  'liver',
  'lungs',
  'jointsFascia',
  'genitalTract',
] as const;
export type ChronicOrgan = (typeof CHRONIC_ORGANS)[number];

/** In ascending order. */
export const CHRONIC_SEVERITIES = ['none', 'mild', 'moderate', 'severe'] as const;
export type ChronicSeverity = (typeof CHRONIC_SEVERITIES)[number];

export const CHRONIC_SCORES = [0, 1, 2, 3];

/** An organ that is null or omitted was not assessed. */
export type ChronicScores = Partial<Record<ChronicOrgan, number | null>>;

export interface ChronicInputs {
  scores: ChronicScores;
  fev1Pct: number | null;
  nonGvhdOrgans: readonly ChronicOrgan[];
}

export interface ChronicResult {
  /** Null when no organ was scored. */
  severity: ChronicSeverity | null;
  determiningOrgans: ChronicOrgan[];
}

/** An omitted input counts as blank. Throws a RangeError for a score or FEV1 that is NaN or out of range. */
export function scoreChronicGvhd({
  scores = {},
  fev1Pct = null,
  nonGvhdOrgans = [],
}: Partial<ChronicInputs>): ChronicResult {
  assertValidScores(scores);
  const organScores = listOrganScores({ ...scores, lungs: getLungScore(scores.lungs ?? null, fev1Pct) });
  if (organScores.length === 0) return { severity: null, determiningOrgans: [] };

  const involvedOrgans = organScores.filter(
    ({ organ, score }) => score >= 1 && !nonGvhdOrgans.includes(organ),
  );
  const severeOrgans = involvedOrgans.filter(({ organ, score }) =>
    organ === 'lungs' ? score >= 2 : score === 3,
  );
  const moderateOrgans = involvedOrgans.filter(({ organ, score }) =>
    organ === 'lungs' ? score === 1 : score === 2,
  );

  if (severeOrgans.length > 0) return buildResult('severe', severeOrgans);
  if (moderateOrgans.length > 0) return buildResult('moderate', moderateOrgans);
  if (involvedOrgans.length >= 3) return buildResult('moderate', involvedOrgans);
  if (involvedOrgans.length >= 1) return buildResult('mild', involvedOrgans);
  return buildResult('none', []);
}

/** From 0 for none to 3 for severe. */
export function getChronicSeverityLevel(severity: ChronicSeverity): number {
  return CHRONIC_SEVERITIES.indexOf(severity);
}

export function getFev1Score(fev1Pct: number): number {
  assertWithinBounds('fev1Pct', fev1Pct);
  if (fev1Pct < 40) return 3;
  if (fev1Pct < 60) return 2;
  if (fev1Pct < 80) return 1;
  return 0;
}

/** The lung score is the symptom score or the FEV1 band, whichever is higher. */
export function getLungScore(symptomScore: number | null, fev1Pct: number | null): number | null {
  if (fev1Pct === null) return symptomScore;
  return Math.max(symptomScore ?? 0, getFev1Score(fev1Pct));
}

/** Lists the assessed organs only, in the order of `CHRONIC_ORGANS`. */
export function listOrganScores(scores: ChronicScores): { organ: ChronicOrgan; score: number }[] {
  return CHRONIC_ORGANS.flatMap((organ) => {
    const score = scores[organ] ?? null;
    return score === null ? [] : [{ organ, score }];
  });
}

export function listUnassessedChronicOrgans(scores: ChronicScores): ChronicOrgan[] {
  return CHRONIC_ORGANS.filter((organ) => (scores[organ] ?? null) === null);
}

export function isPartialChronicAssessment({ scores }: Pick<ChronicInputs, 'scores'>): boolean {
  return listUnassessedChronicOrgans(scores).length > 0;
}

function buildResult(severity: ChronicSeverity, organScores: { organ: ChronicOrgan }[]): ChronicResult {
  return { severity, determiningOrgans: organScores.map(({ organ }) => organ) };
}

function assertValidScores(scores: ChronicScores): void {
  for (const { organ, score } of listOrganScores(scores)) {
    if (!CHRONIC_SCORES.includes(score)) throw new RangeError(`scores.${organ} must be 0, 1, 2, 3 or null`);
  }
}
