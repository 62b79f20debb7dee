import { listCardPeriods } from './course-entries';
import { buildCourse, buildEntry } from './course.fixtures';

test('the card of a long taper lists the next dose, the current one and the two before it', () => {
  const course = buildCourse(
    buildEntry(60, '2027-01-01'),
    buildEntry(50, '2027-01-03'),
    buildEntry(40, '2027-01-05'),
    buildEntry(30, '2027-01-07'),
    buildEntry(20, '2027-01-11'),
    buildEntry(10, '2027-01-13'),
  );

  expect(listCardPeriods(course).map(({ entry }) => entry.dose)).toEqual([20, 30, 40, 50]);
});
