import { assertWithinBounds } from './input-limits';

export const ACUTE_ORGANS = ['skin', 'liver', 'gi'] as const;
export type AcuteOrgan = (typeof ACUTE_ORGANS)[number];
export type AcuteCriteria = 'seattle' | 'magic';

/** A null measurement was not assessed. */
export interface AcuteInputs {
  criteria: AcuteCriteria;
  skinBsaPct: number | null;
  hasBullaeOrDesquamation: boolean;
  bilirubinMgDl: number | null;
  stoolMlDay: number | null;
  upperGi: boolean;
  hasSeverePainOrIleus: boolean;
  pediatricWeightKg: number | null;
}

/** Each stage is 0–4, or null for an organ that was not assessed. */
export interface AcuteStages {
  skinStage: number | null;
  liverStage: number | null;
  giStage: number | null;
}

export interface AcuteResult extends AcuteStages {
  /** 0–4, or null when no organ was assessed. */
  overallGrade: number | null;
  /** The organs that reach `overallGrade` on their own. Empty for grade 0. */
  determiningOrgans: AcuteOrgan[];
}

/** An omitted input counts as blank. Throws a RangeError for a measurement that is NaN or out of range. */
export function gradeAcuteGvhd({
  criteria = 'seattle',
  skinBsaPct = null,
  hasBullaeOrDesquamation = false,
  bilirubinMgDl = null,
  stoolMlDay = null,
  upperGi = false,
  hasSeverePainOrIleus = false,
  pediatricWeightKg = null,
}: Partial<AcuteInputs>): AcuteResult {
  assertWithinBounds('skinBsaPct', skinBsaPct);
  assertWithinBounds('bilirubinMgDl', bilirubinMgDl);
  assertWithinBounds('stoolMlDay', stoolMlDay);
  assertWithinBounds('pediatricWeightKg', pediatricWeightKg);

  const stoolStage =
    pediatricWeightKg === null
      ? getAdultStoolStage(stoolMlDay, criteria)
      : getPediatricStoolStage(stoolMlDay, pediatricWeightKg);
  const stages = {
    skinStage: getSkinStage(skinBsaPct, hasBullaeOrDesquamation),
    liverStage: getLiverStage(bilirubinMgDl),
    giStage: getGiStage(stoolStage, upperGi, hasSeverePainOrIleus),
  };
  return { ...stages, ...gradeAcuteStages(stages, criteria) };
}

function getSkinStage(skinBsaPct: number | null, hasBullaeOrDesquamation: boolean): number | null {
  if (hasBullaeOrDesquamation) return 4;
  if (skinBsaPct === null) return null;
  if (skinBsaPct > 50) return 3;
  if (skinBsaPct >= 25) return 2;
  if (skinBsaPct > 0) return 1;
  return 0;
}

function getLiverStage(bilirubinMgDl: number | null): number | null {
  if (bilirubinMgDl === null) return null;
  if (bilirubinMgDl > 15) return 4;
  if (bilirubinMgDl > 6) return 3;
  if (bilirubinMgDl > 3) return 2;
  if (bilirubinMgDl >= 2) return 1;
  return 0;
}

function getAdultStoolStage(stoolMlDay: number | null, criteria: AcuteCriteria): number | null {
  if (stoolMlDay === null) return null;
  if (stoolMlDay > 1500) return 3;
  if (criteria === 'magic' ? stoolMlDay >= 1000 : stoolMlDay > 1000) return 2;
  if (stoolMlDay >= 500) return 1;
  return 0;
}

function getPediatricStoolStage(stoolMlDay: number | null, weightKg: number): number | null {
  if (stoolMlDay === null) return null;
  // In floating point, 276 / 9.2 is just over 30. Nine decimal places drop that error and nothing real.
  const stoolMlKgDay = Number((stoolMlDay / weightKg).toFixed(9));
  if (stoolMlKgDay > 30) return 3;
  if (stoolMlKgDay >= 20) return 2;
  if (stoolMlKgDay >= 10) return 1;
  return 0;
}

function getGiStage(
  stoolStage: number | null,
  upperGi: boolean,
  hasSeverePainOrIleus: boolean,
): number | null {
  if (hasSeverePainOrIleus) return 4;
  if (upperGi) return Math.max(stoolStage ?? 1, 1);
  return stoolStage;
}

/** Returns the overall grade that one organ's stage gives on its own. */
function getOrganGrade(organ: AcuteOrgan, stage: number, criteria: AcuteCriteria): number {
  if (stage === 0) return 0;
  switch (organ) {
    case 'skin':
      if (stage === 4) return 4;
      return stage === 3 ? 2 : 1;
    case 'liver':
      if (stage === 4) return 4;
      return stage >= 2 ? 3 : 2;
    case 'gi':
      if (stage === 4 && criteria === 'magic') return 4;
      return stage >= 2 ? 3 : 2;
  }
}

/** The overall grade is the highest that any assessed organ gives. */
export function gradeAcuteStages(
  stages: AcuteStages,
  criteria: AcuteCriteria,
): Pick<AcuteResult, 'overallGrade' | 'determiningOrgans'> {
  const organGrades = ACUTE_ORGANS.flatMap((organ) => {
    const stage = getAcuteOrganStage(stages, organ);
    return stage === null ? [] : [{ organ, grade: getOrganGrade(organ, stage, criteria) }];
  });
  if (organGrades.length === 0) return { overallGrade: null, determiningOrgans: [] };

  const overallGrade = Math.max(...organGrades.map(({ grade }) => grade));
  const determiningOrgans = organGrades
    .filter(({ grade }) => grade > 0 && grade === overallGrade)
    .map(({ organ }) => organ);
  return { overallGrade, determiningOrgans };
}

export function getAcuteOrganStage(stages: AcuteStages, organ: AcuteOrgan): number | null {
  return stages[`${organ}Stage`];
}

export function listUnassessedAcuteOrgans(stages: AcuteStages): AcuteOrgan[] {
  return ACUTE_ORGANS.filter((organ) => getAcuteOrganStage(stages, organ) === null);
}

export function isPartialAcuteAssessment(stages: AcuteStages): boolean {
  return listUnassessedAcuteOrgans(stages).length > 0;
}
