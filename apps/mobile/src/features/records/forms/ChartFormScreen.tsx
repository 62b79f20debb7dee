import { type CalendarDate, toCalendarDate } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { type FieldValues } from 'react-hook-form';

import { formatPatientSubtitle } from '@/features/records/patient-label';
import { type Patient } from '@/sync/local-records';
import { FormScreen, type FormScreenProps } from '@/ui/form/FormScreen';
import { useNow } from '@/ui/useNow';

import { type EditSubmission, useSubmitEdits } from './useSubmitEdits';

type ChartFormScreenProps<Values extends FieldValues, Output> = EditSubmission<Output> &
  Omit<FormScreenProps<Values, Output>, 'onSubmit' | 'subtitle'> & {
    patient: Patient;
    /** A date in the header, whose transplant day the subtitle then shows instead of today's. */
    headerDate?: CalendarDate | null;
  };

/** A `FormScreen` that names its patient and saves to the outbox. */
export function ChartFormScreen<Values extends FieldValues, Output>({
  patient,
  headerDate,
  buildEdits,
  confirmSave,
  ...formProps
}: ChartFormScreenProps<Values, Output>): ReactNode {
  const now = useNow();
  const submitEdits = useSubmitEdits(buildEdits, confirmSave);
  const subtitle = formatPatientSubtitle(patient, headerDate ?? toCalendarDate(now));
  return <FormScreen {...formProps} subtitle={subtitle} onSubmit={submitEdits} />;
}
