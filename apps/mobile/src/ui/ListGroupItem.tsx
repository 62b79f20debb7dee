import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, spacing } from '@/ui/theme/tokens';

import { Divider } from './Divider';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `ListGroup`, for a `ScreenList` with no gap. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <SurfaceContext value>{children}</SurfaceContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
