import { buildCourseListItems } from './course-list-items';
import { buildCourse, buildEntry } from './course.fixtures';
import { type LocalCourse } from './useCourses';

function listKeys(courses: LocalCourse[], showsStruck = false) {
  return buildCourseListItems(courses, showsStruck).map(({ key }) => key);
}

test('past courses are listed by latest stop date', () => {
  const courses = [
    buildCourse(buildEntry(1, '2027-01-01', { courseId: 'first', stopDate: '2027-01-02' })),
    buildCourse(buildEntry(1, '2027-01-01', { courseId: 'second', stopDate: '2027-01-05' })),
  ];

  expect(listKeys(courses)).toEqual(['current', 'past', 'second', 'first']);
});

test.each([
  [false, ['current', 'struck']],
  [true, ['current', 'struck', 'course']],
])('with showsStruck %s, a struck course gives the items %j', (showsStruck, expectedKeys) => {
  const course = buildCourse(buildEntry(1, '2027-01-01', { status: 'struck' }));

  expect(listKeys([course], showsStruck)).toEqual(expectedKeys);
});
