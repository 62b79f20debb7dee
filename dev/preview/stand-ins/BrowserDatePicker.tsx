import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/device/device-services';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={{
        padding: 14,
        font: '16px system-ui',
        colorScheme: 'light dark',
        background: 'transparent',
        border: `1px solid ${accentColor}`,
        borderRadius: 14,
      }}
    />
  );
}
