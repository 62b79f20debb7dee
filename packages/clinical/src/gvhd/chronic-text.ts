import { capitalizeFirstLetter, formatList } from '../values';
import {
  CHRONIC_ORGANS,
  type ChronicInputs,
  type ChronicOrgan,
  type ChronicScores,
  type ChronicSeverity,
  getFev1Score,
  listOrganScores,
  listUnassessedChronicOrgans,
  scoreChronicGvhd,
} from './chronic-severity';

export const CHRONIC_SEVERITY_LABELS: Record<ChronicSeverity, string> = {
  none: 'None',
  mild: 'Mild',
  moderate: 'Moderate',
  severe: 'Severe',
};

/** For a grid cell or a timeline bar. */
export const CHRONIC_SEVERITY_SHORT_LABELS: Record<ChronicSeverity, string> = {
  ...CHRONIC_SEVERITY_LABELS,
  moderate: 'Mod',
  severe: 'Sev',
};

export const CHRONIC_ORGAN_LABELS: Record<ChronicOrgan, string> = {
  skin: 'Skin',
  mouth: 'Mouth',
  eyes: 'Eyes',
  giTract: 'GI tract',
  liver: 'Liver',
  lungs: 'Lungs',
  jointsFascia: 'Joints/fascia',
  genitalTract: 'Genital tract',
};

// A longer list would not fit the banner, which then gives a count.
const MAX_NAMED_UNASSESSED_COUNT = 2;

/** `Skin 1 · Eyes 2 (another cause) · FEV1 85%`: the organs that score above 0. */
export function describeChronicScores({ scores, fev1Pct, nonGvhdOrgans }: ChronicInputs): string {
  const findings = listOrganScores(scores)
    .filter(({ score }) => score > 0)
    .map(({ organ, score }) => {
      const finding = `${CHRONIC_ORGAN_LABELS[organ]} ${score}`;
      return nonGvhdOrgans.includes(organ) ? `${finding} (another cause)` : finding;
    });
  const description = findings.length > 0 ? findings.join(' · ') : 'Every assessed organ scores 0';
  return fev1Pct === null ? description : `${description} · FEV1 ${fev1Pct}%`;
}

/** `Liver and lungs not assessed.`, or null when every organ is scored. */
export function describeUnassessedChronicOrgans(scores: ChronicScores): string | null {
  const organs = listUnassessedChronicOrgans(scores);
  return organs.length === 0 ? null : `${capitalizeFirstLetter(formatOrgans(organs))} not assessed.`;
}

/**
 * `Set by eyes, score 2. 3 of 8 organs scored.`, for an assessment as it is stored: at least one organ is
 * scored, and `scores.lungs` includes the FEV1 band.
 */
export function explainChronicSeverity(assessment: ChronicInputs): string {
  const scoredOrgans = listOrganScores(assessment.scores).map(({ organ }) => organ);
  const excludedOrgans = scoredOrgans.filter((organ) => assessment.nonGvhdOrgans.includes(organ));
  return [
    describeCause(assessment),
    excludedOrgans.length > 0 && `Not counted (another cause): ${formatOrgans(excludedOrgans)}.`,
    CHRONIC_ORGANS.length - scoredOrgans.length > MAX_NAMED_UNASSESSED_COUNT
      ? `${scoredOrgans.length} of ${CHRONIC_ORGANS.length} organs scored.`
      : describeUnassessedChronicOrgans(assessment.scores),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Says how FEV1 relates to the lung score. Null without FEV1. */
export function explainLungScore({ scores, fev1Pct }: ChronicInputs): string | null {
  if (fev1Pct === null) return null;
  const fev1Score = getFev1Score(fev1Pct);
  const bandText = `FEV1 ${fev1Pct}% is score ${fev1Score}.`;
  return (scores.lungs ?? 0) > fev1Score
    ? `${bandText} The higher score stands, though NIH 2014 prefers FEV1.`
    : bandText;
}

function describeCause(assessment: ChronicInputs): string {
  const { determiningOrgans } = scoreChronicGvhd(assessment);
  if (determiningOrgans.length === 0) return 'No GVHD in the scored organs.';

  const scores = determiningOrgans.map((organ) => String(assessment.scores[organ]));
  const scoreText = new Set(scores).size === 1 ? `score ${scores[0]}` : `scores ${formatList(scores)}`;
  return `Set by ${formatOrgans(determiningOrgans)}, ${scoreText}.`;
}

function formatOrgans(organs: ChronicOrgan[]): string {
  return formatList(
    organs.map((organ) =>
      organ === 'giTract' ? CHRONIC_ORGAN_LABELS[organ] : CHRONIC_ORGAN_LABELS[organ].toLowerCase(),
    ),
  );
}
