import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradeTile } from '@/ui/GradeTile';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius } from '@/ui/theme/tokens';

interface GradedOptionProps {
  grade: number;
  description: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  'aria-label'?: string;
}

export function GradedOption({
  grade,
  description,
  isSelected,
  isDisabled,
  onPress,
  'aria-label': accessibleName = `Grade ${grade}: ${description}`,
}: GradedOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={accessibleName}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <GradeTile label={grade} severity={isDisabled ? null : grade} />
      <Text variant="detail" color={isDisabled ? 'textSecondary' : 'text'} style={styles.description}>
        {description}
      </Text>
      <View style={!isDisabled && styles.checkSlot}>
        {isSelected && <Icon name="checkCircle" color="primary" />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 7,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.surfaceNested,
    backgroundColor: colors.surfaceNested,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySubtle },
  disabled: { paddingVertical: 2, opacity: 0.65 },
  description: { flex: 1, marginLeft: 10 },
  // Reserved in advance, so that a selection does not rewrap the text and move the other options.
  checkSlot: { width: 28, alignItems: 'center' },
}));
