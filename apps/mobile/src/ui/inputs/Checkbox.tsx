import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Row } from '@/ui/Row';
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

const BOX_SIZE = 22;
const LABEL_GAP = 10;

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
      <Row gap={LABEL_GAP}>
        <View style={[styles.box, isChecked && styles.checkedBox]}>
          {isChecked && <Icon name="check" size={16} color="onPrimary" />}
        </View>
        <Text>{label}</Text>
      </Row>
      {description !== undefined && (
        <Text variant="caption" style={styles.description}>
          {description}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingVertical: 2 },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  description: { marginLeft: BOX_SIZE + LABEL_GAP },
  disabled: { opacity: 0.5 },
}));
