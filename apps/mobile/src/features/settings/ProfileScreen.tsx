import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '@/features/team/roles';
import { useCurrentMember } from '@/session/useCurrentMember';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { Avatar } from '@/ui/Avatar';
import { HeroCard } from '@/ui/HeroCard';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';

import { NameSheet } from './NameSheet';

export function ProfileScreen(): ReactNode {
  const { displayName, email, role } = useCurrentMember();
  const { site } = useSiteDirectory();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <DetailScreen title="Profile">
      <ScreenScroll>
        <HeroCard
          isCompact
          leading={<Avatar name={displayName} size={52} />}
          title={displayName}
          subtitle={displayName === email ? undefined : email}
        />
        <SectionHeader title="Account" />
        <ListGroup>
          <ListRow icon="edit" title="Change name" onPress={() => setIsEditingName(true)} />
          <ListRow
            icon="lock"
            title="Change password"
            onPress={() => router.navigate('/forms/change-password')}
          />
        </ListGroup>
        <SectionHeader title="Site and role" />
        <ListGroup>
          {site && <ListRow icon="site" title={site.name} />}
          <ListRow icon="shield" title={ROLE_LABELS[role]} subtitle={ROLE_DESCRIPTIONS[role]} />
        </ListGroup>
      </ScreenScroll>
      {isEditingName && <NameSheet onClose={() => setIsEditingName(false)} />}
    </DetailScreen>
  );
}
