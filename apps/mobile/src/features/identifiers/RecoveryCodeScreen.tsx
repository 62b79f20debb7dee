import type { ReactNode } from 'react';

import { describeError } from '@/api/error-messages';
import { OnboardingScreen } from '@/features/auth/OnboardingScreen';
import { useSessionState, useSessionStore } from '@/session/SessionContext';
import { FormCard } from '@/ui/form/FormCard';

import { RecoveryCodeFields } from './RecoveryCodeFields';
import { useRecoveryCodeForm } from './useRecoveryCodeForm';

export function RecoveryCodeScreen(): ReactNode {
  const store = useSessionStore();
  const state = useSessionState();
  const form = useRecoveryCodeForm();
  if (state.status !== 'signedIn' || state.unconfirmedRecoveryCode === null) return null;

  return (
    <OnboardingScreen
      icon="key"
      title="Your recovery code"
      message="Your site is ready. This code unlocks patient identifiers on a new phone."
    >
      <FormCard
        form={form}
        submitLabel="Continue"
        onSubmit={() => store.confirmRecoveryCode()}
        getErrorMessage={describeError}
      >
        <RecoveryCodeFields form={form} code={state.unconfirmedRecoveryCode} />
      </FormCard>
    </OnboardingScreen>
  );
}
