import {
  combineDateAndTime,
  formatDate,
  formatDateTime,
  parseTimeOfDay,
  toCalendarDate,
  toTimeOfDay,
} from '@graftline/clinical';
import { useState, type ReactNode } from 'react';

import { useDeviceServices } from '@/device/DeviceServicesContext';
import { InputBox } from '@/ui/inputs/InputBox';
import { useTheme } from '@/ui/theme/useTheme';
import { useNow } from '@/ui/useNow';

import { FieldFrame } from './FieldFrame';
import { PickerSheet, type PickerBinding } from './PickerSheet';

const TIME_LABEL = 'Time, 24-hour';
const SHORTCUTS = [{ label: 'Now', getValue: () => new Date().toISOString() }];

export function DateTimeSheet(binding: PickerBinding): ReactNode {
  const { DatePicker } = useDeviceServices();
  const { colors } = useTheme();
  const today = toCalendarDate(useNow());
  const initialTime = binding.value === null ? new Date() : new Date(binding.value);
  const [date, setDate] = useState(toCalendarDate(initialTime));
  const [timeText, setTimeText] = useState(toTimeOfDay(initialTime));
  const timeOfDay = parseTimeOfDay(timeText);
  const time = timeOfDay.isValid ? combineDateAndTime(date, timeOfDay.value) : timeOfDay;
  const draftValue = time.isValid ? time.value : null;

  return (
    <PickerSheet
      {...binding}
      message={draftValue === null ? formatDate(date) : formatDateTime(draftValue)}
      shortcuts={SHORTCUTS}
      draftValue={draftValue}
    >
      <FieldFrame name="timeOfDay" label={TIME_LABEL} error={time.isValid ? undefined : time.message}>
        <InputBox
          isMono
          aria-label={TIME_LABEL}
          icon="clock"
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          selectTextOnFocus
          value={timeText}
          onChangeText={setTimeText}
          isInvalid={!time.isValid}
        />
      </FieldFrame>
      <DatePicker value={date} maximumDate={today} accentColor={colors.primary} onChange={setDate} />
    </PickerSheet>
  );
}
