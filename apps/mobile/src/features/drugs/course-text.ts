import { describeDosePeriod, type DosePeriod, formatDate, type Regimen } from '@graftline/clinical';

import { type DrugCourse } from '@/sync/local-records';

import { type LocalCourse } from './useCourses';

/** `Oral · Twice daily · Trough 5–10 ng/mL` */
export function formatAdministration({ route, frequency, targetTrough }: DrugCourse): string {
  const administration = `${route} · ${frequency}`;
  return targetTrough === null ? administration : `${administration} · Trough ${targetTrough}`;
}

/** The dates of a dose, with its route and frequency where they differ from the card's heading. */
export function describeDoseLine(period: DosePeriod, headingRegimen: Regimen): string {
  const { route, frequency } = period.entry;
  return [
    describeDosePeriod(period),
    route !== headingRegimen.route && route,
    frequency !== headingRegimen.frequency && frequency,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** `Stopped 04 Jan 2027`, `Stops 20 Jan 2027`, or null for a course with no stop date. */
export function describeStop({ state, stopDate }: LocalCourse): string | null {
  if (stopDate === null || state === 'struck') return null;
  return `${state === 'past' ? 'Stopped' : 'Stops'} ${formatDate(stopDate)}`;
}
