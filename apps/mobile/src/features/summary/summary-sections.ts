/** In the order of the document. */
export const SUMMARY_SECTIONS = ['adverseEvents', 'acute', 'chronic', 'drugs', 'timeline', 'audit'] as const;
export type SummarySection = (typeof SUMMARY_SECTIONS)[number];

export const SECTION_TITLES: Record<SummarySection, string> = {
  adverseEvents: 'Adverse events',
  acute: 'Acute GVHD',
  chronic: 'Chronic GVHD',
  drugs: 'Drugs',
  timeline: 'Timeline',
  audit: 'Audit trail',
};
