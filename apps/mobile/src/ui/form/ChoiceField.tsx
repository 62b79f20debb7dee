import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChoiceChips } from '@/ui/inputs/ChoiceChips';
import type { Option } from '@/ui/option';

import { BoundField } from './BoundField';
import type { FieldProps } from './form-props';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<unknown>[];
  isDisabled?: boolean;
  /** A tap on the selected option then sets the value to null. */
  isClearable?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output>({
  options,
  isDisabled,
  isClearable,
  ...fieldProps
}: ChoiceFieldProps<Values, Output>): ReactNode {
  return (
    <BoundField {...fieldProps}>
      {({ value, onChange }) => (
        <ChoiceChips
          label={fieldProps.label}
          options={options}
          value={value}
          isDisabled={isDisabled}
          onChange={(chosenValue) => onChange(isClearable && chosenValue === value ? null : chosenValue)}
        />
      )}
    </BoundField>
  );
}
