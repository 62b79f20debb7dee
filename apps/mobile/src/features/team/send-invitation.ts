import { type ApiClient } from '@/api/api-client';
import { hasErrorCode } from '@/api/api-errors';
import { type Schemas } from '@/api/api-types';
import { FormError } from '@/ui/form/form-error';
import { throwFieldError } from '@/ui/form/throw-field-error';

/** Sends an invitation. If it corrects `earlierInvitation`, that one's code stops working. */
export async function sendInvitation(
  api: ApiClient,
  body: Schemas['InvitationRequest'],
  earlierInvitation?: Schemas['Invitation'],
): Promise<void> {
  try {
    await api.post('/team/invite', { body });
  } catch (error) {
    if (!hasErrorCode(error, 'already_member')) throwFieldError(error);
    throw new FormError(
      'This person is already in your team’s list. Change their role or reactivate them there.',
      'email',
    );
  }
  // The server itself replaces an invitation to the same address.
  if (earlierInvitation && earlierInvitation.email !== body.email)
    await revokeEarlierInvitation(api, earlierInvitation);
}

async function revokeEarlierInvitation(api: ApiClient, { id, email }: Schemas['Invitation']): Promise<void> {
  try {
    await api.post('/team/invitations/{invitationId}/revoke', { path: { invitationId: id } });
  } catch {
    throw new FormError(
      `The new invitation was sent, but the one to ${email} could not be revoked. Go back to Team, and revoke or deactivate that address if it is listed.`,
    );
  }
}
