import { useContext, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Pressable, StyleSheet } from 'react-native';

import { Text } from '@/ui/Text';

import { FormScopeContext } from './FormScope';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps<Values extends FieldValues, Output> extends TextFieldProps<Values, Output> {
  unit: string;
  isDecimal?: boolean;
}

/** The form's value is the text as typed; the schema parses it. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  isDecimal,
  ...fieldProps
}: NumberFieldProps<Values, Output>): ReactNode {
  const scope = useContext(FormScopeContext);
  return (
    <TextField
      isMono
      inputMode={isDecimal ? 'decimal' : 'numeric'}
      autoComplete="off"
      accessibilityHint={unit}
      trailing={
        // The unit can cover half of the box, so a tap on it focuses the input too.
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => scope?.focusField(fieldProps.name)}
          style={styles.unit}
        >
          <Text variant="meta" style={styles.unitText}>
            {unit}
          </Text>
        </Pressable>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  unit: { flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center' },
  unitText: { textAlign: 'right' },
});
