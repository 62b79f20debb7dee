import type { ReactNode } from 'react';

import { Badge } from '@/ui/Badge';
import { Notice } from '@/ui/feedback/Notice';
import { Row } from '@/ui/Row';

import type { ItemCardProps } from './item-sheet';
import { ItemButton } from './ItemButton';
import { ItemCard } from './ItemCard';

interface WaitingItemCardProps extends ItemCardProps {
  dependsOnRejectedItem: boolean;
}

export function WaitingItemCard({
  item,
  dependsOnRejectedItem,
  onOpenSheet,
}: WaitingItemCardProps): ReactNode {
  if (dependsOnRejectedItem) {
    return (
      <ItemCard item={item}>
        <Row>
          <Badge icon="pending" label="Waits for a change above" />
        </Row>
      </ItemCard>
    );
  }
  if (item.state !== 'blocked') return <ItemCard item={item} />;
  return (
    <ItemCard item={item}>
      <Notice
        icon="pending"
        message="The server does not have the record that this belongs to. It is sent as soon as that record is there."
      />
      <Row>
        <ItemButton label="Discard" onPress={() => onOpenSheet('discard', item)} />
      </Row>
    </ItemCard>
  );
}
