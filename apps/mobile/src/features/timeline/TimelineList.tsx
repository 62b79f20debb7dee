import { type Timeline, type TimelineBar, type TimelineRow } from '@graftline/clinical';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getRecordHref } from '@/features/records/record-routes';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { ScreenList } from '@/ui/screens/ScreenList';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, spacing } from '@/ui/theme/tokens';

import { BarChoiceSheet } from './BarChoiceSheet';
import { TimelineRowView } from './TimelineRowView';
import { type TouchTarget } from './touch-targets';
import { TRACK_INSET } from './track-metrics';

interface TimelineListProps {
  patientId: string;
  timeline: Timeline;
}

/** A section's card is split into items, so that only the rows in view are rendered. */
type ListItem =
  | { type: 'header'; title: string }
  | { type: 'row'; row: TimelineRow }
  | { type: 'footer'; hasPartialResult: boolean };

export function TimelineList({ patientId, timeline }: TimelineListProps): ReactNode {
  const styles = useStyles();
  const engine = useSyncEngine();
  const [barChoice, setBarChoice] = useState<TimelineRow | null>(null);

  function openRecord({ period: { table, recordId } }: TimelineBar): void {
    router.navigate(getRecordHref({ table, patientId, recordId, parentId: null }));
  }

  function openOrOfferRecords(label: string, bars: TouchTarget['bars']): void {
    const recordIds = new Set(bars.map(({ period }) => period.recordId));
    if (recordIds.size === 1) openRecord(bars[0]);
    else setBarChoice({ label, bars });
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'header':
        return (
          <View style={styles.header}>
            <Text role="heading" variant="label">
              {item.title}
            </Text>
          </View>
        );
      case 'row':
        return (
          <TimelineRowView
            timeline={timeline}
            row={item.row}
            onPressBars={(bars) => openOrOfferRecords(item.row.label, bars)}
          />
        );
      case 'footer':
        return (
          <View style={styles.footer}>
            {item.hasPartialResult && <Text variant="caption">Dashed: not every organ was assessed.</Text>}
          </View>
        );
    }
  }

  return (
    <>
      <ScreenList
        data={buildListItems(timeline)}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        gap={0}
        onRefresh={() => engine.syncNow()}
      />
      {barChoice && (
        <BarChoiceSheet {...barChoice} onChoose={openRecord} onClose={() => setBarChoice(null)} />
      )}
    </>
  );
}

function buildListItems({ sections }: Timeline): ListItem[] {
  return sections.flatMap(({ title, rows }): ListItem[] => [
    { type: 'header', title },
    ...rows.map((row): ListItem => ({ type: 'row', row })),
    {
      type: 'footer',
      hasPartialResult: rows.some(({ bars }) => bars.some(({ period }) => period.isPartial)),
    },
  ]);
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingTop: 14,
    paddingBottom: spacing.xs,
    paddingHorizontal: TRACK_INSET,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  footer: {
    minHeight: radius.card,
    marginBottom: spacing.md,
    paddingTop: 2,
    paddingBottom: spacing.md,
    paddingHorizontal: TRACK_INSET,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
