import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';

import { SheetBody } from './SheetBody';
import { SheetModal } from './SheetModal';
import type { Confirmation } from './useConfirm';
import { useSheetPresentation } from './useSheetPresentation';

interface ConfirmationSheetProps {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationSheet({ confirmation, onAnswer }: ConfirmationSheetProps): ReactNode {
  const { title, message, details, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  const presentation = useSheetPresentation();
  const submitAnswer = (isConfirmed: boolean): void => presentation.dismiss(() => onAnswer(isConfirmed));

  return (
    <SheetModal
      label={title}
      presentation={presentation}
      onRequestClose={() => submitAnswer(false)}
      footer={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => submitAnswer(true)}
          />
          <Button variant="tonal" label={cancelLabel} onPress={() => submitAnswer(false)} />
        </>
      }
    >
      <SheetBody title={title} message={message}>
        {details}
      </SheetBody>
    </SheetModal>
  );
}
