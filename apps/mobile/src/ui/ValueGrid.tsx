import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { spacing } from '@/ui/theme/tokens';

import { LabelledValue } from './LabelledValue';
import { Row } from './Row';

export interface ValueGridItem {
  label: string;
  value: string;
}

interface ValueGridProps {
  items: readonly ValueGridItem[];
  isStruck?: boolean;
}

/** Fits a date. */
const COLUMN_WIDTH = 97;

/** Labelled values that wrap into aligned columns. */
export function ValueGrid({ items, isStruck }: ValueGridProps): ReactNode {
  const minWidth = COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap={spacing.md} isWrapping>
      {items.map((item, index) => (
        // No column follows the last item, so it may fit in less than a column's width.
        <View key={item.label} style={[{ flexShrink: 1 }, index < items.length - 1 && { minWidth }]}>
          <LabelledValue {...item} isStruck={isStruck} />
        </View>
      ))}
    </Row>
  );
}
