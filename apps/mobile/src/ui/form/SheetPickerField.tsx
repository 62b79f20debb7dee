import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { IconName } from '@/ui/theme/icons';

import { BoundField } from './BoundField';
import type { FieldProps } from './form-props';
import { PickerButton, type PickerVariant } from './PickerButton';
import type { PickerBinding } from './PickerSheet';

export interface PickerFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  variant?: PickerVariant;
  placeholder?: string;
  isClearable?: boolean;
}

interface SheetPickerFieldProps<Values extends FieldValues, Output> extends PickerFieldProps<Values, Output> {
  icon: IconName;
  formatValue: (value: string) => string;
  renderSheet: (binding: PickerBinding) => ReactNode;
}

/** A field whose value, a string or null, is chosen in a sheet. */
export function SheetPickerField<Values extends FieldValues, Output>({
  variant = 'field',
  placeholder = 'Not set',
  isClearable,
  icon,
  formatValue,
  renderSheet,
  ...fieldProps
}: SheetPickerFieldProps<Values, Output>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { label, isLabelHidden } = fieldProps;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <BoundField
      {...fieldProps}
      isListRow={variant === 'row'}
      isLabelHidden={isLabelHidden || variant !== 'field'}
    >
      {({ value = null, onChange }, isInvalid) => (
        <>
          <PickerButton
            variant={variant}
            label={label}
            icon={icon}
            text={value === null ? null : formatValue(value)}
            placeholder={placeholder}
            isInvalid={isInvalid}
            onPress={openSheet}
          />
          {isOpen &&
            renderSheet({ title: label, value, isClearable, onChange, onClose: () => setIsOpen(false) })}
        </>
      )}
    </BoundField>
  );
}
