import { type CalendarDate, isOngoingOutcome, type Outcome, OUTCOMES } from '@graftline/clinical';
import { z } from 'zod';

import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { findReportTimeError, findResolvedDateError } from '@/features/adverse-events/forms/toxicity-rules';
import { addFieldErrors } from '@/features/records/schemas/add-field-errors';
import { pastDateSchema, pastTimeSchema } from '@/features/records/schemas/date-schema';
import { type Toxicity } from '@/sync/local-records';

interface ResolveInput {
  resolvedDate: CalendarDate | null;
  outcome: Outcome | null;
}

export function getResolveDefaults({ outcome }: Toxicity, today: CalendarDate): ResolveInput {
  return { resolvedDate: today, outcome: isOngoingOutcome(outcome) ? null : outcome };
}

export function createResolveSchema({
  toxicity,
  scores,
}: AdverseEvent): z.ZodType<ResolveInput & { resolvedDate: CalendarDate }, ResolveInput> {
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
