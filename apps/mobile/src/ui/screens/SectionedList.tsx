import { type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupItem } from '@/ui/ListGroupItem';
import { SectionHeader } from '@/ui/SectionHeader';
import { spacing } from '@/ui/theme/tokens';

import { ScreenList } from './ScreenList';
import { type RefreshHandler } from './useRefreshControl';

export interface ListSection<Row> {
  title: string;
  rows: Row[];
}

type ListItem<Row> =
  | { type: 'header'; key: string; title: string }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

type PassedProps = 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached';

interface SectionedListProps<Row> extends Pick<FlashListProps<ListItem<Row>>, PassedProps> {
  sections: ListSection<Row>[];
  renderRow: (row: Row) => ReactNode;
  onRefresh: RefreshHandler;
}

/** A virtualized list of titled groups. A section without rows is omitted. */
export function SectionedList<Row extends { id: string }>({
  sections,
  renderRow,
  ...listProps
}: SectionedListProps<Row>): ReactNode {
  const items = useMemo(() => sections.flatMap(listSectionItems), [sections]);

  return (
    <ScreenList
      {...listProps}
      gap={0}
      // A keyboard can scroll a list without buttons only if the list takes focus.
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, index }) =>
        item.type === 'header' ? (
          <View style={[styles.header, index > 0 && styles.laterHeader]}>
            <SectionHeader title={item.title} />
          </View>
        ) : (
          <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            {renderRow(item.row)}
          </ListGroupItem>
        )
      }
    />
  );
}

function listSectionItems<Row extends { id: string }>({ title, rows }: ListSection<Row>): ListItem<Row>[] {
  return rows.flatMap((row, index): ListItem<Row>[] => {
    const isFirst = index === 0;
    const rowItem = { type: 'row', key: row.id, row, isFirst, isLast: index === rows.length - 1 } as const;
    return isFirst ? [{ type: 'header', key: `header/${row.id}`, title }, rowItem] : [rowItem];
  });
}

const styles = StyleSheet.create({
  header: { paddingBottom: 10 },
  laterHeader: { paddingTop: spacing.md },
  footer: { paddingTop: spacing.md },
});
