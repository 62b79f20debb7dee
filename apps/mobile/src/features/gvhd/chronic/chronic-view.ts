import {
  CHRONIC_ORGAN_LABELS,
  CHRONIC_ORGANS,
  CHRONIC_SEVERITY_SHORT_LABELS,
  type ChronicInputs,
  type ChronicOrgan,
  describeChronicScores,
  explainLungScore,
  getChronicCriteria,
  isPartialChronicAssessment,
} from '@graftline/clinical';

import { type AssessmentView, NOT_ASSESSED_LABEL, type OrganView } from '@/features/gvhd/assessment-view';
import { type ChronicAssessment } from '@/sync/local-records';

import { buildChronicBanner } from './chronic-banner';

export const CHRONIC_TITLE = 'Chronic GVHD';
export const NON_GVHD_LABEL = 'Entirely from another cause';

export function buildChronicView(record: ChronicAssessment): AssessmentView {
  return {
    table: 'chronicAssessments',
    record,
    banner: buildChronicBanner(record),
    shortResult: CHRONIC_SEVERITY_SHORT_LABELS[record.severity],
    description: describeChronicScores(record),
    isPartial: isPartialChronicAssessment(record),
    organs: CHRONIC_ORGANS.map((organ) => buildChronicOrganView(record, organ)),
  };
}

export function buildChronicOrganView(inputs: ChronicInputs, organ: ChronicOrgan): OrganView {
  const score = inputs.scores[organ] ?? null;
  const hasNonGvhdCause = inputs.nonGvhdOrgans.includes(organ);
  const findings = [
    score === null ? null : getChronicCriteria(organ, score),
    organ === 'lungs' ? explainLungScore(inputs) : null,
    hasNonGvhdCause ? NON_GVHD_LABEL : null,
  ];
  return {
    label: CHRONIC_ORGAN_LABELS[organ],
    level: score,
    levelLabel: score === null ? NOT_ASSESSED_LABEL : `Score ${score}`,
    findings: findings.filter((finding) => finding !== null),
    hasNonGvhdCause,
  };
}
