import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/api-types';
import { describeError } from '@/api/error-messages';
import { profileSchema } from '@/features/auth/account-schemas';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { FormSheet } from '@/ui/form/FormSheet';
import { TextField } from '@/ui/form/TextField';
import { throwFieldError } from '@/ui/form/throw-field-error';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const api = useApiClient();
  const { displayName } = useCurrentMember();
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: { displayName } });

  async function saveName(body: Schemas['ProfileUpdate']): Promise<void> {
    await api.patch('/profile', { body }).catch(throwFieldError);
    await api.refreshSession();
  }

  return (
    <FormSheet
      title="Change name"
      message="Your team sees this name on your entries and in the audit trail."
      form={form}
      submitLabel="Save"
      successMessage="Name changed"
      onSubmit={saveName}
      getErrorMessage={describeError}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        submitsForm
      />
    </FormSheet>
  );
}
