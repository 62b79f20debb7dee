import { useContext, type ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { InputBox, type InputBoxProps } from '@/ui/inputs/InputBox';

import { BoundField } from './BoundField';
import type { FieldProps } from './form-props';
import { FormScopeContext } from './FormScope';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Omit<InputBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> {
  /** Makes the return key Next, which focuses that field. */
  nextField?: FieldPath<Values>;
  /** Makes the return key Go, which submits the form. */
  submitsForm?: boolean;
}

function useReturnKey(nextField: string | undefined, submitsForm: boolean | undefined): TextInputProps {
  const scope = useContext(FormScopeContext);
  if (nextField !== undefined) {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => scope?.focusField(nextField),
    };
  }
  if (submitsForm) return { returnKeyType: 'go', onSubmitEditing: scope?.submitForm };
  return { returnKeyType: 'done' };
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isLabelHidden,
  nextField,
  submitsForm,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const returnKeyProps = useReturnKey(nextField, submitsForm);
  return (
    <BoundField control={control} name={name} label={label} hint={hint} isLabelHidden={isLabelHidden}>
      {({ ref, value, onChange, onBlur }, isInvalid) => (
        <InputBox
          aria-label={label}
          accessibilityHint={hint}
          {...returnKeyProps}
          {...inputProps}
          ref={ref}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={isInvalid}
        />
      )}
    </BoundField>
  );
}
