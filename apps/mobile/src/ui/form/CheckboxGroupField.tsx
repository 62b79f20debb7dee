import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Checkbox } from '@/ui/inputs/Checkbox';
import type { Option } from '@/ui/option';

import { BoundField } from './BoundField';
import type { FieldProps } from './form-props';

interface CheckboxGroupFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly (Option<string> & { description?: string })[];
}

/** The form's value lists the checked values in the order of `options`, whatever the order of the taps. */
export function CheckboxGroupField<Values extends FieldValues, Output>({
  options,
  ...fieldProps
}: CheckboxGroupFieldProps<Values, Output>): ReactNode {
  function toggleValue(checkedValues: string[], toggledValue: string): string[] {
    return options
      .map(({ value }) => value)
      .filter((value) =>
        value === toggledValue ? !checkedValues.includes(value) : checkedValues.includes(value),
      );
  }

  return (
    <BoundField {...fieldProps}>
      {({ value: checkedValues, onChange }) => (
        <View role="group" aria-label={fieldProps.label}>
          {options.map(({ value, ...checkboxProps }) => (
            <Checkbox
              key={value}
              {...checkboxProps}
              isChecked={checkedValues.includes(value)}
              onChange={() => onChange(toggleValue(checkedValues, value))}
            />
          ))}
        </View>
      )}
    </BoundField>
  );
}
