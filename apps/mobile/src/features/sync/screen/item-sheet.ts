import type { OutboxItem } from '@/sync/outbox-item';

export type ItemSheetName = 'correctDate' | 'moveEntries' | 'discard';

export interface ItemSheetProps {
  item: OutboxItem;
  onClose: () => void;
}

/** The screen mounts an item's sheets, because the item's row leaves the list as soon as a sheet saves. */
export interface ItemCardProps {
  item: OutboxItem;
  onOpenSheet: (name: ItemSheetName, item: OutboxItem) => void;
}
