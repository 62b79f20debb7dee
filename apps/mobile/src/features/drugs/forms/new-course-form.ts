import { type CalendarDate, isSameDrugName, SINGLE_DOSE_FREQUENCY } from '@graftline/clinical';
import { z } from 'zod';

import { type LocalCourse } from '@/features/drugs/useCourses';
import { addFieldErrors } from '@/features/records/schemas/add-field-errors';
import { createRequiredTextSchema, type MrnCheck } from '@/features/records/schemas/free-text-schema';
import { buildCreateEdit, type Edit } from '@/sync/edits';

import { createDoseShape, type DoseInput, type DoseValues } from './dose-fields';
import { describeEarlyStop } from './stop-form';

const DRUG_NAME_MAX_LENGTH = 100;

interface CourseFields {
  drug: string;
  stopDate: CalendarDate | null;
}

export type NewCourseInput = DoseInput & CourseFields;
export type NewCourseValues = DoseValues & CourseFields;

export function getNewCourseDefaults(today: CalendarDate): NewCourseInput {
  return {
    drug: '',
    dose: '',
    unit: null,
    route: null,
    frequency: { choice: null, otherText: '' },
    startDate: today,
    stopDate: null,
    targetTrough: '',
    notes: '',
  };
}

export function createNewCourseSchema(mrnCheck: MrnCheck): z.ZodType<NewCourseValues, NewCourseInput> {
  return z
    .object({
      ...createDoseShape(mrnCheck),
      drug: createRequiredTextSchema(DRUG_NAME_MAX_LENGTH, mrnCheck, 'Enter the drug’s name.'),
      stopDate: z.string().nullable(),
    })
    .superRefine(({ startDate, stopDate }, context) => {
      if (stopDate === null || stopDate >= startDate) return;
      addFieldErrors(context, { stopDate: describeEarlyStop(startDate) });
    })
    .transform((values) => {
      const impliedStopDate = values.frequency === SINGLE_DOSE_FREQUENCY ? values.startDate : null;
      return { ...values, stopDate: values.stopDate ?? impliedStopDate };
    });
}

/** Finds a course of the same drug and route on any of the new course's days. */
export function findOverlappingCourse(
  courses: LocalCourse[],
  values: NewCourseValues,
): LocalCourse | undefined {
  return courses.find(
    ({ state, drug, displayEntry, startDate, stopDate }) =>
      state !== 'struck' &&
      isSameDrugName(drug, values.drug) &&
      displayEntry.route === values.route &&
      (stopDate === null || stopDate >= values.startDate) &&
      (values.stopDate === null || values.stopDate >= startDate),
  );
}

export function buildNewCourseEdits(patientId: string, courseId: string, values: NewCourseValues): Edit[] {
  return [buildCreateEdit('drugCourses', courseId, { ...values, patientId, courseId })];
}
