import { capitalizeFirstLetter, formatDate } from '@graftline/clinical';
import { type ReactNode, useState } from 'react';

import { type Patient } from '@/sync/local-records';
import { Card } from '@/ui/Card';
import { LabelledValue } from '@/ui/LabelledValue';
import { Row } from '@/ui/Row';
import { spacing } from '@/ui/tokens';

import { CourseActions } from '../CourseActions';
import { CourseHeading } from '../CourseHeading';
import { StopSheet } from '../forms/StopSheet';
import { StepChart } from '../StepChart';
import { type LocalCourse } from '../useCourses';

interface CourseSummaryCardProps {
  patient: Patient;
  course: LocalCourse;
  canEdit: boolean;
}

export function CourseSummaryCard({ patient, course, canEdit }: CourseSummaryCardProps): ReactNode {
  const { state, startDate, stopDate } = course;
  const [isStopping, setIsStopping] = useState(false);
  const isStruck = state === 'struck';

  return (
    <Card style={{ gap: spacing.md }}>
      <CourseHeading course={course} titleVariant="heading" />
      <StepChart course={course} height={80} />
      <Row gap={spacing.xl} isWrapping>
        <LabelledValue label="Start" value={formatDate(startDate)} isStruck={isStruck} />
        <LabelledValue
          label="Stop"
          value={stopDate === null ? 'Not set' : formatDate(stopDate)}
          isStruck={isStruck}
        />
        <LabelledValue label="Status" value={capitalizeFirstLetter(state)} />
      </Row>
      {canEdit && <CourseActions course={course} onStop={() => setIsStopping(true)} />}
      {isStopping && <StopSheet patient={patient} course={course} onClose={() => setIsStopping(false)} />}
    </Card>
  );
}
