import type { ReactNode } from 'react';

import type { IconName } from '@/ui/theme/icons';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, sizes, type ColorName } from '@/ui/theme/tokens';

import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.button} pressedStyle={styles.pressed}>
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  pressed: { backgroundColor: colors.primarySubtle },
}));
