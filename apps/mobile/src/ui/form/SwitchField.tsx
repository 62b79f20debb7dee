import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { IconName } from '@/ui/icons';
import { SwitchRow } from '@/ui/SwitchRow';

import { BoundField } from './BoundField';
import type { FieldProps } from './form-props';

interface SwitchFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

export function SwitchField<Values extends FieldValues, Output>({
  description,
  icon,
  isDisabled,
  ...fieldProps
}: SwitchFieldProps<Values, Output>): ReactNode {
  return (
    <BoundField {...fieldProps} isLabelHidden isListRow>
      {({ value, onChange }) => (
        <SwitchRow
          label={fieldProps.label}
          description={description}
          icon={icon}
          isDisabled={isDisabled}
          isOn={value}
          onChange={onChange}
        />
      )}
    </BoundField>
  );
}
