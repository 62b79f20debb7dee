import { formatDate, toCalendarDate } from '@graftline/clinical';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Schemas } from '@/api/api-types';
import { useApiClient } from '@/session/useApiClient';
import { IconCircle } from '@/ui/IconCircle';
import { ListRow } from '@/ui/ListRow';
import { type MenuItem, MenuSheet } from '@/ui/sheets/MenuSheet';
import { Span } from '@/ui/Span';
import { useNow } from '@/ui/useNow';

import { ROLE_LABELS } from './roles';
import { TeamChangeSheet } from './TeamChangeSheet';

export function InvitationRow({ invitation }: { invitation: Schemas['Invitation'] }): ReactNode {
  const { id: invitationId, email, role } = invitation;
  const api = useApiClient();
  const expiresAt = new Date(invitation.expiresAt);
  const isExpired = expiresAt <= useNow();
  const [openSheet, setOpenSheet] = useState<'menu' | 'resend' | 'revoke' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const menuItems: MenuItem[] = [
    { label: 'Resend invitation', icon: 'send', onPress: () => setOpenSheet('resend') },
    {
      label: 'Correct address or role',
      icon: 'edit',
      onPress: () => router.navigate(`/forms/invitation?invitationId=${invitationId}`),
    },
    { label: 'Revoke invitation', icon: 'clear', isDestructive: true, onPress: () => setOpenSheet('revoke') },
  ];
  const expiry = isExpired ? (
    <Span color="error">Expired</Span>
  ) : (
    <Span>{`Expires ${formatDate(toCalendarDate(expiresAt))}`}</Span>
  );

  return (
    <>
      <ListRow
        leading={<IconCircle icon="mail" />}
        title={email}
        subtitle={
          <>
            {ROLE_LABELS[role]} · {expiry}
          </>
        }
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title="Invitation" message={email} items={menuItems} onClose={closeSheet} />
      )}
      {openSheet === 'resend' && (
        <TeamChangeSheet
          title="Resend invitation?"
          message="They get a new code by e-mail. The earlier code stops working."
          email={email}
          submitLabel="Resend"
          successMessage="Invitation sent again"
          sendChange={() => api.post('/team/invitations/{invitationId}/resend', { path: { invitationId } })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'revoke' && (
        <TeamChangeSheet
          isDestructive
          title="Revoke invitation?"
          message="The code in their e-mail stops working. You can invite them again later."
          email={email}
          submitLabel="Revoke"
          successMessage="Invitation revoked"
          sendChange={() => api.post('/team/invitations/{invitationId}/revoke', { path: { invitationId } })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
