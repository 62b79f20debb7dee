import { formatDateTime } from '@graftline/clinical';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateTimeSheet } from './DateTimeSheet';
import { SheetPickerField, type PickerFieldProps } from './SheetPickerField';

/** The form's value is an ISO 8601 time or null. It is entered and shown in the phone's time zone. */
export function DateTimeField<Values extends FieldValues, Output>(
  fieldProps: PickerFieldProps<Values, Output>,
): ReactNode {
  return (
    <SheetPickerField
      {...fieldProps}
      icon="clock"
      formatValue={formatDateTime}
      renderSheet={(binding) => <DateTimeSheet {...binding} />}
    />
  );
}
