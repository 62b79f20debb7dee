import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { spacing } from '@/ui/theme/tokens';

import { Skeleton } from './Skeleton';

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Column isFlexible gap={10}>
              <Skeleton width="55%" height={16} />
              <Skeleton width="75%" height={12} />
            </Column>
            <Skeleton width={68} height={26} />
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    overflow: 'hidden',
  },
});
