import type { ReactNode } from 'react';

import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function CardHeader({ title, subtitle, trailing }: CardHeaderProps): ReactNode {
  return (
    <Row>
      <Column isFlexible>
        <Text variant="row">{title}</Text>
        {subtitle !== undefined && <Text variant="meta">{subtitle}</Text>}
      </Column>
      {trailing}
    </Row>
  );
}
