import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OutboxItem } from '@/sync/outbox-item';
import { Card } from '@/ui/Card';
import { spacing } from '@/ui/theme/tokens';

import { OutboxItemRow } from './OutboxItemRow';

/** An outbox item, with `children` as its explanation and buttons. */
export function ItemCard({ item, children }: { item: OutboxItem; children?: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      <OutboxItemRow item={item} opensRecord />
      {children !== undefined && <View style={styles.details}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  details: { gap: spacing.sm, paddingBottom: spacing.md },
});
