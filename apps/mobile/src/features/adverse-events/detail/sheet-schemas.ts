import { type Outcome, OUTCOMES } from '@graftline/clinical';
import { z } from 'zod';

import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import {
  addFieldErrors,
  findReportTimeError,
  findResolvedDateError,
} from '@/features/adverse-events/forms/toxicity-rules';
import { pastDateSchema, pastTimeSchema } from '@/features/records/date-schema';
import { type Toxicity } from '@/sync/local-records';

export function createResolveSchema({
  toxicity,
  scores,
}: AdverseEvent): z.ZodType<
  { resolvedDate: string; outcome: Outcome | null },
  { resolvedDate: string | null; outcome: Outcome | null }
> {
  return z
    .object({ resolvedDate: pastDateSchema, outcome: z.enum(OUTCOMES).nullable() })
    .superRefine((values, context) => {
      addFieldErrors(context, { resolvedDate: findResolvedDateError({ ...toxicity, ...values }, scores) });
    });
}

export function createReportSchema({
  awareAt,
}: Toxicity): z.ZodType<{ reportedAt: string }, { reportedAt: string | null }> {
  return z.object({ reportedAt: pastTimeSchema }).superRefine(({ reportedAt }, context) => {
    addFieldErrors(context, { reportedAt: findReportTimeError({ awareAt, reportedAt }) });
  });
}
