import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { hasErrorCode } from '@/api/api-errors';
import { describeError } from '@/api/error-messages';
import { UNLOCK_CODE_LENGTH } from '@/crypto/unlock-code';
import { useSessionStore } from '@/session/SessionContext';
import { useCurrentMember } from '@/session/useCurrentMember';
import { CodeField } from '@/ui/form/CodeField';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { FormError } from '@/ui/form/form-error';
import { FormScreen } from '@/ui/form/FormScreen';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

import { MonitorIdentifiersScreen } from './MonitorIdentifiersScreen';
import { unlockSchema } from './unlock-schema';

export function UnlockScreen(): ReactNode {
  const store = useSessionStore();
  const { canWrite } = useCurrentMember();
  const form = useForm({ resolver: zodResolver(unlockSchema), defaultValues: { code: '' } });
  if (!canWrite) return <MonitorIdentifiersScreen />;

  async function unlockIdentifiers({ code }: { code: string }): Promise<void> {
    try {
      await store.unlockIdentifiers(code);
    } catch (error) {
      throw hasErrorCode(error, 'invalid_code') ? new FormError(describeError(error), 'code') : error;
    }
  }

  return (
    <FormScreen
      title="Unlock identifiers"
      subtitle="MRNs and birth dates on this phone"
      form={form}
      submitLabel="Unlock"
      submitIcon="unlock"
      successMessage="Identifiers unlocked"
      onSubmit={unlockIdentifiers}
      getErrorMessage={describeError}
    >
      <FieldGroup>
        <CodeField
          control={form.control}
          name="code"
          label="Pairing or recovery code"
          hint="Upper or lower case, with or without spaces."
          placeholder={`${UNLOCK_CODE_LENGTH} letters and digits`}
          icon={undefined}
          autoComplete="off"
          submitsForm
        />
      </FieldGroup>
      <SectionHeader title="Where to get a code" />
      <ListGroup>
        <ListRow
          icon="phone"
          title="From a colleague"
          subtitle="On their unlocked phone, they open Settings › Patient identifiers › Show pairing code."
        />
        <ListRow
          icon="key"
          title="From your site’s admin"
          subtitle="They stored a recovery code when the site was created."
        />
      </ListGroup>
    </FormScreen>
  );
}
