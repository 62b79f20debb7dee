import { type CalendarDate, DRUG_FREQUENCIES, formatDate, takesEffect } from '@graftline/clinical';
import { z } from 'zod';

import { describeErrorCode } from '@/api/error-messages';
import { getLatestEntry } from '@/features/drugs/course-entries';
import { type LocalCourse } from '@/features/drugs/useCourses';
import { addFieldErrors } from '@/features/records/schemas/add-field-errors';
import { createOptionalReasonSchema, type MrnCheck } from '@/features/records/schemas/free-text-schema';
import { buildDoseChangeEdit, type Edit } from '@/sync/edits';
import { type DrugCourse } from '@/sync/local-records';

import { createDoseShape, type DoseInput, type DoseValues, OTHER_FREQUENCY } from './dose-fields';

export type DoseChangeInput = DoseInput & { reason: string };
export type DoseChangeValues = DoseValues & { reason: string | null };

const COMPARED_FIELDS = ['dose', 'unit', 'route', 'frequency', 'targetTrough'] as const;

/** Carries over how the drug is given, and leaves the dose blank. */
export function getDoseChangeDefaults(course: LocalCourse, today: CalendarDate): DoseChangeInput {
  const { unit, route, frequency, targetTrough } = course.displayEntry;
  return {
    dose: '',
    unit,
    route,
    frequency: DRUG_FREQUENCIES.includes(frequency)
      ? { choice: frequency, otherText: '' }
      : { choice: OTHER_FREQUENCY, otherText: frequency },
    // While a taper is being entered, a step left at today would replace the current dose.
    startDate: course.state === 'current' && findNextEntry(course, today) === undefined ? today : null,
    targetTrough: targetTrough ?? '',
    notes: '',
    reason: '',
  };
}

export function createDoseChangeSchema(
  course: LocalCourse,
  mrnCheck: MrnCheck,
): z.ZodType<DoseChangeValues, DoseChangeInput> {
  return z
    .object({ ...createDoseShape(mrnCheck), reason: createOptionalReasonSchema(mrnCheck) })
    .superRefine((values, context) => {
      if (course.state === 'struck') {
        addFieldErrors(context, { dose: describeErrorCode('course_struck') });
      } else if (course.stopDate !== null && values.startDate > course.stopDate) {
        const message = `Choose a date up to the stop date, ${formatDate(course.stopDate)}. To restart the drug, add it again.`;
        addFieldErrors(context, { startDate: message });
      } else if (repeatsDoseInEffect(course, values)) {
        addFieldErrors(context, { dose: 'This is already the dose on that date.' });
      }
    });
}

function repeatsDoseInEffect({ activeEntries }: LocalCourse, values: DoseChangeValues): boolean {
  const entry = activeEntries.filter(({ startDate }) => startDate <= values.startDate).at(-1);
  return values.notes === null && COMPARED_FIELDS.every((name) => entry?.[name] === values[name]);
}

/** Finds the entry that will end a new dose from `startDate`. */
export function findNextEntry({ periods }: LocalCourse, startDate: CalendarDate): DrugCourse | undefined {
  return periods.find((period) => takesEffect(period) && period.entry.startDate > startDate)?.entry;
}

/** `shownCourse` must be the course as the form first showed it, so that an unseen change is a conflict. */
export function buildDoseChangeEdits(
  shownCourse: LocalCourse,
  entryId: string,
  { reason, ...doseValues }: DoseChangeValues,
): Edit[] {
  const shownEntry = getLatestEntry(shownCourse);
  const { patientId, courseId, drug } = shownEntry;
  // A new entry inherits the stop date that the course has when the entry arrives.
  const fields = { ...doseValues, patientId, courseId, drug, stopDate: null };
  return [buildDoseChangeEdit(entryId, fields, shownEntry, reason)];
}
