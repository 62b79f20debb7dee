import { type ReactNode } from 'react';
import { View } from 'react-native';

import { type OrganView } from '@/features/gvhd/assessment-view';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { GRID_GAP, useGridRowHeights } from './useGridRowHeights';

interface GridRowLabelsProps {
  heading: string;
  organs: readonly OrganView[];
}

/** Hidden from screen readers, because each visit's own label names its organs. */
export function GridRowLabels({ heading, organs }: GridRowLabelsProps): ReactNode {
  const heights = useGridRowHeights();
  return (
    <View aria-hidden style={{ gap: GRID_GAP, paddingRight: spacing.sm }}>
      <View style={{ height: heights.heading }}>
        <Text variant="meta">{heading}</Text>
      </View>
      <View style={{ height: heights.overall, justifyContent: 'center' }}>
        <Text variant="row">Overall</Text>
      </View>
      {organs.map(({ label }) => (
        <View key={label} style={{ height: heights.organ, justifyContent: 'center' }}>
          <Text variant="meta">{label}</Text>
        </View>
      ))}
    </View>
  );
}
