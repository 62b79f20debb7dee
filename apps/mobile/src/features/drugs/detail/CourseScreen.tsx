import { type ReactNode } from 'react';

import { getLatestEntry } from '@/features/drugs/course-entries';
import { CourseLoader } from '@/features/drugs/CourseLoader';
import { type LocalCourse } from '@/features/drugs/useCourses';
import { ChartLoader } from '@/features/records/ChartLoader';
import { RecordDetailScreen } from '@/features/records/RecordDetailScreen';
import { type StrikeTarget } from '@/features/records/strike/strike-target';
import { useCanEdit } from '@/features/records/useCanEdit';
import { type PatientChart } from '@/sync/local-records';
import { ListGroup } from '@/ui/ListGroup';
import { SectionHeader } from '@/ui/SectionHeader';

import { CourseSummaryCard } from './CourseSummaryCard';
import { DoseEntryRow } from './DoseEntryRow';

const TITLE = 'Drug course';

export function CourseScreen(): ReactNode {
  return (
    <ChartLoader title={TITLE}>
      {(chart) => (
        <CourseLoader chart={chart}>
          {(course) => <CourseDetail chart={chart} course={course} />}
        </CourseLoader>
      )}
    </ChartLoader>
  );
}

function CourseDetail({ chart, course }: { chart: PatientChart; course: LocalCourse }): ReactNode {
  const { patient } = chart;
  const canEdit = useCanEdit(patient) && course.state !== 'struck';

  return (
    <RecordDetailScreen
      title={TITLE}
      chart={chart}
      target={buildStrikeTarget(course)}
      auditRecordId={course.courseId}
      relatedRecordIds={course.periods.map(({ entry }) => entry.id)}
    >
      <CourseSummaryCard patient={patient} course={course} canEdit={canEdit} />
      <SectionHeader title="Doses" />
      <ListGroup>
        {[...course.periods].reverse().map((period) => (
          <DoseEntryRow key={period.entry.id} patient={patient} period={period} canEdit={canEdit} />
        ))}
      </ListGroup>
    </RecordDetailScreen>
  );
}

function buildStrikeTarget(course: LocalCourse): StrikeTarget {
  const { drug, activeEntries, startDate } = course;
  return {
    table: 'drugCourses',
    record: getLatestEntry(course),
    additionalRecords: activeEntries.slice(0, -1),
    title: `${drug}, all doses`,
    date: startDate,
    wording: {
      label: 'Strike course',
      consequence:
        'This is for a course entered in error, not one that has ended. Every dose stays in the record, crossed out, with your name and reason.',
      suggestedReasons: ['Wrong patient', 'Wrong drug', 'Duplicate'],
    },
  };
}
