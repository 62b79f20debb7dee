import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';

import { type LocalCourse } from './useCourses';

export function CourseActions({ course, onStop }: { course: LocalCourse; onStop: () => void }): ReactNode {
  const { courseId, drug, stopDate, displayEntry } = course;
  const stopLabel = stopDate === null ? 'Stop' : 'Edit stop date';
  const formHref = `/forms/dose-change?patientId=${displayEntry.patientId}&courseId=${courseId}`;

  return (
    <Row>
      <Button
        label="Change dose"
        aria-label={`Change dose: ${drug}`}
        variant="outline"
        isFlexible
        onPress={() => router.navigate(formHref)}
      />
      <Button
        label={stopLabel}
        aria-label={`${stopLabel}: ${drug}`}
        variant="outline"
        isFlexible
        onPress={onStop}
      />
    </Row>
  );
}
