import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { describeError } from '@/api/error-messages';
import { useSessionState, useSessionStore } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { FormCard } from '@/ui/form/FormCard';
import { TextField } from '@/ui/form/TextField';

import { newSiteSchema } from './account-schemas';
import { OnboardingScreen } from './OnboardingScreen';
import { SignedInFooter } from './SignedInFooter';

export function CreateSiteScreen(): ReactNode {
  const store = useSessionStore();
  const state = useSessionState();
  const api = state.status === 'signedIn' ? state.api : null;
  const form = useForm({
    resolver: zodResolver(newSiteSchema),
    defaultValues: { name: '', studyName: '' },
  });

  useEffect(() => {
    // The account may have a site already, from another phone or a request whose reply was lost.
    // If this check fails, submitting the form finds that site too.
    api?.refreshSession().catch(() => undefined);
  }, [api]);

  return (
    <OnboardingScreen
      icon="site"
      title="Create your site"
      message="A site holds your team’s studies and patients. You will be its admin."
    >
      <FormCard
        form={form}
        submitLabel="Create site"
        onSubmit={({ name, studyName }) => store.createSite(name, studyName)}
        getErrorMessage={describeError}
      >
        <TextField
          control={form.control}
          name="name"
          label="Site name"
          placeholder="Hospital or research unit"
          icon="site"
          autoCapitalize="words"
          nextField="studyName"
        />
        <TextField
          control={form.control}
          name="studyName"
          label="First study name"
          hint="You can add more studies in Settings."
          icon="study"
          autoCapitalize="words"
          submitsForm
        />
      </FormCard>
      <Button variant="tonal" label="I have an invitation code" onPress={() => router.navigate('/join')} />
      <SignedInFooter />
    </OnboardingScreen>
  );
}
