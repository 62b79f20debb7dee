import {
  ACUTE_CRITERIA_LABELS,
  ACUTE_ORGAN_LABELS,
  ACUTE_ORGANS,
  describeAcuteInputs,
  formatAcuteGrade,
  getAcuteOrganStage,
  isPartialAcuteAssessment,
  listAcuteFindings,
} from '@graftline/clinical';

import { type AssessmentView, NOT_ASSESSED_LABEL } from '@/features/gvhd/assessment-view';
import { type AcuteAssessment } from '@/sync/local-records';

import { buildAcuteBanner } from './acute-banner';

export const ACUTE_TITLE = 'Acute GVHD';

export function formatStage(stage: number | null): string {
  return stage === null ? NOT_ASSESSED_LABEL : `Stage ${stage}`;
}

export function buildAcuteView(record: AcuteAssessment): AssessmentView {
  const inputsText = describeAcuteInputs(record);
  return {
    table: 'acuteAssessments',
    record,
    banner: buildAcuteBanner(record),
    shortResult: formatAcuteGrade(record.overallGrade),
    description: record.criteria === 'magic' ? `${ACUTE_CRITERIA_LABELS.magic} · ${inputsText}` : inputsText,
    isPartial: isPartialAcuteAssessment(record),
    organs: ACUTE_ORGANS.map((organ) => {
      const stage = getAcuteOrganStage(record, organ);
      return {
        label: ACUTE_ORGAN_LABELS[organ],
        level: stage,
        levelLabel: formatStage(stage),
        findings: listAcuteFindings(record, organ),
        hasNonGvhdCause: false,
      };
    }),
  };
}
