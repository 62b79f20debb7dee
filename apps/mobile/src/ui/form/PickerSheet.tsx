import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Chip } from '@/ui/inputs/Chip';
import { Row } from '@/ui/Row';
import { SheetBody } from '@/ui/sheets/SheetBody';
import { SheetModal } from '@/ui/sheets/SheetModal';
import { useSheetPresentation } from '@/ui/sheets/useSheetPresentation';

/** What a field passes to the sheet that picks its value. */
export interface PickerBinding {
  title: string;
  value: string | null;
  isClearable?: boolean;
  onChange: (value: string | null) => void;
  onClose: () => void;
}

interface Shortcut {
  label: string;
  /** Called at the tap, because the sheet can stay open past midnight. */
  getValue: () => string;
  isDisabled?: boolean;
}

interface PickerSheetProps extends PickerBinding {
  message?: string;
  shortcuts: Shortcut[];
  /** What Done chooses; null while the input is invalid. */
  draftValue: string | null;
  children: ReactNode;
}

export function PickerSheet({
  title,
  message,
  value,
  isClearable,
  onChange,
  onClose,
  shortcuts,
  draftValue,
  children,
}: PickerSheetProps): ReactNode {
  const presentation = useSheetPresentation();
  const closeSheet = (): void => presentation.dismiss(onClose);

  function chooseValue(chosenValue: string | null): void {
    onChange(chosenValue);
    closeSheet();
  }

  return (
    <SheetModal
      label={title}
      presentation={presentation}
      onRequestClose={closeSheet}
      footer={
        <Row gap={10}>
          <Button isFlexible variant="tonal" label="Cancel" onPress={closeSheet} />
          <Button
            isFlexible
            label="Done"
            isDisabled={draftValue === null}
            onPress={() => chooseValue(draftValue)}
          />
        </Row>
      }
    >
      <SheetBody title={title} message={message}>
        <Row gap={6} isWrapping>
          {shortcuts.map(({ label, getValue, isDisabled }) => (
            <Chip
              key={label}
              isFlexible
              label={label}
              isDisabled={isDisabled}
              onPress={() => chooseValue(getValue())}
            />
          ))}
          {isClearable && value !== null && (
            <Chip isFlexible label="Clear" onPress={() => chooseValue(null)} />
          )}
        </Row>
        {children}
      </SheetBody>
    </SheetModal>
  );
}
