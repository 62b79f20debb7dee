import { listCourses } from '@graftline/clinical';

import { SYNCED_RECORD_FIELDS } from '@/features/records/record.fixtures';
import { type DrugCourse } from '@/sync/local-records';

import { type LocalCourse } from './useCourses';

export const TODAY = '2027-01-09';

export function buildEntry(dose: number, startDate: string, fields: Partial<DrugCourse> = {}): DrugCourse {
  return {
    ...SYNCED_RECORD_FIELDS,
    id: `entry of ${startDate}`,
    courseId: 'course',
    drug: 'Tacrolimus',
    dose,
    unit: 'mg',
    route: 'Oral',
    frequency: 'Twice daily',
    startDate,
    stopDate: null,
    targetTrough: null,
    notes: null,
    changeReason: null,
    ...fields,
  };
}

export function buildCourse(...entries: DrugCourse[]): LocalCourse {
  const [course] = listCourses(entries, TODAY);
  if (course === undefined) throw new Error('entries must not be empty');
  return course;
}
