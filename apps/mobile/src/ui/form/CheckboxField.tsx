import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Checkbox } from '@/ui/inputs/Checkbox';

import { BoundField } from './BoundField';
import type { FieldProps } from './form-props';

interface CheckboxFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  description?: string;
}

export function CheckboxField<Values extends FieldValues, Output>({
  description,
  ...fieldProps
}: CheckboxFieldProps<Values, Output>): ReactNode {
  return (
    <BoundField {...fieldProps} isLabelHidden>
      {({ value, onChange }) => (
        <Checkbox label={fieldProps.label} description={description} isChecked={value} onChange={onChange} />
      )}
    </BoundField>
  );
}
