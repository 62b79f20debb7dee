import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/api-types';
import { describeError } from '@/api/error-messages';
import { useSessionStore } from '@/session/SessionContext';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { Notice } from '@/ui/feedback/Notice';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { FormScreen } from '@/ui/form/FormScreen';
import { PasswordField } from '@/ui/form/PasswordField';
import { throwFieldError } from '@/ui/form/throw-field-error';

import { NEW_PASSWORD_HINT, passwordChangeSchema } from './account-schemas';

export function ChangePasswordScreen(): ReactNode {
  const store = useSessionStore();
  const api = useApiClient();
  const { email } = useCurrentMember();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function changePassword(body: Schemas['PasswordChange']): Promise<void> {
    await store.acceptSession(await api.post('/auth/password', { body }).catch(throwFieldError));
  }

  return (
    <FormScreen
      title="Change password"
      subtitle={email}
      form={form}
      submitLabel="Change password"
      successMessage="Password changed"
      onSubmit={changePassword}
      getErrorMessage={describeError}
    >
      <FieldGroup>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          nextField="newPassword"
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          hint={NEW_PASSWORD_HINT}
          isNew
          submitsForm
        />
      </FieldGroup>
      <Notice message="Your other phones will ask you to sign in again. Their unsent changes are kept." />
    </FormScreen>
  );
}
