import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/theme/icons';
import { useTheme } from '@/ui/theme/useTheme';

import { useInputStyles } from './useInputStyles';

export interface InputBoxProps extends TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  isMono?: boolean;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input in its outline. */
export function InputBox({
  icon,
  trailing,
  isMono,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        isInvalid && styles.invalidBox,
        inputProps.editable === false && styles.readOnlyBox,
      ]}
    >
      {icon && <Icon name={icon} color={isFocused ? 'text' : 'textSecondary'} />}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, styles.input, isMono && Boolean(inputProps.value) && styles.monoText, style]}
      />
      {trailing}
    </View>
  );
}
