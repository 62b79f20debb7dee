import type { EventTable, EventTallyRow } from '@graftline/clinical';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { listGradeSegments } from '@/features/reports/bar-segments';
import { EVENT_COUNTING_RULE } from '@/features/reports/build-study-report';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { ListGroupItem } from '@/ui/ListGroupItem';
import { ScreenList } from '@/ui/screens/ScreenList';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { EventOverview, type EventOverviewProps } from './EventOverview';
import { TallyBar } from './TallyBar';

interface ListItem {
  row: EventTallyRow;
  isFirst: boolean;
  isLast: boolean;
}

/** Each organ class is one card: its total, then its terms. */
function listItems({ total, organClasses }: EventTable): ListItem[] {
  if (total.patientCount === 0) return [];
  const cards = [[total], ...organClasses.map((organClass) => [organClass.total, ...organClass.terms])];
  return cards.flatMap((rows) =>
    rows.map((row, index) => ({ row, isFirst: index === 0, isLast: index === rows.length - 1 })),
  );
}

/** Memoized, because its parent renders again for each step of progress. */
export const EventSegment = memo(function EventSegment(props: EventOverviewProps): ReactNode {
  const engine = useSyncEngine();
  const { events, enrolledCount, filters } = props.report;

  return (
    <ScreenList
      data={listItems(events)}
      gap={0}
      onRefresh={() => engine.syncNow()}
      ListHeaderComponent={<EventOverview {...props} />}
      ListEmptyComponent={
        filters.length === 0 ? (
          <EmptyState
            icon="adverseEvent"
            title="No adverse events"
            message="They are counted here as they are recorded."
          />
        ) : (
          <EmptyState
            icon="filter"
            title="No matching events"
            action={{ label: 'Clear filters', onPress: () => props.onFiltersChange([]) }}
          />
        )
      }
      ListFooterComponent={<Text variant="caption">{EVENT_COUNTING_RULE}</Text>}
      ListFooterComponentStyle={{ paddingTop: spacing.md }}
      renderItem={({ item: { row, isFirst, isLast } }) => (
        <View style={isFirst && { paddingTop: spacing.md }}>
          <ListGroupItem isFirst={isFirst} isLast={isLast}>
            <TallyBar
              hasLegend
              isTotal={isFirst}
              label={row.label}
              segments={listGradeSegments(row)}
              enrolledCount={enrolledCount}
            />
          </ListGroupItem>
        </View>
      )}
    />
  );
});
