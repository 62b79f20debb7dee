import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../device-services';

export function PlatformDatePicker({
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  function reportChange(selectedTime: Date): void {
    const selectedDate = lightFormat(selectedTime, 'yyyy-MM-dd');
    // Android also reports the initial selection when the calendar mounts.
    if (selectedDate !== value) onChange(selectedDate);
  }

  return (
    <DateTimePicker
      mode="date"
      display="inline"
      presentation="inline"
      value={parseISO(value)}
      minimumDate={minimumDate === undefined ? undefined : parseISO(minimumDate)}
      maximumDate={maximumDate === undefined ? undefined : endOfDay(parseISO(maximumDate))}
      accentColor={accentColor}
      onValueChange={(_event, selectedTime) => reportChange(selectedTime)}
    />
  );
}
