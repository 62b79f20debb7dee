import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { describeError, describeErrorCode } from '@/api/error-messages';
import { useSessionState, useSessionStore } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/feedback/Notice';
import { EmailField } from '@/ui/form/EmailField';
import { FormCard } from '@/ui/form/FormCard';
import { PasswordField } from '@/ui/form/PasswordField';
import { spacing } from '@/ui/theme/tokens';

import { signInSchema } from './account-schemas';
import { OnboardingScreen } from './OnboardingScreen';
import { UnsentEditsNotice } from './UnsentEditsNotice';

export function SignInScreen(): ReactNode {
  const store = useSessionStore();
  const state = useSessionState();
  const endedSession = state.status === 'signedOut' ? state.endedSession : null;
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: endedSession?.reason === 'expired' ? endedSession.email : '', password: '' },
  });

  function openPasswordReset(): void {
    router.navigate({ pathname: '/reset-password', params: { email: form.getValues('email') } });
  }

  return (
    <OnboardingScreen title="Graftline" message="Adverse events and GVHD, at the bedside">
      {endedSession?.reason === 'expired' && (
        <Notice
          icon="clock"
          message="Your session has expired. Sign in again. Your saved entries are safe."
        />
      )}
      {endedSession?.reason === 'deactivated' && (
        <Notice tone="error" message={describeErrorCode('account_deactivated')} />
      )}
      <UnsentEditsNotice />
      <FormCard
        form={form}
        submitLabel="Sign in"
        onSubmit={({ email, password }) => store.signIn(email, password)}
        getErrorMessage={describeError}
      >
        <EmailField control={form.control} name="email" label="E-mail" nextField="password" />
        <PasswordField control={form.control} name="password" label="Password" submitsForm />
        <View style={styles.resetLink}>
          <Button variant="text" label="Forgot password?" onPress={openPasswordReset} />
        </View>
      </FormCard>
      <View style={styles.alternatives}>
        <Button variant="tonal" label="Create account" onPress={() => router.navigate('/create-account')} />
        <Button variant="text" label="I have an invitation code" onPress={() => router.navigate('/join')} />
      </View>
    </OnboardingScreen>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -10 },
  alternatives: { gap: spacing.md, marginTop: 10 },
});
