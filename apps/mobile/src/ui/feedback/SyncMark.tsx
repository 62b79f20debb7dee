import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

interface SyncMarkProps {
  state: 'synced' | 'pending' | 'rejected';
  isIconOnly?: boolean;
}

const MARKS = {
  pending: { label: 'Waiting to sync', icon: 'pending', color: 'info' },
  rejected: { label: 'Not accepted', icon: 'error', color: 'error' },
} as const;

/** The mark's text, for the accessible name of the row that shows it. */
export function describeSyncState(state: SyncMarkProps['state']): string | null {
  return state === 'synced' ? null : MARKS[state].label;
}

export function SyncMark({ state, isIconOnly }: SyncMarkProps): ReactNode {
  if (state === 'synced') return null;
  const { label, icon, color } = MARKS[state];

  if (isIconOnly) {
    return (
      <View accessible role="img" aria-label={label}>
        <Icon name={icon} size={16} color={color} />
      </View>
    );
  }
  return (
    <Row gap={spacing.xs}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}
