import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { Notice } from '@/ui/feedback/Notice';
import { useIsKeyboardVisible } from '@/ui/keyboard/useIsKeyboardVisible';
import { ConfirmationHost } from '@/ui/sheets/ConfirmationHost';
import { SheetBody } from '@/ui/sheets/SheetBody';
import { SheetButtons } from '@/ui/sheets/SheetButtons';
import { SheetModal } from '@/ui/sheets/SheetModal';
import { useConfirm } from '@/ui/sheets/useConfirm';
import { useSheetPresentation } from '@/ui/sheets/useSheetPresentation';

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

  return (
    <SheetModal
      label={title}
      presentation={presentation}
      onRequestClose={requestClose}
      footer={
        <>
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          <SheetButtons
            primaryAction={{
              variant: isDestructive ? 'destructive' : 'primary',
              label: submitLabel,
              icon: submitIcon,
              isLoading: status !== 'editing',
              onPress: scope.submitForm,
            }}
            closeAction={isKeyboardVisible ? undefined : { label: 'Cancel', onPress: requestClose }}
          />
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
