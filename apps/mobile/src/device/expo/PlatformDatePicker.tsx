import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { toCalendarDate } from '@graftline/clinical';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';

import type { DatePickerProps } from '@/device/device-services';

// Material's calendar cuts off its last column below 360 dp, so it may extend into its parent's margins.
const CALENDAR_STYLE = Platform.select<ViewStyle>({
  android: { alignSelf: 'center', width: '100%', minWidth: 360 },
});

export function PlatformDatePicker({
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
}: DatePickerProps): ReactNode {
  function reportChange(selectedTime: Date): void {
    const selectedDate = toCalendarDate(selectedTime);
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
      style={CALENDAR_STYLE}
      onValueChange={(_event, selectedTime) => reportChange(selectedTime)}
    />
  );
}
