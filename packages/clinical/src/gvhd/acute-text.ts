import { capitalizeFirstLetter, formatList, formatNumber } from '../values';
import {
  ACUTE_ORGANS,
  type AcuteCriteria,
  type AcuteInputs,
  type AcuteOrgan,
  type AcuteStages,
  getAcuteOrganStage,
  gradeAcuteStages,
  listUnassessedAcuteOrgans,
} from './acute-grade';

export type AcuteFinding = 'hasBullaeOrDesquamation' | 'upperGi' | 'hasSeverePainOrIleus';

export const ACUTE_CRITERIA_LABELS: Record<AcuteCriteria, string> = {
  seattle: 'Seattle (modified Glucksberg)',
  magic: 'MAGIC',
};

export const ACUTE_ORGAN_LABELS: Record<AcuteOrgan, string> = { skin: 'Skin', liver: 'Liver', gi: 'GI' };
const ORGAN_NAMES_IN_SENTENCE: Record<AcuteOrgan, string> = { skin: 'skin', liver: 'liver', gi: 'GI' };

/** Indexed by the overall grade. */
export const ACUTE_GRADE_NUMERALS = ['0', 'I', 'II', 'III', 'IV'];

export const ACUTE_FINDING_LABELS: Record<AcuteFinding, string> = {
  hasBullaeOrDesquamation: 'Bullae or desquamation',
  upperGi: 'Upper GI symptoms',
  hasSeverePainOrIleus: 'Severe pain or ileus',
};

const UPPER_GI_DEFINITION = 'At least stage 1: persistent nausea, vomiting or anorexia due to GVHD.';

export const ACUTE_FINDING_DEFINITIONS: Record<AcuteCriteria, Record<AcuteFinding, string>> = {
  seattle: {
    hasBullaeOrDesquamation: 'Stage 4: only with generalized erythroderma. Ordinary peeling does not count.',
    upperGi: UPPER_GI_DEFINITION,
    hasSeverePainOrIleus: 'Stage 4: severe abdominal pain or ileus, at any stool volume.',
  },
  magic: {
    hasBullaeOrDesquamation:
      'Stage 4: generalized erythroderma with both bullae and desquamation, over more than 5% of the body.',
    upperGi: UPPER_GI_DEFINITION,
    hasSeverePainOrIleus: 'Stage 4: severe abdominal pain with or without ileus, or grossly bloody stool.',
  },
};

export function formatAcuteGrade(overallGrade: number): string {
  const numeral = ACUTE_GRADE_NUMERALS[overallGrade];
  if (numeral === undefined) throw new RangeError('overallGrade must be an integer from 0 to 4');
  return numeral;
}

/** `Grade III` */
export function formatAcuteGradeLabel(overallGrade: number): string {
  return `Grade ${formatAcuteGrade(overallGrade)}`;
}

type FindingInputs = Omit<AcuteInputs, 'criteria'>;

const FINDING_LISTERS: Record<AcuteOrgan, (inputs: FindingInputs) => (string | false)[]> = {
  skin: ({ skinBsaPct, hasBullaeOrDesquamation }) => [
    skinBsaPct !== null && `Rash ${skinBsaPct}%`,
    hasBullaeOrDesquamation && ACUTE_FINDING_LABELS.hasBullaeOrDesquamation,
  ],
  liver: ({ bilirubinMgDl }) => [bilirubinMgDl !== null && `Bilirubin ${bilirubinMgDl} mg/dL`],
  gi: ({ stoolMlDay, pediatricWeightKg, upperGi, hasSeverePainOrIleus }) => [
    stoolMlDay !== null && `Stool ${formatNumber(stoolMlDay)} mL/day`,
    pediatricWeightKg !== null && `Child’s weight ${pediatricWeightKg} kg`,
    upperGi && ACUTE_FINDING_LABELS.upperGi,
    hasSeverePainOrIleus && ACUTE_FINDING_LABELS.hasSeverePainOrIleus,
  ],
};

/** Lists what was entered for `organ`, such as `Rash 30%`. */
export function listAcuteFindings(inputs: FindingInputs, organ: AcuteOrgan): string[] {
  return FINDING_LISTERS[organ](inputs).filter((finding) => finding !== false);
}

/** `Rash 30% · Stool 1,200 mL/day` */
export function describeAcuteInputs(inputs: FindingInputs): string {
  return ACUTE_ORGANS.flatMap((organ) => listAcuteFindings(inputs, organ)).join(' · ');
}

/** `skin and GI` */
export function formatAcuteOrgans(organs: readonly AcuteOrgan[]): string {
  return formatList(organs.map((organ) => ORGAN_NAMES_IN_SENTENCE[organ]));
}

/** `Skin and liver not assessed.`, or null when every organ is staged. */
export function describeUnassessedAcuteOrgans(stages: AcuteStages): string | null {
  const organs = listUnassessedAcuteOrgans(stages);
  return organs.length === 0 ? null : `${capitalizeFirstLetter(formatAcuteOrgans(organs))} not assessed.`;
}

/** `Set by GI stage 2. Liver not assessed.`, for an assessment with at least one staged organ. */
export function explainAcuteGrade(assessment: AcuteInputs & AcuteStages): string {
  const { criteria, giStage, stoolMlDay, pediatricWeightKg } = assessment;
  const causes = gradeAcuteStages(assessment, criteria).determiningOrgans.map(
    (organ) => `${ORGAN_NAMES_IN_SENTENCE[organ]} stage ${getAcuteOrganStage(assessment, organ)}`,
  );
  return [
    causes.length > 0 ? `Set by ${formatList(causes)}.` : 'Every assessed organ is stage 0.',
    describeUnassessedAcuteOrgans(assessment),
    giStage === 1 && stoolMlDay === null && 'Stool volume not assessed.',
    pediatricWeightKg !== null &&
      stoolMlDay !== null &&
      `Stool staged for a child of ${pediatricWeightKg} kg.`,
  ]
    .filter(Boolean)
    .join(' ');
}
