import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/ui/feedback/Skeleton';
import { ListRow } from '@/ui/ListRow';
import { spacing } from '@/ui/theme/tokens';

/** Takes the place of an event's row while its chart is being read, or if the read failed. */
export function ChartPlaceholderRow({ chartQuery }: { chartQuery: UseQueryResult }): ReactNode {
  if (chartQuery.isError) {
    return (
      <ListRow
        icon="error"
        title="Could not load this event"
        subtitle="Tap to try again"
        onPress={() => void chartQuery.refetch()}
      />
    );
  }
  return (
    <View style={styles.skeleton}>
      <Skeleton width="55%" height={16} />
      <Skeleton width="75%" height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { justifyContent: 'center', gap: spacing.sm, height: 63 },
});
