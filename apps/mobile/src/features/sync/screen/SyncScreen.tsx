import { useMemo, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';

import type { OutboxItem } from '@/sync/outbox-item';
import { useConflicts } from '@/sync/useConflicts';
import { useMissingRecords } from '@/sync/useMissingRecords';
import { useOutboxItems } from '@/sync/useOutboxItems';
import { useSyncRefresh } from '@/sync/useSyncRefresh';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenList } from '@/ui/screens/ScreenList';
import { SectionHeader } from '@/ui/SectionHeader';

import { ConflictCard } from './ConflictCard';
import { CorrectDateSheet } from './CorrectDateSheet';
import { DiscardSheet } from './DiscardSheet';
import type { ItemCardProps, ItemSheetName, ItemSheetProps } from './item-sheet';
import { MissingRecordCard } from './MissingRecordCard';
import { MoveEntriesSheet } from './MoveEntriesSheet';
import { RejectedItemCard } from './RejectedItemCard';
import { RestoreNotice } from './RestoreNotice';
import { buildSyncRows, type SyncRow } from './sync-rows';
import { SyncOverview } from './SyncOverview';
import { WaitingItemCard } from './WaitingItemCard';

const ITEM_SHEETS: Record<ItemSheetName, ComponentType<ItemSheetProps>> = {
  correctDate: CorrectDateSheet,
  moveEntries: MoveEntriesSheet,
  discard: DiscardSheet,
};

export function SyncScreen(): ReactNode {
  const items = useOutboxItems();
  const conflicts = useConflicts();
  const missingRecords = useMissingRecords();
  const { refresh } = useSyncRefresh();
  const rows = useMemo(
    () => buildSyncRows(items, conflicts, missingRecords),
    [items, conflicts, missingRecords],
  );
  const [sheet, setSheet] = useState<{ name: ItemSheetName; item: OutboxItem } | null>(null);
  const ItemSheet = sheet && ITEM_SHEETS[sheet.name];

  return (
    <DetailScreen title="Sync">
      <ScreenList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => renderRow(row, (name, item) => setSheet({ name, item }))}
        onRefresh={refresh}
        ListHeaderComponent={SyncOverview}
        ListEmptyComponent={
          <EmptyState
            icon="checkCircle"
            title="Nothing waiting"
            message="Changes that you make offline are kept on this phone, and listed here until the server has them."
          />
        }
      />
      {ItemSheet && <ItemSheet item={sheet.item} onClose={() => setSheet(null)} />}
    </DetailScreen>
  );
}

function renderRow(row: SyncRow, onOpenSheet: ItemCardProps['onOpenSheet']): ReactElement {
  switch (row.type) {
    case 'header':
      return <SectionHeader title={row.title} count={row.count} />;
    case 'rejected':
      return <RejectedItemCard item={row.item} onOpenSheet={onOpenSheet} />;
    case 'waiting':
      return (
        <WaitingItemCard
          item={row.item}
          dependsOnRejectedItem={row.dependsOnRejectedItem}
          onOpenSheet={onOpenSheet}
        />
      );
    case 'conflict':
      return <ConflictCard item={row.item} />;
    case 'restoreNotice':
      return <RestoreNotice />;
    case 'missing':
      return <MissingRecordCard missingRecord={row.missingRecord} />;
  }
}
