import { formatCount } from '@graftline/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentMember } from '@/session/useCurrentMember';
import type { Study } from '@/sync/local-records';
import { useSiteDirectory } from '@/sync/useSiteDirectory';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Button } from '@/ui/Button';
import { IconCircle } from '@/ui/IconCircle';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';

import { MissingStudyScreen } from './MissingStudyScreen';
import { useEnrolledCount } from './useEnrolledCount';

function StudyRow({ study }: { study: Study }): ReactNode {
  const enrolledCount = useEnrolledCount(study.id);
  const details = [study.protocolNo, formatCount(enrolledCount, 'patient')];
  return (
    <ListRow
      leading={<IconCircle icon="study" />}
      title={study.name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => router.navigate(`/settings/studies/${study.id}`)}
    />
  );
}

export function StudyListScreen(): ReactNode {
  const { isAdmin } = useCurrentMember();
  const { site, studies } = useSiteDirectory();
  const engine = useSyncEngine();
  if (studies.length === 0) return <MissingStudyScreen title="Studies" />;

  const sortedStudies = [...studies].sort((left, right) => left.name.localeCompare(right.name));
  return (
    <DetailScreen title="Studies" subtitle={site?.name}>
      <ScreenScroll onRefresh={() => engine.syncNow()}>
        <ListGroup>
          {sortedStudies.map((study) => (
            <StudyRow key={study.id} study={study} />
          ))}
        </ListGroup>
        {isAdmin && (
          <Button
            variant="tonal"
            icon="add"
            label="Add study"
            onPress={() => router.navigate('/forms/study')}
          />
        )}
      </ScreenScroll>
    </DetailScreen>
  );
}
