import { ACUTE_CRITERIA_LABELS } from '@graftline/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentMember } from '@/session/useCurrentMember';
import { HeroCard } from '@/ui/HeroCard';
import { IconButton } from '@/ui/IconButton';
import { IconCircle } from '@/ui/IconCircle';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';

import { MissingStudyScreen } from './MissingStudyScreen';
import { useEnrolledCount } from './useEnrolledCount';
import { useRouteStudy } from './useRouteStudy';

export function StudyDetailScreen(): ReactNode {
  const { isAdmin } = useCurrentMember();
  const { studyId, study } = useRouteStudy();
  const enrolledCount = useEnrolledCount(studyId);
  if (study === undefined) return <MissingStudyScreen title="Study" />;

  return (
    <DetailScreen
      title="Study"
      actions={
        isAdmin && (
          <IconButton
            icon="edit"
            label="Edit study"
            onPress={() => router.navigate(`/forms/study?studyId=${study.id}`)}
          />
        )
      }
    >
      <ScreenScroll>
        <HeroCard
          isCompact
          leading={<IconCircle icon="study" size={52} />}
          title={study.name}
          subtitle={study.protocolNo === null ? 'No protocol number' : `Protocol ${study.protocolNo}`}
        />
        <ListGroup>
          <ListRow icon="patients" title="Patients enrolled" value={enrolledCount} />
          <ListRow
            icon="chart"
            title="Study report"
            subtitle="Adverse event and GVHD tables, and data export"
            onPress={() => router.navigate(`/settings/studies/${study.id}/report`)}
          />
        </ListGroup>
        <SectionHeader title="Grading criteria" />
        <ListGroup>
          <ListRow icon="adverseEvent" title="Adverse events" subtitle={`CTCAE ${study.ctcaeVersion}`} />
          <ListRow
            icon="assessment"
            title="Acute GVHD"
            subtitle={ACUTE_CRITERIA_LABELS[study.acuteCriteria]}
          />
          <ListRow icon="assessment" title="Chronic GVHD" subtitle="NIH consensus criteria, 2014" />
        </ListGroup>
      </ScreenScroll>
    </DetailScreen>
  );
}
