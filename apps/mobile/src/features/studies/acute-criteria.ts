import type { AcuteCriteria } from '@graftline/clinical';

export const ACUTE_CRITERIA_DESCRIPTIONS: Record<AcuteCriteria, string> = {
  seattle: 'Also known as modified Glucksberg. GI stage 4 alone is grade III.',
  magic: 'GI stage 4 is grade IV, and stool of 1,000 mL/day is already GI stage 2.',
};
