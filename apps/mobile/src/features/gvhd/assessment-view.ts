import { type AcuteAssessment, type ChronicAssessment } from '@/sync/local-records';

import { type BannerContent } from './banner-content';

export const NOT_ASSESSED_LABEL = 'Not assessed';

export interface OrganView {
  label: string;
  /** The stage or score; null when the organ was not assessed. */
  level: number | null;
  /** `Stage 2`, `Score 1` or `Not assessed` */
  levelLabel: string;
  /** The measurements and criteria behind `level`. */
  findings: string[];
  hasNonGvhdCause: boolean;
}

/** An acute or chronic assessment, in the terms that the grid, the list and the detail screen share. */
export interface AssessmentView {
  table: 'acuteAssessments' | 'chronicAssessments';
  record: AcuteAssessment | ChronicAssessment;
  banner: BannerContent;
  /** The result, short enough for a grid cell. */
  shortResult: string;
  description: string;
  isPartial: boolean;
  organs: OrganView[];
}

/** `Grade III`, or `Grade III, partial` */
export function describeResult({ banner, isPartial }: AssessmentView): string {
  return isPartial ? `${banner.result}, partial` : banner.result;
}

/** An organ with a non-GVHD cause shows its score in gray, because it does not count toward the result. */
export function getOrganTile({ level, hasNonGvhdCause }: OrganView): {
  label: string;
  severity: number | null;
} {
  return { label: level === null ? '–' : String(level), severity: hasNonGvhdCause ? null : level };
}
