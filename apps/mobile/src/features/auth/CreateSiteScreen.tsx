import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { describeError } from '@/api/error-messages';
import { useSessionState, useSessionStore } from '@/session/SessionContext';
import { createSite } from '@/session/site-membership';
import { Button } from '@/ui/Button';
import { FormCard } from '@/ui/form/FormCard';
import { TextField } from '@/ui/form/TextField';
import { useConfirm } from '@/ui/sheets/useConfirm';

import { newSiteSchema } from './account-schemas';
import { OnboardingScreen } from './OnboardingScreen';
import { SignedInFooter } from './SignedInFooter';

export function CreateSiteScreen(): ReactNode {
  const store = useSessionStore();
  const state = useSessionState();
  const confirm = useConfirm();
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

  async function confirmAndCreateSite(values: {
    name: string;
    studyName: string;
  }): Promise<void | 'keepOpen'> {
    const isConfirmed = await confirm({
      title: 'Start a new site?',
      message:
        'If your team already uses Graftline, cancel and join with an invitation from its admin. This account cannot move to their site later.',
      confirmLabel: 'Start a new site',
    });
    return isConfirmed ? createSite(store, values.name, values.studyName) : 'keepOpen';
  }

  return (
    <OnboardingScreen
      icon="site"
      title="Create your site"
      message="A site holds your team’s studies and patients. You will be its admin."
    >
      <Button variant="tonal" label="I have an invitation code" onPress={() => router.navigate('/join')} />
      <FormCard
        form={form}
        submitLabel="Create site"
        onSubmit={confirmAndCreateSite}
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
      <SignedInFooter />
    </OnboardingScreen>
  );
}
