import { formatCount } from '@graftline/clinical';
import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { getRecordHref } from '@/features/records/record-routes';
import { useStrikeDescription } from '@/features/records/strike/useStrikeDescription';
import { getWorstSyncState } from '@/features/records/worst-sync-state';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { SyncMark } from '@/ui/feedback/SyncMark';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

import { getLatestEntry, listCardPeriods } from './course-entries';
import { describeStop } from './course-text';
import { CourseActions } from './CourseActions';
import { CourseHeading } from './CourseHeading';
import { DoseLines } from './DoseLines';
import { StepChart } from './StepChart';
import { type LocalCourse } from './useCourses';

interface CourseCardProps {
  course: LocalCourse;
  canEdit: boolean;
  onStop: () => void;
}

export function CourseCard({ course, canEdit, onStop }: CourseCardProps): ReactNode {
  const { courseId, state, displayEntry } = course;
  const describeStrike = useStrikeDescription();
  const periods = listCardPeriods(course);
  const syncState = getWorstSyncState(course.periods.map(({ entry }) => entry));
  const footnote =
    state === 'struck'
      ? describeStrike(getLatestEntry(course))
      : buildFootnote(course, course.periods.length - periods.length);
  const href = getRecordHref({
    table: 'drugCourses',
    patientId: displayEntry.patientId,
    recordId: displayEntry.id,
    parentId: courseId,
  });

  return (
    <Card style={{ gap: spacing.md }}>
      <Pressable onPress={() => router.navigate(href)} style={{ gap: spacing.md }}>
        <CourseHeading course={course} />
        <StepChart course={course} height={48} />
        <Column gap={6}>
          <DoseLines periods={periods} displayEntry={displayEntry} />
          {footnote !== '' && <Text variant="meta">{footnote}</Text>}
          <SyncMark state={syncState} />
        </Column>
      </Pressable>
      {canEdit && (state === 'current' || state === 'planned') && (
        <CourseActions course={course} onStop={onStop} />
      )}
    </Card>
  );
}

function buildFootnote(course: LocalCourse, hiddenEntryCount: number): string {
  return [
    describeStop(course),
    hiddenEntryCount > 0 && formatCount(hiddenEntryCount, 'more entry', 'more entries'),
  ]
    .filter(Boolean)
    .join(' · ');
}
