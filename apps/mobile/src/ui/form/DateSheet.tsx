import { formatDate, toCalendarDate } from '@graftline/clinical';
import { useState, type ReactNode } from 'react';

import { useDeviceServices } from '@/device/DeviceServicesContext';
import { useTheme } from '@/ui/theme/useTheme';
import { useNow } from '@/ui/useNow';

import { PickerSheet, type PickerBinding } from './PickerSheet';
import { getDateDaysAgo, RECENT_DAYS } from './recent-days';

export interface DateLimits {
  allowsFuture?: boolean;
  minimumDate?: string;
}

export function DateSheet({ allowsFuture, minimumDate, ...binding }: PickerBinding & DateLimits): ReactNode {
  const { DatePicker } = useDeviceServices();
  const { colors } = useTheme();
  const now = useNow();
  const today = toCalendarDate(now);
  const defaultDate = minimumDate !== undefined && minimumDate > today ? minimumDate : today;
  // iOS reports a date for each turn of the month wheel, so the calendar's date waits for Done.
  const [draftDate, setDraftDate] = useState(binding.value ?? defaultDate);

  const shortcuts = RECENT_DAYS.map(({ label, daysAgo }) => ({
    label,
    getValue: () => getDateDaysAgo(daysAgo, new Date()),
    isDisabled: minimumDate !== undefined && getDateDaysAgo(daysAgo, now) < minimumDate,
  }));

  return (
    <PickerSheet {...binding} message={formatDate(draftDate)} shortcuts={shortcuts} draftValue={draftDate}>
      <DatePicker
        value={draftDate}
        minimumDate={minimumDate}
        maximumDate={allowsFuture ? undefined : defaultDate}
        accentColor={colors.primary}
        onChange={setDraftDate}
      />
    </PickerSheet>
  );
}
