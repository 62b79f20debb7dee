import { type DrugCourse } from '@/sync/local-records';

import { type LocalCourse } from './useCourses';

const EARLIER_CARD_DOSE_COUNT = 2;
const LATER_CARD_DOSE_COUNT = 1;

/** The active doses around the one that a course's card is headed with, latest first. */
export function listCardPeriods({ periods, displayEntry }: LocalCourse): LocalCourse['periods'] {
  const activePeriods = periods.filter(({ state }) => state !== 'struck');
  const index = activePeriods.findIndex(({ entry }) => entry === displayEntry);
  return activePeriods
    .slice(Math.max(0, index - EARLIER_CARD_DOSE_COUNT), index + 1 + LATER_CARD_DOSE_COUNT)
    .reverse();
}

/** The latest active entry, planned ones included, or the last entry struck if none is active. */
export function getLatestEntry({ activeEntries, displayEntry }: LocalCourse): DrugCourse {
  return activeEntries.at(-1) ?? displayEntry;
}
