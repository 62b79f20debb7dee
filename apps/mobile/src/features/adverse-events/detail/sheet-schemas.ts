import {
  type CalendarDate,
  findDeathDate,
  isOngoingOutcome,
  type Outcome,
  OUTCOMES,
} from '@graftline/clinical';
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

/** A fatal event ends on the date of death. */
export function getResolveDefaults(
  { toxicity, scores }: Pick<AdverseEvent, 'toxicity' | 'scores'>,
  today: CalendarDate,
): ResolveInput {
  return {
    resolvedDate: findDeathDate(scores) ?? today,
    outcome: isOngoingOutcome(toxicity.outcome) ? null : toxicity.outcome,
  };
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
