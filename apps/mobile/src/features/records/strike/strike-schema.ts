import { z } from 'zod';

import {
  createRequiredTextSchema,
  type MrnCheck,
  REASON_MAX_LENGTH,
} from '@/features/records/schemas/free-text-schema';

const REASON_MIN_LENGTH = 3;
const SHORT_REASON_MESSAGE = `Give a reason of at least ${REASON_MIN_LENGTH} characters.`;

interface StrikeValues {
  reason: string;
}

export function createStrikeSchema(mrnCheck: MrnCheck): z.ZodType<StrikeValues, StrikeValues> {
  return z.object({
    reason: createRequiredTextSchema(REASON_MAX_LENGTH, mrnCheck, SHORT_REASON_MESSAGE).refine(
      (reason) => [...reason].length >= REASON_MIN_LENGTH,
      SHORT_REASON_MESSAGE,
    ),
  });
}
