import { capitalizeFirstLetter, formatDate } from '@graftline/clinical';
import { type ReactNode, useState } from 'react';

import { CourseActions } from '@/features/drugs/CourseActions';
import { CourseHeading } from '@/features/drugs/CourseHeading';
import { StopSheet } from '@/features/drugs/forms/StopSheet';
import { StepChart } from '@/features/drugs/StepChart';
import { type LocalCourse } from '@/features/drugs/useCourses';
import { type Patient } from '@/sync/local-records';
import { Card } from '@/ui/Card';
import { LabelledValue } from '@/ui/LabelledValue';
import { Row } from '@/ui/Row';
import { spacing } from '@/ui/theme/tokens';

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
