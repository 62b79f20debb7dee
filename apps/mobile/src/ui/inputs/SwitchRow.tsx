import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/ui/Column';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import type { IconName } from '@/ui/theme/icons';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { fonts, radius, sizes, spacing } from '@/ui/theme/tokens';

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Takes only the width that it needs, for a section header. */
  isCompact?: boolean;
}

export function SwitchRow({ label, icon, isOn, onChange, isCompact }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, !isCompact && styles.fullRow]}
    >
      {icon && <Icon name={icon} color="primary" />}
      <Column isFlexible={!isCompact}>
        <Text variant={isCompact ? 'meta' : 'row'} style={styles.label}>
          {label}
        </Text>
      </Column>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  fullRow: { minHeight: sizes.control, paddingVertical: 10 },
  label: { fontFamily: fonts.medium },
  track: { width: 50, padding: 2, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: colors.switchThumb },
}));
