import { type ReactNode } from 'react';

import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

interface TermHeadingProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  isStruck?: boolean;
}

export function TermHeading({ title, subtitle, trailing, isStruck }: TermHeadingProps): ReactNode {
  return (
    <Row>
      <Column isFlexible>
        <Text role="heading" variant="heading" isStruck={isStruck}>
          {title}
        </Text>
        <Text variant="meta">{subtitle}</Text>
      </Column>
      {trailing}
    </Row>
  );
}
