import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeSyncStatus } from '@/features/sync/describe-sync-status';
import { ROLE_LABELS } from '@/features/team/roles';
import { useCurrentMember } from '@/session/useCurrentMember';
import { useIdentifierCipher } from '@/session/useIdentifierCipher';
import type { SyncStatus } from '@/sync/sync-status';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { Avatar } from '@/ui/Avatar';
import { HeroCard } from '@/ui/HeroCard';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { TabScreen } from '@/ui/screens/TabScreen';
import { SectionHeader } from '@/ui/SectionHeader';
import type { IconName } from '@/ui/theme/icons';

import { SignOutRow } from './SignOutRow';

function getSyncIcon({ isOffline, waitingCount, rejectedCount }: SyncStatus): IconName {
  if (isOffline) return 'offline';
  return waitingCount + rejectedCount > 0 ? 'pending' : 'synced';
}

export function SettingsScreen(): ReactNode {
  const { displayName, role, isAdmin, canWrite } = useCurrentMember();
  const { site, studies, members } = useSiteDirectory();
  const syncStatus = useSyncStatus();
  const isUnlocked = useIdentifierCipher() !== null;
  const activeMemberCount = members.filter((member) => member.isActive).length;

  return (
    <TabScreen title="Settings">
      <ScreenScroll>
        <HeroCard
          isCompact
          leading={<Avatar name={displayName} size={52} />}
          title={displayName}
          subtitle={site ? `${ROLE_LABELS[role]} · ${site.name}` : ROLE_LABELS[role]}
          onPress={() => router.navigate('/settings/profile')}
        />
        <SectionHeader title="Site" />
        <ListGroup>
          {isAdmin && (
            <ListRow
              icon="patients"
              title="Team"
              value={site ? activeMemberCount : undefined}
              onPress={() => router.navigate('/settings/team')}
            />
          )}
          <ListRow
            icon="study"
            title="Studies"
            value={site ? studies.length : undefined}
            onPress={() => router.navigate('/settings/studies')}
          />
          {canWrite && (
            <ListRow
              icon="link"
              title="Link to record system"
              onPress={() => router.navigate('/settings/link')}
            />
          )}
        </ListGroup>
        <SectionHeader title="This phone" />
        <ListGroup>
          <ListRow
            icon={getSyncIcon(syncStatus)}
            title="Sync"
            value={describeSyncStatus(syncStatus)}
            onPress={() => router.navigate('/settings/sync')}
          />
          {canWrite && (
            <ListRow
              icon="key"
              title="Patient identifiers"
              value={isUnlocked ? 'Unlocked' : 'Locked'}
              onPress={() => router.navigate('/settings/identifiers')}
            />
          )}
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="announcement"
            title="Stay informed"
            onPress={() => router.navigate('/forms/stay-informed')}
          />
          <ListRow
            icon="info"
            title="About and criteria"
            onPress={() => router.navigate('/settings/about')}
          />
          <SignOutRow />
        </ListGroup>
      </ScreenScroll>
    </TabScreen>
  );
}
