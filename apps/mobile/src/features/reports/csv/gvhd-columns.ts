import {
  type CalendarDate,
  getTransplantDay,
  isActive,
  isPartialAcuteAssessment,
  isPartialChronicAssessment,
  sortOldestFirst,
} from '@graftline/clinical';

import type { AcuteAssessment, ChronicAssessment } from '@/sync/local-records';

import type { CsvColumns } from './format-csv';

type AnyAssessment = AcuteAssessment | ChronicAssessment;
type AssessmentRow<Assessment> = Assessment & { transplantDay: number | null };

const VISIT_COLUMNS: CsvColumns<AssessmentRow<AnyAssessment>> = {
  RECORD_ID: (row) => row.id,
  DATE: (row) => row.date,
  TRANSPLANT_DAY: (row) => row.transplantDay,
};

export const ACUTE_COLUMNS: CsvColumns<AssessmentRow<AcuteAssessment>> = {
  ...VISIT_COLUMNS,
  CRITERIA: (row) => row.criteria,
  OVERALL_GRADE: (row) => row.overallGrade,
  SKIN_STAGE: (row) => row.skinStage,
  LIVER_STAGE: (row) => row.liverStage,
  GI_STAGE: (row) => row.giStage,
  RASH_BSA_PCT: (row) => row.skinBsaPct,
  BULLAE_OR_DESQUAMATION: (row) => (row.skinStage === null ? null : row.hasBullaeOrDesquamation),
  BILIRUBIN_MG_DL: (row) => row.bilirubinMgDl,
  STOOL_ML_DAY: (row) => row.stoolMlDay,
  UPPER_GI: (row) => (row.giStage === null ? null : row.upperGi),
  SEVERE_PAIN_OR_ILEUS: (row) => (row.giStage === null ? null : row.hasSeverePainOrIleus),
  CHILD_WEIGHT_KG: (row) => row.pediatricWeightKg,
  PARTIAL: isPartialAcuteAssessment,
  SYNC_STATE: (row) => row.syncState,
};

export const CHRONIC_COLUMNS: CsvColumns<AssessmentRow<ChronicAssessment>> = {
  ...VISIT_COLUMNS,
  SEVERITY: (row) => row.severity,
  SKIN: ({ scores }) => scores.skin,
  MOUTH: ({ scores }) => scores.mouth,
  EYES: ({ scores }) => scores.eyes,
  GI_TRACT: ({ scores }) => scores.giTract,
  LIVER: ({ scores }) => scores.liver,
  LUNGS: ({ scores }) => scores.lungs,
  JOINTS_FASCIA: ({ scores }) => scores.jointsFascia,
  GENITAL_TRACT: ({ scores }) => scores.genitalTract,
  FEV1_PCT: (row) => row.fev1Pct,
  NON_GVHD_ORGANS: (row) => row.nonGvhdOrgans.join(', '),
  PARTIAL: isPartialChronicAssessment,
  SYNC_STATE: (row) => row.syncState,
};

export function listAssessmentRows<Assessment extends AnyAssessment>(
  assessments: Assessment[],
  transplantDate: CalendarDate | null,
): AssessmentRow<Assessment>[] {
  return sortOldestFirst(assessments.filter(isActive), ({ date }) => date).map((assessment) => ({
    ...assessment,
    transplantDay: transplantDate === null ? null : getTransplantDay(transplantDate, assessment.date),
  }));
}
