import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { sizes } from '@/ui/theme/tokens';

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  isDisabled,
  'aria-label': accessibleName = label,
}: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={accessibleName}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={styles.content}>
        <View style={[styles.box, isChecked && styles.checkedBox]}>
          {isChecked && <Icon name="check" size={16} color="onPrimary" />}
        </View>
        <View style={styles.texts}>
          <Text>{label}</Text>
          {description !== undefined && <Text variant="caption">{description}</Text>}
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  content: { flexDirection: 'row', gap: 10 },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  texts: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
}));
