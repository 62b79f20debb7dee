import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { describeError } from '@/api/error-messages';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { DropdownField } from '@/ui/form/DropdownField';
import { EmailField } from '@/ui/form/EmailField';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { FormScreen } from '@/ui/form/FormScreen';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { NoPermissionScreen } from '@/ui/screens/NoPermissionScreen';
import { SectionHeader } from '@/ui/SectionHeader';

import { invitationSchema } from './invitation-schema';
import { ROLE_DESCRIPTIONS, ROLE_OPTIONS } from './roles';
import { sendInvitation } from './send-invitation';
import { useTeam, useTeamReload } from './useTeam';

const TITLE = 'Invite a colleague';

/** Invites a colleague, in place of the route's `invitationId` if it has one. */
export function InvitationFormScreen(): ReactNode {
  const { invitationId } = useLocalSearchParams<{ invitationId?: string }>();
  const api = useApiClient();
  const { isAdmin } = useCurrentMember();
  const reloadTeam = useTeamReload();
  const team = useTeam().data;
  const [earlierInvitation] = useState(team?.invitations.find(({ id }) => id === invitationId));
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: earlierInvitation?.email ?? '', role: earlierInvitation?.role ?? 'coordinator' },
  });
  const role = useWatch({ control: form.control, name: 'role' });
  if (!isAdmin)
    return <NoPermissionScreen isForm title={TITLE} message="Only an admin can invite colleagues." />;

  return (
    <FormScreen
      title={earlierInvitation ? 'Correct invitation' : TITLE}
      form={form}
      submitLabel="Send invitation"
      submitIcon="send"
      successMessage="Invitation sent"
      onSubmit={(body) => sendInvitation(api, body, earlierInvitation).then(reloadTeam)}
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
        {earlierInvitation && (
          <ListRow
            icon="clear"
            title="The earlier code stops working"
            subtitle={`It was sent to ${earlierInvitation.email}.`}
          />
        )}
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
