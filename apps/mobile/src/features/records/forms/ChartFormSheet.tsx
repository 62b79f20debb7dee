import { type ReactNode } from 'react';
import { type FieldValues } from 'react-hook-form';

import { FormSheet, type FormSheetProps } from '@/ui/form/FormSheet';

import { type EditSubmission, useSubmitEdits } from './useSubmitEdits';

export type ChartFormSheetProps<Values extends FieldValues, Output> = EditSubmission<Output> &
  Omit<FormSheetProps<Values, Output>, 'onSubmit'>;

/** A `FormSheet` that saves to the outbox. */
export function ChartFormSheet<Values extends FieldValues, Output>({
  buildEdits,
  confirmSave,
  ...formProps
}: ChartFormSheetProps<Values, Output>): ReactNode {
  const submitEdits = useSubmitEdits(buildEdits, confirmSave);
  return <FormSheet {...formProps} onSubmit={submitEdits} />;
}
