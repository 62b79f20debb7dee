import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/api-types';
import { describeError } from '@/api/error-messages';
import { useSessionStore } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { EmailField } from '@/ui/form/EmailField';
import { FormCard } from '@/ui/form/FormCard';
import { PasswordField } from '@/ui/form/PasswordField';
import { TextField } from '@/ui/form/TextField';
import { throwFieldError } from '@/ui/form/throw-field-error';
import { navigateBack } from '@/ui/screens/navigate-back';

import { newAccountSchema, NEW_PASSWORD_HINT } from './account-schemas';
import { OnboardingScreen } from './OnboardingScreen';

export function CreateAccountScreen(): ReactNode {
  const store = useSessionStore();
  const form = useForm({
    resolver: zodResolver(newAccountSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });

  async function createAccount(body: Schemas['SignUpRequest']): Promise<void> {
    await store.acceptSession(await store.publicApi.post('/auth/signup', { body }).catch(throwFieldError));
  }

  return (
    <OnboardingScreen
      icon="personAdd"
      title="Create account"
      message="Next, you set up a site or join your team’s."
    >
      <FormCard
        form={form}
        submitLabel="Create account"
        onSubmit={createAccount}
        getErrorMessage={describeError}
      >
        <TextField
          control={form.control}
          name="displayName"
          label="Name (optional)"
          hint="Replaces your e-mail on your entries."
          icon="person"
          autoCapitalize="words"
          autoComplete="name"
          nextField="email"
        />
        <EmailField control={form.control} name="email" label="E-mail" nextField="password" />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          hint={NEW_PASSWORD_HINT}
          isNew
          submitsForm
        />
      </FormCard>
      <Button variant="text" label="Back to sign in" onPress={navigateBack} />
    </OnboardingScreen>
  );
}
