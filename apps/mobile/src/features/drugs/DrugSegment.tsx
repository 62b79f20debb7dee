import { capitalizeFirstLetter, type CourseState } from '@graftline/clinical';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ShowStruckSwitch } from '@/features/records/strike/ShowStruckSwitch';
import { useCanEdit } from '@/features/records/useCanEdit';
import { type PatientChart } from '@/sync/local-records';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Button, type ButtonAction } from '@/ui/Button';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { ScreenList } from '@/ui/screens/ScreenList';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';

import { buildCourseListItems, type CourseListItem } from './course-list-items';
import { CourseCard } from './CourseCard';
import { StopSheet } from './forms/StopSheet';
import { useCourses } from './useCourses';

export function DrugSegment({ chart }: { chart: PatientChart }): ReactNode {
  const { patient } = chart;
  const engine = useSyncEngine();
  const courses = useCourses(chart);
  const canEdit = useCanEdit(patient);
  const [showsStruck, setShowsStruck] = useState(false);
  // Not state of the card: saving moves the course to Past, and the list then recycles its card.
  const [courseIdToStop, setCourseIdToStop] = useState<string | null>(null);
  const courseToStop = courses.find(({ courseId }) => courseId === courseIdToStop);

  const addAction: ButtonAction = {
    label: 'Add drug',
    icon: 'add',
    onPress: () => router.navigate(`/forms/drug-course?patientId=${patient.id}`),
  };
  const sectionActions: Partial<Record<CourseState, ReactNode>> = {
    current: canEdit && <Button {...addAction} variant="tonal" isCompact />,
    struck: <ShowStruckSwitch isOn={showsStruck} onChange={setShowsStruck} />,
  };

  function renderItem({ item }: { item: CourseListItem }): ReactElement {
    if (item.type === 'course') {
      return (
        <CourseCard
          course={item.course}
          canEdit={canEdit}
          onStop={() => setCourseIdToStop(item.course.courseId)}
        />
      );
    }
    const title = capitalizeFirstLetter(item.key);
    return <SectionHeader title={title} count={item.courseCount} action={sectionActions[item.key]} />;
  }

  if (courses.length === 0) {
    return (
      <ScreenScroll onRefresh={() => engine.syncNow()}>
        <EmptyState
          icon="drug"
          title="No drugs"
          message="Each immunosuppressant appears here with its dose history."
          action={canEdit ? addAction : undefined}
        />
      </ScreenScroll>
    );
  }
  return (
    <>
      <ScreenList
        data={buildCourseListItems(courses, showsStruck)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onRefresh={() => engine.syncNow()}
      />
      {courseToStop && (
        <StopSheet patient={patient} course={courseToStop} onClose={() => setCourseIdToStop(null)} />
      )}
    </>
  );
}
