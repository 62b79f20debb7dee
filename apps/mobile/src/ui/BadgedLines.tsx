import type { ReactNode } from 'react';

import { Column } from './Column';
import { Row } from './Row';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface BadgedLinesProps {
  heading: ReactNode;
  badge: ReactNode;
  gap: number;
  /** The lines under the heading. */
  children: ReactNode;
}

/** Lines of text beside a badge. In a narrow window, only the heading shares its width with the badge. */
export function BadgedLines({ heading, badge, gap, children }: BadgedLinesProps): ReactNode {
  const isNarrow = useIsNarrowWindow();

  return isNarrow ? (
    <Column gap={gap}>
      <Row>
        <Column isFlexible>{heading}</Column>
        {badge}
      </Row>
      {children}
    </Column>
  ) : (
    <Row>
      <Column gap={gap} isFlexible>
        {heading}
        {children}
      </Column>
      {badge}
    </Row>
  );
}
