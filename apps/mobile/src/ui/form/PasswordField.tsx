import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { InputButton } from '@/ui/inputs/InputButton';

import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps<Values extends FieldValues, Output> extends TextFieldProps<Values, Output> {
  /** Lets the password manager suggest a password instead of filling in the stored one. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: PasswordFieldProps<Values, Output>): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isRevealed}
      trailing={
        <InputButton
          icon={isRevealed ? 'hide' : 'show'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
