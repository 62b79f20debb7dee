import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { describeError } from '@/api/error-messages';
import { useSessionStore } from '@/session/SessionContext';
import { signInWithInvitation } from '@/session/site-membership';
import { CodeField } from '@/ui/form/CodeField';
import { EmailField } from '@/ui/form/EmailField';
import { FormCard } from '@/ui/form/FormCard';
import { PasswordField } from '@/ui/form/PasswordField';
import { TextField } from '@/ui/form/TextField';

import { joinSchema } from './account-schemas';
import { signUpOrSignIn, throwInvitationError } from './join-site';

interface SignedOutJoinFormProps {
  initialCode: string;
  initialEmail: string;
}

export function SignedOutJoinForm({ initialCode, initialEmail }: SignedOutJoinFormProps): ReactNode {
  const store = useSessionStore();
  const form = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { code: initialCode, email: initialEmail, displayName: '', password: '' },
  });

  async function acceptInvitation({ code, ...account }: z.output<typeof joinSchema>): Promise<void> {
    await signInWithInvitation(store, await signUpOrSignIn(store.publicApi, account), code);
  }

  return (
    <FormCard
      form={form}
      submitLabel="Join site"
      onSubmit={(values) => acceptInvitation(values).catch(throwInvitationError)}
      getErrorMessage={describeError}
    >
      <CodeField control={form.control} name="code" label="Invitation code" nextField="email" />
      <EmailField control={form.control} name="email" label="E-mail" nextField="displayName" />
      <TextField
        control={form.control}
        name="displayName"
        label="Name (optional)"
        icon="person"
        autoCapitalize="words"
        autoComplete="name"
        nextField="password"
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="Choose one, or enter yours if you have an account."
        isNew
        submitsForm
      />
    </FormCard>
  );
}
