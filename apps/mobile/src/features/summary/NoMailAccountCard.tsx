import type { ReactNode } from 'react';

import { IconCircle } from '@/ui/IconCircle';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

export function NoMailAccountCard(): ReactNode {
  return (
    <ListGroup>
      <ListRow
        leading={<IconCircle icon="mail" />}
        title="No mail account on this device"
        subtitle="Share the PDF through another app instead."
      />
    </ListGroup>
  );
}
