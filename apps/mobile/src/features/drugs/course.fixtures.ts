import { listCourses } from '@graftline/clinical';
import { type z } from 'zod';

import { type DrugCourse } from '@/sync/local-records';

import { type LocalCourse } from './useCourses';

export const TODAY = '2027-01-09';
export const MRN = '4471902';

export async function checkMrn(text: string): Promise<boolean> {
  return text.includes(MRN);
}

export function buildEntry(dose: number, startDate: string, fields: Partial<DrugCourse> = {}): DrugCourse {
  return {
    id: `entry of ${startDate}`,
    siteId: 'site',
    patientId: 'patient',
    version: 1,
    sequence: 1,
    createdSequence: 1,
    createdAt: '2027-01-01T09:00:00Z',
    createdBy: 'coordinator',
    status: 'active',
    struckReason: null,
    struckBy: null,
    syncState: 'synced',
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

/** Returns the error messages for `input` by field name. */
export async function collectErrors(schema: z.ZodType, input: unknown): Promise<Record<string, string>> {
  const issues = (await schema.safeParseAsync(input)).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}
