import type { AcuteCriteria } from '@graftline/clinical';
import { z } from 'zod';

import { createTextSchema } from '@/features/auth/account-schemas';

const PROTOCOL_NUMBER_MAX_LENGTH = 60;

export interface StudyValues {
  name: string;
  protocolNo: string;
  acuteCriteria: AcuteCriteria;
}

export const acuteCriteriaSchema = z.enum(['seattle', 'magic']);

/** A study cannot be deleted, so a second one with the same name is refused. */
export function createStudySchema(otherStudyNames: string[]): z.ZodType<StudyValues, StudyValues> {
  return z.object({
    name: createTextSchema()
      .min(1, 'Enter the study’s name.')
      .refine(
        (name) => otherStudyNames.every((otherName) => otherName.toLowerCase() !== name.toLowerCase()),
        'Your site already has a study with this name.',
      ),
    protocolNo: createTextSchema(PROTOCOL_NUMBER_MAX_LENGTH),
    acuteCriteria: acuteCriteriaSchema,
  });
}
