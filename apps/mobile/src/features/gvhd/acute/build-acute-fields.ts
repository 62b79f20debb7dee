import { type AcuteCriteria, gradeAcuteGvhd } from '@graftline/clinical';

import { type CreateFields } from '@/sync/edits';
import { FormError } from '@/ui/form/form-error';

import { type AcuteFormValues } from './acute-form-schema';

/** Returns the inputs with their stages and grade. Throws a FormError when no organ is assessed. */
export function buildAcuteFields(
  values: AcuteFormValues,
  patientId: string,
  criteria: AcuteCriteria,
): CreateFields<'acuteAssessments'> {
  const { skinStage, liverStage, giStage, overallGrade } = gradeAcuteGvhd({ ...values, criteria });
  if (overallGrade === null) throw new FormError('Assess at least one organ before saving.');
  return { ...values, patientId, criteria, skinStage, liverStage, giStage, overallGrade };
}
