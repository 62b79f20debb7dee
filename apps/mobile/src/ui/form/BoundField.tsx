import type { ReactNode } from 'react';
import { useController, type ControllerRenderProps, type FieldValues } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { findErrorMessage } from './find-error-message';
import type { FieldProps } from './form-props';

interface BoundFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  isListRow?: boolean;
  children: (field: ControllerRenderProps<Values>, isInvalid: boolean) => ReactNode;
}

/** Binds a control to the form's value `name`, inside a `FieldFrame` that shows that value's error. */
export function BoundField<Values extends FieldValues, Output>({
  control,
  children,
  ...frameProps
}: BoundFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name: frameProps.name });
  return (
    <FieldFrame {...frameProps} error={findErrorMessage(fieldState.error)}>
      {children(field, fieldState.invalid)}
    </FieldFrame>
  );
}
