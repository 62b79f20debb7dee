import { countDaysBetween, type CourseState } from '@graftline/clinical';

import { type LocalCourse } from './useCourses';

export type CourseListItem =
  | { type: 'header'; key: CourseState; courseCount: number }
  | { type: 'course'; key: string; course: LocalCourse };

const SECTION_ORDER: CourseState[] = ['current', 'planned', 'past', 'struck'];

/** Past courses are ordered by latest stop date. The other sections keep the order of `courses`. */
export function buildCourseListItems(courses: LocalCourse[], showsStruck: boolean): CourseListItem[] {
  const items: CourseListItem[] = [];
  for (const state of SECTION_ORDER) {
    const sectionCourses = courses.filter((course) => course.state === state);
    // The Current header holds the Add button, so it stays when its section is empty.
    if (sectionCourses.length === 0 && state !== 'current') continue;
    items.push({ type: 'header', key: state, courseCount: sectionCourses.length });

    if (state === 'struck' && !showsStruck) continue;
    if (state === 'past') sectionCourses.sort(compareLatestStopFirst);
    for (const course of sectionCourses) items.push({ type: 'course', key: course.courseId, course });
  }
  return items;
}

function compareLatestStopFirst(left: LocalCourse, right: LocalCourse): number {
  return countDaysBetween(left.stopDate ?? left.startDate, right.stopDate ?? right.startDate);
}
