import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Chip } from '@/ui/inputs/Chip';
import { useInputStyles } from '@/ui/inputs/useInputStyles';
import { ListRow } from '@/ui/ListRow';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import type { IconName } from '@/ui/theme/icons';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

/** `field` is an outlined box, `row` belongs in a `ListGroup`, and `chip` in a form's header. */
export type PickerVariant = 'field' | 'row' | 'chip';

interface PickerButtonProps extends Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  label: string;
  /** The chosen value as it is shown, or null if there is none. */
  text: string | null;
  placeholder: string;
  icon?: IconName;
  variant?: PickerVariant;
  isInvalid: boolean;
  onPress: () => void;
}

// In a narrow header, a longer chip with an icon would wrap the form's title.
const SHORT_CHIP_MAX_LENGTH = 5;

/** Shows a chosen value and opens its picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  variant = 'field',
  isInvalid,
  ...pressableProps
}: PickerButtonProps): ReactNode {
  const styles = useInputStyles();
  const isNarrow = useIsNarrowWindow();
  const shownText = text ?? placeholder;
  const buttonProps = { ...pressableProps, 'aria-label': `${label}: ${shownText}` };

  if (variant === 'chip') {
    const isIconHidden = isNarrow && shownText.length > SHORT_CHIP_MAX_LENGTH;
    return <Chip {...buttonProps} icon={isIconHidden ? undefined : icon} label={shownText} />;
  }
  if (variant === 'row') {
    const textProps = isNarrow ? { subtitle: shownText } : { value: shownText };
    return <ListRow {...buttonProps} {...textProps} icon={icon} title={label} />;
  }
  return (
    <Pressable {...buttonProps} style={[styles.box, isInvalid && styles.invalidBox]}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <Text style={[styles.text, styles.pickerText, text === null && styles.placeholderText]}>
        {shownText}
      </Text>
      <Icon name="chevronDown" size={20} color="textSecondary" />
    </Pressable>
  );
}
