import { scoreChronicGvhd } from '@graftline/clinical';

import { type CreateFields } from '@/sync/edits';
import { FormError } from '@/ui/form/form-error';

import { type ChronicFormValues } from './chronic-form-schema';

/** Returns the inputs with their severity. Throws a FormError when no organ is scored. */
export function buildChronicFields(
  values: ChronicFormValues,
  patientId: string,
): CreateFields<'chronicAssessments'> {
  const { severity } = scoreChronicGvhd(values);
  if (severity === null) throw new FormError('Score at least one organ before saving.');
  return { ...values, patientId, severity };
}
