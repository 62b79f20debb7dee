import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';

import { ConfirmationHost } from './ConfirmationHost';
import { SheetBody } from './SheetBody';
import { SheetModal } from './SheetModal';
import { useSheetPresentation } from './useSheetPresentation';

/** Closes the sheet, then calls `onClosed`, which may open another sheet or navigate. */
type CloseSheet = (onClosed?: () => void) => void;

interface SheetProps {
  title: string;
  message?: string;
  /** Called after the sheet has left the screen. The parent then unmounts it. */
  onClose: () => void;
  closeLabel?: string;
  /** A button above Close. Its `onPress` is called after the sheet has closed. */
  primaryAction?: { label: string; onPress: () => void; isDisabled?: boolean };
  children?: ReactNode | ((closeSheet: CloseSheet) => ReactNode);
}

export function Sheet({
  title,
  message,
  onClose,
  closeLabel = 'Close',
  primaryAction,
  children,
}: SheetProps): ReactNode {
  const presentation = useSheetPresentation();

  const closeSheet: CloseSheet = (onClosed) =>
    presentation.dismiss(() => {
      onClose();
      onClosed?.();
    });

  return (
    <SheetModal
      label={title}
      presentation={presentation}
      onRequestClose={() => closeSheet()}
      footer={
        <>
          {primaryAction && <Button {...primaryAction} onPress={() => closeSheet(primaryAction.onPress)} />}
          <Button variant="tonal" label={closeLabel} onPress={closeSheet} />
        </>
      }
    >
      <SheetBody title={title} message={message}>
        {typeof children === 'function' ? children(closeSheet) : children}
      </SheetBody>
      {presentation.isVisible && <ConfirmationHost />}
    </SheetModal>
  );
}
