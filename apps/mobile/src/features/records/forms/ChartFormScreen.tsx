import { type ReactNode } from 'react';
import { type FieldValues } from 'react-hook-form';

import { formatPatientSubtitle } from '@/features/records/patient-label';
import { type Patient } from '@/sync/local-records';
import { FormScreen, type FormScreenProps } from '@/ui/form/FormScreen';
import { useNow } from '@/ui/useNow';

import { type EditSubmission, useSubmitEdits } from './useSubmitEdits';

type ChartFormScreenProps<Values extends FieldValues, Output> = EditSubmission<Output> &
  Omit<FormScreenProps<Values, Output>, 'onSubmit' | 'subtitle'> & { patient: Patient };

/** A `FormScreen` that names its patient and saves to the outbox. */
export function ChartFormScreen<Values extends FieldValues, Output>({
  patient,
  buildEdits,
  confirmSave,
  ...formProps
}: ChartFormScreenProps<Values, Output>): ReactNode {
  const now = useNow();
  const submitEdits = useSubmitEdits(buildEdits, confirmSave);
  return <FormScreen {...formProps} subtitle={formatPatientSubtitle(patient, now)} onSubmit={submitEdits} />;
}
