import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export function CodeField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return (
    <TextField
      isMono
      icon="key"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      placeholder="XXXX-XXXX-XXXX"
      {...props}
    />
  );
}
