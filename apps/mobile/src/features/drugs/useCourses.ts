import { type Course, listCourses, toCalendarDate } from '@graftline/clinical';
import { useMemo } from 'react';

import { type DrugCourse, type PatientChart } from '@/sync/local-records';
import { useNow } from '@/ui/useNow';

/** The table is named for courses, but each of its records is one dose entry. */
export type LocalCourse = Course<DrugCourse>;

export function useCourses({ drugCourses }: PatientChart): LocalCourse[] {
  const today = toCalendarDate(useNow());
  return useMemo(() => listCourses(drugCourses, today), [drugCourses, today]);
}
