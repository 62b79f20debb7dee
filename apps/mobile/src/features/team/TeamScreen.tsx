import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentMember } from '@/session/useCurrentMember';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/feedback/Notice';
import { QueryView } from '@/ui/feedback/QueryView';
import { ListGroup } from '@/ui/ListGroup';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { NoPermissionScreen } from '@/ui/screens/NoPermissionScreen';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';

import { InvitationRow } from './InvitationRow';
import { MemberRow } from './MemberRow';
import { hasInvestigator } from './roles';
import { useTeam } from './useTeam';

function TeamSection({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} count={children.length} />
      <ListGroup>{children}</ListGroup>
    </>
  );
}

export function TeamScreen(): ReactNode {
  const { isAdmin } = useCurrentMember();
  const teamQuery = useTeam();
  if (!isAdmin) return <NoPermissionScreen title="Team" message="Only an admin can manage the team." />;

  return (
    <DetailScreen title="Team">
      <QueryView query={teamQuery}>
        {({ members, invitations }) => (
          <ScreenScroll onRefresh={teamQuery.refetch}>
            {teamQuery.isError && (
              <Notice
                icon="offline"
                message="This list may be out of date."
                action={{ label: 'Try again', onPress: () => teamQuery.refetch() }}
              />
            )}
            <Button
              icon="personAdd"
              label="Invite a colleague"
              onPress={() => router.navigate('/forms/invitation')}
            />
            {!hasInvestigator(members) && (
              <Notice message="Until an investigator joins, no one can sign adverse events or is alerted to serious ones." />
            )}
            <TeamSection title="Invited">
              {invitations.map((invitation) => (
                <InvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </TeamSection>
            <TeamSection title="Members">
              {members
                .filter((member) => member.isActive)
                .map((member) => (
                  <MemberRow key={member.id} member={member} />
                ))}
            </TeamSection>
            <TeamSection title="Deactivated">
              {members
                .filter((member) => !member.isActive)
                .map((member) => (
                  <MemberRow key={member.id} member={member} />
                ))}
            </TeamSection>
          </ScreenScroll>
        )}
      </QueryView>
    </DetailScreen>
  );
}
