import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/api-types';
import { describeError } from '@/api/error-messages';
import { useSessionStore } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { EmailField } from '@/ui/form/EmailField';
import { FormCard } from '@/ui/form/FormCard';
import { throwFieldError } from '@/ui/form/throw-field-error';
import { navigateBack } from '@/ui/screens/navigate-back';

import { resetRequestSchema } from './account-schemas';
import { OnboardingScreen } from './OnboardingScreen';

interface ResetRequestStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetRequestStep({ initialEmail, onCodeSent }: ResetRequestStepProps): ReactNode {
  const { publicApi } = useSessionStore();
  const form = useForm({ resolver: zodResolver(resetRequestSchema), defaultValues: { email: initialEmail } });

  async function requestCode(body: Schemas['ResetRequest']): Promise<void> {
    await publicApi.post('/auth/reset', { body }).catch(throwFieldError);
    onCodeSent(body.email);
  }

  return (
    <OnboardingScreen
      icon="lock"
      title="Reset password"
      message="We will e-mail you a code to set a new one."
    >
      <FormCard form={form} submitLabel="Send code" onSubmit={requestCode} getErrorMessage={describeError}>
        <EmailField control={form.control} name="email" label="E-mail" submitsForm />
      </FormCard>
      <Button variant="text" label="Back to sign in" onPress={navigateBack} />
    </OnboardingScreen>
  );
}
