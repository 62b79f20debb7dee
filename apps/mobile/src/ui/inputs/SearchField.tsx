import type { ReactNode } from 'react';

import { InputBox } from './InputBox';
import { InputButton } from './InputButton';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

const QUERY_MAX_LENGTH = 200;

export function SearchField({ label, onChange, ...inputProps }: SearchFieldProps): ReactNode {
  return (
    <InputBox
      {...inputProps}
      role="searchbox"
      aria-label={label}
      icon="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={QUERY_MAX_LENGTH}
      returnKeyType="search"
      onChangeText={onChange}
      trailing={
        inputProps.value !== '' && (
          <InputButton icon="clear" label="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}
