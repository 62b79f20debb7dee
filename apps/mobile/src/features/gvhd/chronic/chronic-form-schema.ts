import { CHRONIC_ORGANS, getLungScore, GVHD_INPUT_LIMITS, toCalendarDate } from '@graftline/clinical';
import { z } from 'zod';

import { pastDateSchema } from '@/features/records/schemas/date-schema';
import { createNumberSchema } from '@/features/records/schemas/number-schema';
import { type ChronicAssessment } from '@/sync/local-records';

const enteredFindingsSchema = z.object({
  scores: z.record(z.enum(CHRONIC_ORGANS), z.number().nullable()),
  fev1Pct: createNumberSchema(GVHD_INPUT_LIMITS.fev1Pct),
  nonGvhdOrgans: z.array(z.enum(CHRONIC_ORGANS)),
});

type ChronicFindings = z.output<typeof enteredFindingsSchema>;

// The band is derived and never written to the form: the "8" of a half-typed "85" must not leave score 3 behind.
function applyFev1Band<Findings extends ChronicFindings>(findings: Findings): Findings {
  const lungs = getLungScore(findings.scores.lungs, findings.fev1Pct);
  return { ...findings, scores: { ...findings.scores, lungs } };
}

export const chronicFormSchema = enteredFindingsSchema
  .extend({ date: pastDateSchema })
  .transform(applyFev1Band)
  .superRefine(({ scores, nonGvhdOrgans }, context) => {
    for (const organ of nonGvhdOrgans) {
      if (scores[organ] !== null) continue;
      const message = 'Choose a score, or uncheck “Entirely from another cause”.';
      context.addIssue({ code: 'custom', path: ['scores', organ], message });
    }
  });

export type ChronicFormInput = z.input<typeof chronicFormSchema>;
export type ChronicFormValues = z.output<typeof chronicFormSchema>;

export interface LiveChronicFindings extends ChronicFindings {
  /** When true, `fev1Pct` is null and the lung score ignores the typed FEV1. */
  isFev1Invalid: boolean;
}

/** Returns the findings entered so far, with the FEV1 band applied. */
export function parseLiveFindings({ scores, fev1Pct, nonGvhdOrgans }: ChronicFormInput): LiveChronicFindings {
  const fev1 = enteredFindingsSchema.shape.fev1Pct.safeParse(fev1Pct);
  return applyFev1Band({ scores, nonGvhdOrgans, fev1Pct: fev1.data ?? null, isFev1Invalid: !fev1.success });
}

export function getChronicFormDefaults(now: Date): ChronicFormInput {
  return {
    date: toCalendarDate(now),
    scores: {
      skin: null,
      mouth: null,
      eyes: null,
      giTract: null,
      liver: null,
      lungs: null,
      jointsFascia: null,
      genitalTract: null,
    },
    fev1Pct: '',
    nonGvhdOrgans: [],
  };
}

/** A lung score that equals the FEV1 band is left for the band to set, so that correcting FEV1 corrects it too. */
export function toChronicFormInput({
  date,
  scores,
  fev1Pct,
  nonGvhdOrgans,
}: ChronicAssessment): ChronicFormInput {
  const lungs = scores.lungs === getLungScore(null, fev1Pct) ? null : scores.lungs;
  return { date, scores: { ...scores, lungs }, fev1Pct: String(fev1Pct ?? ''), nonGvhdOrgans };
}
