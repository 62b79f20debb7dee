import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';

import { ConfirmationHost } from './ConfirmationHost';
import { SheetBody } from './SheetBody';
import { SheetButtons } from './SheetButtons';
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
  /** Its `onPress` is called after the sheet has closed. */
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
  const closeAction = { label: closeLabel, onPress: () => closeSheet() };

  return (
    <SheetModal
      label={title}
      presentation={presentation}
      onRequestClose={() => closeSheet()}
      footer={
        primaryAction ? (
          <SheetButtons
            primaryAction={{ ...primaryAction, onPress: () => closeSheet(primaryAction.onPress) }}
            closeAction={closeAction}
          />
        ) : (
          <Button {...closeAction} variant="tonal" />
        )
      }
    >
      <SheetBody title={title} message={message}>
        {typeof children === 'function' ? children(closeSheet) : children}
      </SheetBody>
      {presentation.isVisible && <ConfirmationHost />}
    </SheetModal>
  );
}
