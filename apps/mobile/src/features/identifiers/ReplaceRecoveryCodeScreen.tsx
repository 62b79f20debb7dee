import { type ReactNode, useState } from 'react';

import { expoCryptoPrimitives } from '@/crypto/expo-crypto-primitives';
import { generateUnlockCode } from '@/crypto/unlock-code';
import { useSessionStore } from '@/session/SessionContext';
import { useCurrentMember } from '@/session/useCurrentMember';
import { useIdentifierCipher } from '@/session/useIdentifierCipher';
import { Notice } from '@/ui/feedback/Notice';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { FormScreen } from '@/ui/form/FormScreen';
import { NoPermissionScreen } from '@/ui/screens/NoPermissionScreen';

import { describeReplacementError } from './describe-replacement-error';
import { RecoveryCodeFields } from './RecoveryCodeFields';
import { useRecoveryCodeForm } from './useRecoveryCodeForm';

const TITLE = 'Replace recovery code';

/** Shows the new code before sending it, so that a lost reply cannot leave the site with a code nobody has. */
export function ReplaceRecoveryCodeScreen(): ReactNode {
  const store = useSessionStore();
  const { isAdmin } = useCurrentMember();
  const isLocked = useIdentifierCipher() === null;
  const form = useRecoveryCodeForm();
  const [code] = useState(() => generateUnlockCode(expoCryptoPrimitives));
  if (!isAdmin || isLocked)
    return (
      <NoPermissionScreen isForm title={TITLE} message="Only an admin can do this, on an unlocked phone." />
    );

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Replace code"
      successMessage="Recovery code replaced"
      onSubmit={() => store.registerUnlockCode('recovery', code)}
      getErrorMessage={describeReplacementError}
    >
      <FieldGroup title="New recovery code">
        <RecoveryCodeFields form={form} code={code} />
      </FieldGroup>
      <Notice message="This code takes the old one’s place when you tap Replace code. Unlocked phones stay unlocked." />
    </FormScreen>
  );
}
