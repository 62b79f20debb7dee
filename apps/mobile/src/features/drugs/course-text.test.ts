import { describeDoseLine, describeStop } from './course-text';
import { buildCourse, buildEntry } from './course.fixtures';

test('an earlier dose names its frequency if that has changed since', () => {
  const { periods, displayEntry } = buildCourse(
    buildEntry(1, '2027-01-01'),
    buildEntry(1, '2027-01-05', { frequency: 'Once daily' }),
  );

  expect(periods.map((period) => describeDoseLine(period, displayEntry))).toEqual([
    '01 Jan – 04 Jan 2027 · Twice daily',
    'From 05 Jan 2027',
  ]);
});

test.each([
  ['2027-01-05', 'Stopped 05 Jan 2027'],
  ['2027-01-20', 'Stops 20 Jan 2027'],
])('stop date %s reads "%s"', (stopDate, expectedText) => {
  expect(describeStop(buildCourse(buildEntry(1, '2027-01-01', { stopDate })))).toBe(expectedText);
});
