import { useRef, useState } from 'react';
import { get, type FieldErrors, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServicesContext';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { useToast } from '@/ui/feedback/useToast';
import { useScrollRefs, type ScrollRefs } from '@/ui/keyboard/InputScrollView';

import { findErrorMessage } from './find-error-message';
import { FormError } from './form-error';
import type { FormProps } from './form-props';
import type { FormScope } from './FormScope';
import { useFieldRegistry } from './useFieldRegistry';

export type SubmissionStatus = 'editing' | 'saving' | 'saved';

interface FormSubmission {
  scrollRefs: ScrollRefs;
  status: SubmissionStatus;
  /** An error that no field on screen shows. */
  errorMessage: string | null;
  scope: FormScope;
  /** Lets a saved form be submitted again. */
  resumeEditing: () => void;
}

const DEFAULT_ERROR_MESSAGE =
  'Could not save. Your entry is still here. Check that the phone has free storage, then try again.';

/** Validates and saves a form at most once, and keeps its input when the save fails. */
export function useFormSubmission<Values extends FieldValues, Output>({
  form,
  onSubmit,
  successMessage,
  isDestructive,
  getErrorMessage = () => DEFAULT_ERROR_MESSAGE,
}: FormProps<Values, Output> & { isDestructive?: boolean }): FormSubmission {
  const { haptics } = useDeviceServices();
  const showToast = useToast();
  const scrollRefs = useScrollRefs();
  const { registerField, getFieldNames, scrollToTopmostField } = useFieldRegistry(scrollRefs);
  const [status, setStatus] = useState<SubmissionStatus>('editing');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second tap can arrive before the render that disables the button.
  const statusRef = useRef(status);
  useAnnouncement(errorMessage);

  function changeStatus(nextStatus: SubmissionStatus): void {
    statusRef.current = nextStatus;
    setStatus(nextStatus);
  }

  const hasStatus = (expectedStatus: SubmissionStatus): boolean => statusRef.current === expectedStatus;
  const resumeEditing = (): void => changeStatus('editing');

  function isFieldOnScreen(name: string | undefined): name is FieldPath<Values> {
    return name !== undefined && getFieldNames().includes(name);
  }

  function showValidationErrors(errors: FieldErrors<Values>): void {
    const invalidNames = getFieldNames().filter((name) => get(errors, name) !== undefined);
    if (invalidNames.length > 0) void scrollToTopmostField(invalidNames);
    else setErrorMessage(findErrorMessage(errors) ?? null);
  }

  function showSaveError(error: unknown): void {
    if (error instanceof FormError && isFieldOnScreen(error.fieldName)) {
      form.setError(error.fieldName, { message: error.message });
      void scrollToTopmostField([error.fieldName]);
    } else {
      setErrorMessage(error instanceof FormError ? error.message : getErrorMessage(error));
    }
  }

  async function saveValues(values: Output): Promise<void> {
    if ((await onSubmit(values)) === 'keepOpen') return;
    changeStatus('saved');
    Keyboard.dismiss();
    if (isDestructive) haptics.signalStrike();
    else if (successMessage !== undefined) haptics.signalSave();
    if (successMessage !== undefined) showToast(successMessage);
  }

  async function submitForm(): Promise<void> {
    if (!hasStatus('editing')) return;
    changeStatus('saving');
    setErrorMessage(null);
    await form.handleSubmit(saveValues, showValidationErrors)().catch(showSaveError);
    if (!hasStatus('saved')) resumeEditing();
  }

  function focusField(name: string): void {
    if (isFieldOnScreen(name)) form.setFocus(name);
    else Keyboard.dismiss();
  }

  return {
    scrollRefs,
    status,
    errorMessage,
    resumeEditing,
    scope: { registerField, focusField, submitForm },
  };
}
