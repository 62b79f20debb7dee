import { type ReactNode, useState } from 'react';

import type { Schemas } from '@/api/api-types';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { Avatar } from '@/ui/Avatar';
import { ListRow } from '@/ui/ListRow';
import { type MenuItem, MenuSheet } from '@/ui/sheets/MenuSheet';
import { Text } from '@/ui/Text';

import { ROLE_LABELS } from './roles';
import { RoleSheet } from './RoleSheet';
import { TeamChangeSheet } from './TeamChangeSheet';

export function MemberRow({ member }: { member: Schemas['TeamMember'] }): ReactNode {
  const { id: userId, displayName, email, role, isActive } = member;
  const api = useApiClient();
  const isCurrentMember = useCurrentMember().id === userId;
  const [openSheet, setOpenSheet] = useState<'menu' | 'role' | 'deactivate' | 'reactivate' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const menuItems: MenuItem[] = [
    { label: 'Change role', icon: 'shield', onPress: () => setOpenSheet('role') },
  ];
  if (!isActive) {
    menuItems.push({ label: 'Reactivate', icon: 'undo', onPress: () => setOpenSheet('reactivate') });
  } else if (!isCurrentMember) {
    menuItems.push({
      label: 'Deactivate',
      icon: 'personOff',
      isDestructive: true,
      onPress: () => setOpenSheet('deactivate'),
    });
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={displayName === email ? undefined : email}
        onPress={() => setOpenSheet('menu')}
      >
        <Text variant="detail">{isCurrentMember ? `${ROLE_LABELS[role]} · You` : ROLE_LABELS[role]}</Text>
      </ListRow>
      {openSheet === 'menu' && (
        <MenuSheet title={displayName} message={ROLE_LABELS[role]} items={menuItems} onClose={closeSheet} />
      )}
      {openSheet === 'role' && <RoleSheet member={member} onClose={closeSheet} />}
      {openSheet === 'deactivate' && (
        <TeamChangeSheet
          isDestructive
          title={`Deactivate ${displayName}?`}
          message="They are locked out, and their phones remove the site’s records when next online. Their name stays on their entries. Changes they have not synced wait until you reactivate them."
          email={email}
          submitLabel="Deactivate member"
          successMessage="Member deactivated"
          sendChange={() =>
            api.patch('/team/members/{userId}', { path: { userId }, body: { isActive: false } })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reactivate' && (
        <TeamChangeSheet
          title={`Reactivate ${displayName}?`}
          message={`They can sign in again, with the ${ROLE_LABELS[role]} role.`}
          email={email}
          submitLabel="Reactivate member"
          successMessage="Member reactivated"
          sendChange={() =>
            api.patch('/team/members/{userId}', { path: { userId }, body: { isActive: true } })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
