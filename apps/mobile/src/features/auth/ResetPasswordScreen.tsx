import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ResetConfirmationStep } from './ResetConfirmationStep';
import { ResetRequestStep } from './ResetRequestStep';

export function ResetPasswordScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ email?: string }>();
  const [{ email, isCodeSent }, setProgress] = useState({ email: parameters.email ?? '', isCodeSent: false });

  return isCodeSent ? (
    <ResetConfirmationStep email={email} onRestart={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <ResetRequestStep
      initialEmail={email}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
