import { formatDate } from '@graftline/clinical';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useNow } from '@/ui/useNow';

import { DateSheet, type DateLimits } from './DateSheet';
import { findRecentDayLabel } from './recent-days';
import { SheetPickerField, type PickerFieldProps } from './SheetPickerField';

/** The form's value is `YYYY-MM-DD` or null. */
export function DateField<Values extends FieldValues, Output>({
  allowsFuture,
  minimumDate,
  ...fieldProps
}: PickerFieldProps<Values, Output> & DateLimits): ReactNode {
  const now = useNow();

  function describeDate(date: string): string {
    const recentDayLabel = findRecentDayLabel(date, now);
    if (recentDayLabel === undefined) return formatDate(date);
    return fieldProps.variant === 'chip' ? recentDayLabel : `${recentDayLabel}, ${formatDate(date)}`;
  }

  return (
    <SheetPickerField
      {...fieldProps}
      icon="calendar"
      formatValue={describeDate}
      renderSheet={(binding) => (
        <DateSheet {...binding} allowsFuture={allowsFuture} minimumDate={minimumDate} />
      )}
    />
  );
}
