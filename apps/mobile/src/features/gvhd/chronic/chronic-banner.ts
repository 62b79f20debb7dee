import {
  CHRONIC_SEVERITIES,
  CHRONIC_SEVERITY_LABELS,
  type ChronicInputs,
  type ChronicSeverity,
  explainChronicSeverity,
  getChronicSeverityLevel,
  scoreChronicGvhd,
} from '@graftline/clinical';

import { type BannerContent } from '@/features/gvhd/banner-content';

import { type LiveChronicFindings } from './chronic-form-schema';

const LABEL = 'Global severity · NIH consensus';
const SCALE = CHRONIC_SEVERITIES.map((severity) => CHRONIC_SEVERITY_LABELS[severity]);

export function buildChronicBanner(assessment: ChronicInputs & { severity: ChronicSeverity }): BannerContent {
  return {
    label: LABEL,
    scale: SCALE,
    result: CHRONIC_SEVERITY_LABELS[assessment.severity],
    explanation: explainChronicSeverity(assessment),
    severity: getChronicSeverityLevel(assessment.severity),
  };
}

/** While FEV1 is invalid there is no severity: the one from the scores alone could be too low. */
export function buildLiveChronicBanner(findings: LiveChronicFindings): BannerContent {
  if (findings.isFev1Invalid) return buildUnscoredBanner('Correct the entry for FEV1.');

  const { severity } = scoreChronicGvhd(findings);
  if (severity === null) return buildUnscoredBanner('Score at least one organ.');
  return buildChronicBanner({ ...findings, severity });
}

function buildUnscoredBanner(explanation: string): BannerContent {
  return { label: LABEL, scale: SCALE, result: 'Not scored', explanation, severity: null };
}
