import type { CalendarDate } from '@graftline/clinical';
import { z } from 'zod';

import { pastDateSchema } from '@/features/records/schemas/date-schema';
import {
  createOptionalReasonSchema,
  createRequiredTextSchema,
  type MrnCheck,
} from '@/features/records/schemas/free-text-schema';

const OFF_STUDY_REASON_MAX_LENGTH = 200;

export function createOffStudySchema(
  mrnCheck: MrnCheck,
): z.ZodType<
  { offStudyDate: CalendarDate; offStudyReason: string },
  { offStudyDate: CalendarDate | null; offStudyReason: string }
> {
  return z.object({
    offStudyDate: pastDateSchema,
    offStudyReason: createRequiredTextSchema(
      OFF_STUDY_REASON_MAX_LENGTH,
      mrnCheck,
      'Choose or type a reason.',
    ),
  });
}

export function createBackOnStudySchema(
  mrnCheck: MrnCheck,
): z.ZodType<{ reason: string | null }, { reason: string }> {
  return z.object({ reason: createOptionalReasonSchema(mrnCheck) });
}
