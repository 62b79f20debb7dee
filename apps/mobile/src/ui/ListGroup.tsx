import { type PropsWithChildren, type ReactNode } from 'react';

import { Card } from './Card';
import { DividedRows } from './DividedRows';

/** A card of rows with a divider between them. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={{ gap: 0, paddingVertical: 0 }}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}
