import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '@/ui/Button';
import { Notice } from '@/ui/feedback/Notice';

import { FieldGroup } from './FieldGroup';
import type { FormProps } from './form-props';
import { FormScopeContext } from './FormScope';
import { useFormSubmission } from './useFormSubmission';
import { useSavedEffect } from './useSavedEffect';

/** A few fields and their submit button in one card. It stays on screen, so it can be submitted again. */
export function FormCard<Values extends FieldValues, Output>(props: FormProps<Values, Output>): ReactNode {
  const { submitLabel, submitIcon, onSaved, children } = props;
  const { status, errorMessage, scope, resumeEditing } = useFormSubmission(props);

  useSavedEffect(status, () => {
    onSaved?.();
    resumeEditing();
  });

  return (
    <FieldGroup>
      <FormScopeContext value={scope}>{children}</FormScopeContext>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <Button
        label={submitLabel}
        icon={submitIcon}
        isLoading={status !== 'editing'}
        onPress={scope.submitForm}
      />
    </FieldGroup>
  );
}
