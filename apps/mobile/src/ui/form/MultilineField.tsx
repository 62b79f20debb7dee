import { formatNumber } from '@graftline/clinical';
import { useContext, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { RevealInputContext } from '@/ui/keyboard/InputScrollView';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { TextField, type TextFieldProps } from './TextField';

interface MultilineFieldProps<Values extends FieldValues, Output> extends TextFieldProps<Values, Output> {
  /** In code points, for the counter only: the schema refuses a longer text, so pasted text is never cut. */
  maxLength: number;
}

export function MultilineField<Values extends FieldValues, Output>({
  maxLength,
  ...fieldProps
}: MultilineFieldProps<Values, Output>): ReactNode {
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name }) ?? '';
  const characterCount = [...text].length;
  // iOS scrolls to a single-line input by itself, but not to one that gains lines.
  const revealInput = useContext(RevealInputContext);
  return (
    <TextField
      multiline
      returnKeyType="default"
      onFocus={revealInput}
      onLayout={revealInput}
      style={styles.input}
      trailing={
        <Text
          variant="caption"
          color={characterCount > maxLength ? 'error' : undefined}
          style={styles.counter}
        >
          {formatNumber(characterCount)} / {formatNumber(maxLength)}
        </Text>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 80,
    maxHeight: 180,
    marginBottom: spacing.xl,
    paddingBottom: 0,
    textAlignVertical: 'top',
  },
  counter: { position: 'absolute', right: spacing.md, bottom: 6 },
});
