import type { ReactNode } from 'react';

import { Button, type ButtonAction, type ButtonProps } from '@/ui/Button';
import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

interface SheetButtonsProps {
  primaryAction: ButtonProps;
  closeAction?: ButtonAction;
}

/** A sheet's two buttons. In a narrow window they share a row, which leaves more height for the body. */
export function SheetButtons({ primaryAction, closeAction }: SheetButtonsProps): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const closeButton = closeAction && <Button {...closeAction} variant="tonal" />;

  return isNarrow ? (
    <Row gap={10}>
      {closeButton}
      <Button {...primaryAction} isFlexible />
    </Row>
  ) : (
    <Column gap={10}>
      <Button {...primaryAction} />
      {closeButton}
    </Column>
  );
}
