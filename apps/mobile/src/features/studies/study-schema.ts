import { z } from 'zod';

import type { Schemas } from '@/api/api-types';
import { createTextSchema } from '@/features/auth/account-schemas';

const PROTOCOL_NUMBER_MAX_LENGTH = 60;

export const acuteCriteriaSchema = z.enum(['seattle', 'magic']);

export const studySchema = z.object({
  name: createTextSchema().min(1, 'Enter the study’s name.'),
  protocolNo: createTextSchema(PROTOCOL_NUMBER_MAX_LENGTH),
  acuteCriteria: acuteCriteriaSchema,
});

export type StudyValues = z.infer<typeof studySchema>;

/** Omits the optional fields that the user left alone, so that another admin's change to them stands. */
export function buildStudyUpdate(shownValues: StudyValues, values: StudyValues): Schemas['StudyRequest'] {
  const update: Schemas['StudyRequest'] = { name: values.name };
  if (values.protocolNo !== shownValues.protocolNo) update.protocolNo = values.protocolNo;
  if (values.acuteCriteria !== shownValues.acuteCriteria) update.acuteCriteria = values.acuteCriteria;
  return update;
}
