import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Column } from '@/ui/Column';
import { ChoiceChips } from '@/ui/inputs/ChoiceChips';
import { Text } from '@/ui/Text';

import { TextField, type TextFieldProps } from './TextField';

interface SuggestedTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps<Values, Output> {
  suggestions: readonly string[];
}

/** A text field under chips that fill it in. */
export function SuggestedTextField<Values extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: SuggestedTextFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const options = suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }));

  return (
    <Column gap={10}>
      <Column gap={6}>
        <Text variant="label">{fieldProps.label}</Text>
        <ChoiceChips label="Suggestions" options={options} value={field.value} onChange={field.onChange} />
      </Column>
      <TextField placeholder="Or type your own" {...fieldProps} isLabelHidden />
    </Column>
  );
}
