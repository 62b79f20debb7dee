import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { describeError } from '@/api/error-messages';
import { useSessionStore } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { CodeField } from '@/ui/form/CodeField';
import { FormCard } from '@/ui/form/FormCard';
import { PasswordField } from '@/ui/form/PasswordField';
import { throwFieldError } from '@/ui/form/throw-field-error';
import { navigateBack } from '@/ui/screens/navigate-back';

import { NEW_PASSWORD_HINT, resetConfirmationSchema } from './account-schemas';
import { OnboardingScreen } from './OnboardingScreen';

interface ResetConfirmationStepProps {
  email: string;
  onRestart: () => void;
}

export function ResetConfirmationStep({ email, onRestart }: ResetConfirmationStepProps): ReactNode {
  const store = useSessionStore();
  const form = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: { code: '', password: '' },
  });

  async function resetPassword(values: z.output<typeof resetConfirmationSchema>): Promise<void> {
    const body = { email, ...values };
    await store.acceptSession(
      await store.publicApi.post('/auth/reset/confirm', { body }).catch(throwFieldError),
    );
  }

  return (
    <OnboardingScreen
      icon="mail"
      title="Check your e-mail"
      message={`If ${email} has an account, a code is on its way there.`}
    >
      <FormCard
        form={form}
        submitLabel="Set password and sign in"
        successMessage="Password changed"
        onSubmit={resetPassword}
        getErrorMessage={describeError}
      >
        <CodeField control={form.control} name="code" label="Reset code" nextField="password" />
        <PasswordField
          control={form.control}
          name="password"
          label="New password"
          hint={NEW_PASSWORD_HINT}
          isNew
          submitsForm
        />
      </FormCard>
      <Button variant="tonal" label="Get another code" onPress={onRestart} />
      <Button variant="text" label="Back to sign in" onPress={navigateBack} />
    </OnboardingScreen>
  );
}
