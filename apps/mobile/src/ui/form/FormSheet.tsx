import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { Button } from '@/ui/Button';
import { Notice } from '@/ui/feedback/Notice';
import { useIsKeyboardVisible } from '@/ui/keyboard/useIsKeyboardVisible';
import { Row } from '@/ui/Row';
import { ConfirmationHost } from '@/ui/sheets/ConfirmationHost';
import { SheetBody } from '@/ui/sheets/SheetBody';
import { SheetModal } from '@/ui/sheets/SheetModal';
import { useConfirm } from '@/ui/sheets/useConfirm';
import { useSheetPresentation } from '@/ui/sheets/useSheetPresentation';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { DISCARD_CONFIRMATION } from './discard-confirmation';
import type { FormProps } from './form-props';
import { FormScopeContext } from './FormScope';
import { useFormSubmission } from './useFormSubmission';
import { useSavedEffect } from './useSavedEffect';

export interface FormSheetProps<Values extends FieldValues, Output> extends FormProps<Values, Output> {
  title: string;
  message?: string;
  /** Called after the sheet has left the screen, saved or not. The parent then unmounts it. */
  onClose: () => void;
  isDestructive?: boolean;
}

/** A short form in a sheet. It asks before Cancel, Android's back button or a tap outside discards input. */
export function FormSheet<Values extends FieldValues, Output>(
  props: FormSheetProps<Values, Output>,
): ReactNode {
  const { form, title, message, submitLabel, submitIcon, isDestructive, onClose, onSaved, children } = props;
  const { isDirty } = useFormState({ control: form.control });
  const presentation = useSheetPresentation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isNarrow = useIsNarrowWindow();
  const confirm = useConfirm();
  const { status, errorMessage, scope, scrollRefs } = useFormSubmission(props);

  useSavedEffect(status, () =>
    presentation.dismiss(() => {
      onClose();
      onSaved?.();
    }),
  );

  async function requestClose(): Promise<void> {
    if (status !== 'editing') return;
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) presentation.dismiss(onClose);
  }

  const submitButton = (
    <Button
      variant={isDestructive ? 'destructive' : 'primary'}
      label={submitLabel}
      icon={submitIcon}
      isFlexible={isNarrow}
      isLoading={status !== 'editing'}
      onPress={scope.submitForm}
    />
  );
  const cancelButton = !isKeyboardVisible && <Button variant="tonal" label="Cancel" onPress={requestClose} />;

  return (
    <SheetModal
      label={title}
      presentation={presentation}
      onRequestClose={requestClose}
      footer={
        <>
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          {isNarrow ? (
            <Row gap={10}>
              {cancelButton}
              {submitButton}
            </Row>
          ) : (
            <>
              {submitButton}
              {cancelButton}
            </>
          )}
        </>
      }
    >
      <SheetBody title={title} message={message} scrollRefs={scrollRefs}>
        <FormScopeContext value={scope}>{children}</FormScopeContext>
      </SheetBody>
      {presentation.isVisible && <ConfirmationHost />}
    </SheetModal>
  );
}
