import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { describeError } from '@/api/error-messages';
import { useSessionStore } from '@/session/SessionContext';
import { joinSite } from '@/session/site-membership';
import { CodeField } from '@/ui/form/CodeField';
import { FormCard } from '@/ui/form/FormCard';

import { invitationCodeSchema } from './account-schemas';
import { throwInvitationError } from './join-site';

export function SignedInJoinForm({ initialCode }: { initialCode: string }): ReactNode {
  const store = useSessionStore();
  const form = useForm({ resolver: zodResolver(invitationCodeSchema), defaultValues: { code: initialCode } });

  return (
    <FormCard
      form={form}
      submitLabel="Join site"
      onSubmit={({ code }) => joinSite(store, code).catch(throwInvitationError)}
      getErrorMessage={describeError}
    >
      <CodeField control={form.control} name="code" label="Invitation code" submitsForm />
    </FormCard>
  );
}
