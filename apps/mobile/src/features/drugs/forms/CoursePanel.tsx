import { type Course, formatDate, formatRegimen } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { Column } from '@/ui/Column';
import { IconCircle } from '@/ui/IconCircle';
import { InsetPanel } from '@/ui/InsetPanel';
import { Text } from '@/ui/Text';

/** Identifies the course that a sheet is about. */
export function CoursePanel({ course }: { course: Course }): ReactNode {
  return (
    <InsetPanel>
      <IconCircle icon="drug" />
      <Column isFlexible>
        <Text variant="row">{course.drug}</Text>
        <Text variant="meta">{formatRegimen(course.displayEntry)}</Text>
        <Text variant="meta">First dose {formatDate(course.startDate)}</Text>
      </Column>
    </InsetPanel>
  );
}
