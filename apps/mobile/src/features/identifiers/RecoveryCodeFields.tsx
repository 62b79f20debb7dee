import type { ReactNode } from 'react';

import { CheckboxField } from '@/ui/form/CheckboxField';
import { Text } from '@/ui/Text';

import { UnlockCodeDisplay } from './UnlockCodeDisplay';
import type { RecoveryCodeForm } from './useRecoveryCodeForm';

export function RecoveryCodeFields({ form, code }: { form: RecoveryCodeForm; code: string }): ReactNode {
  return (
    <>
      <UnlockCodeDisplay code={code} />
      <Text variant="detail" color="textSecondary">
        It is shown only once. Keep it in a password manager or the site’s regulatory binder. If every
        unlocked phone is lost, nothing else can restore MRNs and birth dates.
      </Text>
      <CheckboxField control={form.control} name="isStored" label="I have stored this code" />
    </>
  );
}
