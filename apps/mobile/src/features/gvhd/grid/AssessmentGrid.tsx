import { type CalendarDate } from '@graftline/clinical';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { type AssessmentView } from '@/features/gvhd/assessment-view';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { GridRowLabels } from './GridRowLabels';
import { VisitColumn } from './VisitColumn';

interface AssessmentGridProps {
  /** Active assessments, latest first. */
  views: readonly AssessmentView[];
  transplantDate: CalendarDate | null;
}

const MIN_COLUMN_WIDTH = 50;

/** Organ by visit. The list is inverted, so it opens on the latest visit and renders earlier ones on demand. */
export function AssessmentGrid({ views, transplantDate }: AssessmentGridProps): ReactNode {
  const minimumColumnWidth = MIN_COLUMN_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  const [listWidth, setListWidth] = useState<number | null>(null);
  const visibleCount =
    listWidth === null ? views.length : Math.max(Math.floor(listWidth / minimumColumnWidth), 1);
  const columnWidth = Math.max((listWidth ?? 0) / visibleCount, minimumColumnWidth);

  const notes = [
    views.length > visibleCount && `${views.length} visits. Swipe right for earlier ones.`,
    views.some(({ isPartial }) => isPartial) && '– Not assessed',
    views.some(({ organs }) => organs.some((organ) => organ.hasNonGvhdCause)) &&
      '* Another cause, not counted',
  ].filter(Boolean);

  return (
    <Card>
      <View style={styles.grid}>
        <GridRowLabels heading={transplantDate === null ? 'Date' : 'Day'} organs={views[0]?.organs ?? []} />
        <FlatList
          horizontal
          inverted
          data={views}
          keyExtractor={({ record }) => record.id}
          renderItem={({ item }) => (
            <VisitColumn view={item} transplantDate={transplantDate} width={columnWidth} />
          )}
          getItemLayout={(_, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
          snapToInterval={columnWidth}
          initialNumToRender={6}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
          style={styles.list}
          contentContainerStyle={styles.columns}
        />
      </View>
      {notes.length > 0 && <Text variant="caption">{notes.join('\n')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  list: { flex: 1 },
  // In an inverted list, flex-end keeps a few visits beside their row labels.
  columns: { flexGrow: 1, justifyContent: 'flex-end' },
});
