import { buildCourse, buildEntry, TODAY } from '@/features/drugs/course.fixtures';
import { checkMrn, collectErrors } from '@/features/records/schemas/schema.fixtures';

import { buildStopEdits, createStopSchema } from './stop-form';

const schema = createStopSchema(
  buildCourse(buildEntry(2, '2027-01-05'), buildEntry(1, '2027-01-20')),
  checkMrn,
);

test('a stop date before the start of the course is refused', async () => {
  expect(await collectErrors(schema, { stopDate: '2027-01-04', reason: '' })).toHaveProperty('stopDate');
});

test('a course can stop before a planned dose', async () => {
  expect(await collectErrors(schema, { stopDate: TODAY, reason: '' })).toEqual({});
});

test('the stop date is written to an active entry', () => {
  const course = buildCourse(
    buildEntry(2, '2027-01-01', { id: 'active entry' }),
    buildEntry(15, '2027-01-05', { status: 'struck' }),
  );

  expect(buildStopEdits(course, { stopDate: TODAY, reason: null })).toMatchObject([
    { action: 'update', recordId: 'active entry', payload: { stopDate: TODAY } },
  ]);
});
