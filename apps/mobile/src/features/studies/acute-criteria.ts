import type { AcuteCriteria } from '@graftline/clinical';

export const ACUTE_CRITERIA_DESCRIPTIONS: Record<AcuteCriteria, string> = {
  seattle: 'Only skin or liver stage 4 is grade IV; GI stage 4 is grade III.',
  magic: 'GI stage 4 is grade IV, and stool of 1,000 mL/day is already GI stage 2.',
};
