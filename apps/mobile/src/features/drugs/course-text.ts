import { formatDate } from '@graftline/clinical';

import { type DrugCourse } from '@/sync/local-records';

import { type LocalCourse } from './useCourses';

/** `Oral · Twice daily · Trough 5–10 ng/mL` */
export function formatAdministration({ route, frequency, targetTrough }: DrugCourse): string {
  const administration = `${route} · ${frequency}`;
  return targetTrough === null ? administration : `${administration} · Trough ${targetTrough}`;
}

/** `Stopped 04 Jan 2027`, `Stops 20 Jan 2027`, or null for a course with no stop date. */
export function describeStop({ state, stopDate }: LocalCourse): string | null {
  if (stopDate === null || state === 'struck') return null;
  return `${state === 'past' ? 'Stopped' : 'Stops'} ${formatDate(stopDate)}`;
}
