import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentMember } from '@/session/useCurrentMember';
import { useIdentifierCipher } from '@/session/useIdentifierCipher';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { HeroCard } from '@/ui/HeroCard';
import { IconCircle } from '@/ui/IconCircle';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';
import { spacing } from '@/ui/theme/tokens';

import { MonitorIdentifiersScreen } from './MonitorIdentifiersScreen';
import { PairingCard } from './PairingCard';

export function IdentifiersScreen(): ReactNode {
  const { canWrite, isAdmin } = useCurrentMember();
  const isUnlocked = useIdentifierCipher() !== null;
  if (!canWrite) return <MonitorIdentifiersScreen />;

  return (
    <DetailScreen title="Patient identifiers">
      <ScreenScroll>
        <HeroCard
          isCompact
          leading={<IconCircle icon={isUnlocked ? 'unlock' : 'lock'} size={52} />}
          title={isUnlocked ? 'Unlocked on this phone' : 'Locked on this phone'}
          subtitle={
            isUnlocked
              ? 'You can see, search and enter MRNs and birth dates.'
              : 'Everything works except MRNs and birth dates.'
          }
        />
        {isUnlocked ? (
          <PairingCard />
        ) : (
          <Button icon="unlock" label="Unlock with a code" onPress={() => router.navigate('/forms/unlock')} />
        )}
        {isUnlocked && isAdmin && (
          <Card style={{ gap: spacing.md }}>
            <CardHeader
              title="Recovery code"
              subtitle="It unlocks a phone when no unlocked one is at hand. Replace it if it was lost or shared."
            />
            <Button
              variant="tonal"
              label="Replace recovery code"
              onPress={() => router.navigate('/forms/replace-recovery-code')}
            />
          </Card>
        )}
        <SectionHeader title="How they are protected" />
        <ListGroup>
          <ListRow
            icon="shield"
            title="Encrypted on the phone"
            subtitle="Only your team’s phones hold the key. The server cannot read MRNs or birth dates."
          />
          <ListRow
            icon="document"
            title="Left out of reports"
            subtitle="Summaries and exports never include an MRN or a birth date."
          />
        </ListGroup>
      </ScreenScroll>
    </DetailScreen>
  );
}
