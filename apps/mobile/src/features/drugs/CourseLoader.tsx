import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { MissingRecordScreen } from '@/features/records/MissingRecordScreen';
import { type PatientChart } from '@/sync/local-records';

import { type LocalCourse, useCourses } from './useCourses';

interface CourseLoaderProps {
  chart: PatientChart;
  children: (course: LocalCourse) => ReactNode;
}

/** Finds the course of the route's `courseId` in `chart`. */
export function CourseLoader({ chart, children }: CourseLoaderProps): ReactNode {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const routeCourse = useCourses(chart).find((course) => course.courseId === courseId);
  return routeCourse === undefined ? <MissingRecordScreen title="Drug course" /> : children(routeCourse);
}
