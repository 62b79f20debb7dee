import {
  ACUTE_CRITERIA_LABELS,
  ACUTE_GRADE_NUMERALS,
  ACUTE_ORGANS,
  type AcuteCriteria,
  type AcuteInputs,
  type AcuteStages,
  explainAcuteGrade,
  formatAcuteGradeLabel,
  formatAcuteOrgans,
  gradeAcuteGvhd,
} from '@graftline/clinical';

import { type BannerContent } from '@/features/gvhd/banner-content';

import { acuteFindingsSchema, type AcuteFormInput, acuteOrganSchemas } from './acute-form-schema';

export function buildAcuteBanner(
  assessment: AcuteInputs & AcuteStages & { overallGrade: number },
): BannerContent {
  return {
    ...describeCriteria(assessment.criteria),
    result: formatAcuteGradeLabel(assessment.overallGrade),
    explanation: explainAcuteGrade(assessment),
    severity: assessment.overallGrade,
  };
}

/** While any value is invalid there is no grade: the one from the other organs could be too low. */
export function buildLiveAcuteBanner(input: AcuteFormInput, criteria: AcuteCriteria): BannerContent {
  const findings = acuteFindingsSchema.safeParse(input);
  if (!findings.success) {
    const invalidOrgans = ACUTE_ORGANS.filter((organ) => !acuteOrganSchemas[organ].safeParse(input).success);
    return buildUngradedBanner(criteria, `Correct the entry for ${formatAcuteOrgans(invalidOrgans)}.`);
  }

  const inputs = { ...findings.data, criteria };
  const { overallGrade, ...stages } = gradeAcuteGvhd(inputs);
  if (overallGrade === null) return buildUngradedBanner(criteria, 'Assess at least one organ.');
  return buildAcuteBanner({ ...inputs, ...stages, overallGrade });
}

function buildUngradedBanner(criteria: AcuteCriteria, explanation: string): BannerContent {
  return { ...describeCriteria(criteria), result: 'No grade', explanation, severity: null };
}

function describeCriteria(criteria: AcuteCriteria): Pick<BannerContent, 'label' | 'scale'> {
  return { label: `Overall · ${ACUTE_CRITERIA_LABELS[criteria]}`, scale: ACUTE_GRADE_NUMERALS };
}
