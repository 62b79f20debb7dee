import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SwitchRow } from '@/ui/inputs/SwitchRow';
import type { IconName } from '@/ui/theme/icons';

import { BoundField } from './BoundField';
import type { FieldProps } from './form-props';

interface SwitchFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  icon?: IconName;
}

export function SwitchField<Values extends FieldValues, Output>({
  icon,
  ...fieldProps
}: SwitchFieldProps<Values, Output>): ReactNode {
  return (
    <BoundField {...fieldProps} isLabelHidden isListRow>
      {({ value, onChange }) => (
        <SwitchRow label={fieldProps.label} icon={icon} isOn={value} onChange={onChange} />
      )}
    </BoundField>
  );
}
