import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { hasErrorCode } from '@/api/api-errors';
import type { Schemas } from '@/api/api-types';
import { describeError } from '@/api/error-messages';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { DropdownField } from '@/ui/form/DropdownField';
import { EmailField } from '@/ui/form/EmailField';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { FormError } from '@/ui/form/form-error';
import { FormScreen } from '@/ui/form/FormScreen';
import { throwFieldError } from '@/ui/form/throw-field-error';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { NoPermissionScreen } from '@/ui/screens/NoPermissionScreen';
import { SectionHeader } from '@/ui/SectionHeader';

import { invitationSchema } from './invitation-schema';
import { ROLE_DESCRIPTIONS, ROLE_OPTIONS } from './roles';
import { useTeamReload } from './useTeam';

const TITLE = 'Invite a colleague';

export function InvitationFormScreen(): ReactNode {
  const api = useApiClient();
  const { isAdmin } = useCurrentMember();
  const reloadTeam = useTeamReload();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'coordinator' as const },
  });
  const role = useWatch({ control: form.control, name: 'role' });
  if (!isAdmin) return <NoPermissionScreen title={TITLE} message="Only an admin can invite colleagues." />;

  async function sendInvitation(body: Schemas['InvitationRequest']): Promise<void> {
    try {
      await api.post('/team/invite', { body });
    } catch (error) {
      if (!hasErrorCode(error, 'already_member')) throwFieldError(error);
      throw new FormError(
        'This person is already in your team’s list. Change their role or reactivate them there.',
        'email',
      );
    }
    await reloadTeam();
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Send invitation"
      submitIcon="send"
      successMessage="Invitation sent"
      onSubmit={sendInvitation}
      getErrorMessage={describeError}
    >
      <FieldGroup>
        <EmailField
          control={form.control}
          name="email"
          label="E-mail"
          placeholder="colleague@hospital.org"
          autoComplete="off"
        />
        <DropdownField
          control={form.control}
          name="role"
          label="Role"
          options={ROLE_OPTIONS}
          hint={ROLE_DESCRIPTIONS[role]}
        />
      </FieldGroup>
      <SectionHeader title="What happens next" />
      <ListGroup>
        <ListRow
          icon="mail"
          title="They get a code by e-mail"
          subtitle="It works once, for this address only."
        />
        {role !== 'monitor' && (
          <ListRow
            icon="key"
            title="You pair their phone"
            subtitle="To see MRNs and birth dates, they need a pairing code from Settings › Patient identifiers."
          />
        )}
      </ListGroup>
    </FormScreen>
  );
}
