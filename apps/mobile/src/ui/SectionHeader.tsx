import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/ui/theme/tokens';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: ReactNode;
}

export function SectionHeader({ title, count, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, !action && styles.withoutAction]}>
      <Text role="heading" variant="label">
        {count === undefined ? title : `${title} · ${count}`}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  withoutAction: { paddingTop: 6 },
});
