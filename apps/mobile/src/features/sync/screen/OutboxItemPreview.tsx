import { formatCount } from '@graftline/clinical';
import { type ReactNode } from 'react';

import type { OutboxItem } from '@/sync/outbox-item';
import { Column } from '@/ui/Column';
import { DividedRows } from '@/ui/DividedRows';
import { Text } from '@/ui/Text';

import { OutboxItemRow } from './OutboxItemRow';

/** A sheet mounts all of its rows at once. */
const MAX_LISTED_ITEM_COUNT = 50;

/** The items that an action will affect, for the sheet that confirms it. */
export function OutboxItemPreview({ items }: { items: OutboxItem[] }): ReactNode {
  const unlistedCount = items.length - MAX_LISTED_ITEM_COUNT;
  return (
    <Column>
      <DividedRows>
        {items.slice(0, MAX_LISTED_ITEM_COUNT).map((item) => (
          <OutboxItemRow key={item.id} item={item} />
        ))}
      </DividedRows>
      {unlistedCount > 0 && <Text variant="meta">And {formatCount(unlistedCount, 'more change')}</Text>}
    </Column>
  );
}
