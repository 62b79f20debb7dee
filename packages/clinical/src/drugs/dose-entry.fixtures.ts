import { type DoseEntry } from './courses';

export function buildDoseEntry(dose: number, startDate: string, fields: Partial<DoseEntry> = {}): DoseEntry {
  return {
    courseId: 'course-1',
    drug: 'Tacrolimus',
    dose,
    unit: 'mg',
    route: 'Oral',
    frequency: 'Twice daily',
    startDate,
    stopDate: null,
    status: 'active',
    sequence: 1,
    createdSequence: 1,
    ...fields,
  };
}
