import { GVHD_INPUT_LIMITS, toCalendarDate } from '@graftline/clinical';
import { z } from 'zod';

import { pastDateSchema } from '@/features/records/schemas/date-schema';
import { createNumberSchema } from '@/features/records/schemas/number-schema';
import { type AcuteAssessment } from '@/sync/local-records';

/** One schema per organ, so that an invalid value in one organ leaves the live stages of the others. */
export const acuteOrganSchemas = {
  skin: z.object({
    skinBsaPct: createNumberSchema(GVHD_INPUT_LIMITS.skinBsaPct),
    hasBullaeOrDesquamation: z.boolean(),
  }),
  liver: z.object({
    bilirubinMgDl: createNumberSchema(GVHD_INPUT_LIMITS.bilirubinMgDl),
  }),
  gi: z.object({
    stoolMlDay: createNumberSchema(GVHD_INPUT_LIMITS.stoolMlDay),
    upperGi: z.boolean(),
    hasSeverePainOrIleus: z.boolean(),
    pediatricWeightKg: createNumberSchema(GVHD_INPUT_LIMITS.pediatricWeightKg),
  }),
};

export const acuteFindingsSchema = z.object({
  ...acuteOrganSchemas.skin.shape,
  ...acuteOrganSchemas.liver.shape,
  ...acuteOrganSchemas.gi.shape,
});

export const acuteFormSchema = acuteFindingsSchema.extend({ date: pastDateSchema });

export type AcuteFormInput = z.input<typeof acuteFormSchema>;
export type AcuteFormValues = z.output<typeof acuteFormSchema>;

export function getAcuteFormDefaults(now: Date): AcuteFormInput {
  return {
    date: toCalendarDate(now),
    skinBsaPct: '',
    hasBullaeOrDesquamation: false,
    bilirubinMgDl: '',
    stoolMlDay: '',
    upperGi: false,
    hasSeverePainOrIleus: false,
    pediatricWeightKg: '',
  };
}

export function toAcuteFormInput(assessment: AcuteAssessment): AcuteFormInput {
  return {
    ...assessment,
    skinBsaPct: String(assessment.skinBsaPct ?? ''),
    bilirubinMgDl: String(assessment.bilirubinMgDl ?? ''),
    stoolMlDay: String(assessment.stoolMlDay ?? ''),
    pediatricWeightKg: String(assessment.pediatricWeightKg ?? ''),
  };
}
