import { type CalendarDate, formatDate } from '@graftline/clinical';
import { z } from 'zod';

import { getLatestEntry } from '@/features/drugs/course-entries';
import { type LocalCourse } from '@/features/drugs/useCourses';
import { createOptionalReasonSchema, type MrnCheck } from '@/features/records/schemas/free-text-schema';
import { buildUpdateEdits, type Edit } from '@/sync/edits';

import { createChoiceSchema } from './dose-fields';

interface StopInput {
  stopDate: CalendarDate | null;
  reason: string;
}

interface StopValues {
  stopDate: CalendarDate;
  reason: string | null;
}

export function describeEarlyStop(startDate: CalendarDate): string {
  return `Choose the start date, ${formatDate(startDate)}, or a later one.`;
}

export function createStopSchema(
  { startDate }: LocalCourse,
  mrnCheck: MrnCheck,
): z.ZodType<StopValues, StopInput> {
  return z.object({
    stopDate: createChoiceSchema('Choose a date.').refine(
      (stopDate) => stopDate >= startDate,
      describeEarlyStop(startDate),
    ),
    reason: createOptionalReasonSchema(mrnCheck),
  });
}

/** Updates one entry: the server copies its stop date to the others. */
export function buildStopEdits(shownCourse: LocalCourse, { stopDate, reason }: StopValues): Edit[] {
  return buildUpdateEdits('drugCourses', getLatestEntry(shownCourse), { stopDate }, reason);
}
