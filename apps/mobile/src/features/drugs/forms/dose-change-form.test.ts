import { buildCourse, buildEntry, TODAY } from '@/features/drugs/course.fixtures';
import { type LocalCourse } from '@/features/drugs/useCourses';
import { checkMrn, collectErrors } from '@/features/records/schemas/schema.fixtures';

import {
  buildDoseChangeEdits,
  createDoseChangeSchema,
  type DoseChangeInput,
  findNextEntry,
  getDoseChangeDefaults,
} from './dose-change-form';

const COURSE = buildCourse(buildEntry(2, '2027-01-01', { targetTrough: '5–10 ng/mL', notes: 'With food' }));
const TAPER = buildCourse(buildEntry(2, '2027-01-01'), buildEntry(1, '2027-01-20'));

async function buildEdits(course: LocalCourse, fields: Partial<DoseChangeInput>) {
  const input = { ...getDoseChangeDefaults(course, TODAY), ...fields };
  return buildDoseChangeEdits(
    course,
    'new entry',
    await createDoseChangeSchema(course, checkMrn).parseAsync(input),
  );
}

function getErrors(course: LocalCourse, fields: Partial<DoseChangeInput>) {
  return collectErrors(createDoseChangeSchema(course, checkMrn), {
    ...getDoseChangeDefaults(course, TODAY),
    ...fields,
  });
}

test('the new dose has no default', async () => {
  expect(await getErrors(COURSE, {})).toEqual({ dose: 'Enter the dose.' });
});

test('a dose change appends an entry to the course and edits no other', async () => {
  expect(await buildEdits(COURSE, { dose: '1,5', reason: 'Level high' })).toMatchObject([
    {
      action: 'create',
      payload: { courseId: 'course', dose: 1.5, startDate: TODAY },
      previousValues: { dose: 2, unit: 'mg' },
      reason: 'Level high',
    },
  ]);
});

test('the trough carries over to the new entry', async () => {
  const [edit] = await buildEdits(COURSE, { dose: '1' });

  expect(edit?.payload.targetTrough).toBe('5–10 ng/mL');
});

test('the notes do not carry over to the new entry', async () => {
  const [edit] = await buildEdits(COURSE, { dose: '1' });

  expect(edit?.payload.notes).toBeNull();
});

test('a dose for a course that was struck meanwhile is refused', async () => {
  const course = buildCourse(buildEntry(2, '2027-01-01', { status: 'struck' }));

  expect((await getErrors(course, { dose: '1', startDate: TODAY })).dose).toMatch('has been struck');
});

test('a typed frequency carries over to the new entry', async () => {
  const [edit] = await buildEdits(
    buildCourse(buildEntry(2, '2027-01-01', { frequency: 'Every third day' })),
    { dose: '1' },
  );

  expect(edit?.payload.frequency).toBe('Every third day');
});

test('previousValues holds a planned dose, which the server compares to detect a conflict', async () => {
  const [edit] = await buildEdits(TAPER, { dose: '1.5', startDate: TODAY });

  expect(edit?.previousValues).toEqual({ dose: 1, unit: 'mg' });
});

test('an entry that changes nothing is refused', async () => {
  expect(await getErrors(COURSE, { dose: '2' })).toEqual({ dose: 'This is already the dose on that date.' });
});

test('a change of route alone is accepted', async () => {
  expect(await getErrors(COURSE, { dose: '2', route: 'Sublingual' })).toEqual({});
});

test('a dose that starts after the stop date is refused', async () => {
  const course = buildCourse(buildEntry(2, '2027-01-01', { stopDate: '2027-01-05' }));

  expect(await getErrors(course, { dose: '1', startDate: '2027-01-06' })).toHaveProperty('startDate');
});

test('a planned dose follows a change made today', () => {
  expect(findNextEntry(TAPER, TODAY)?.startDate).toBe('2027-01-20');
});

test('a further step of a taper has no default date', async () => {
  expect(await getErrors(TAPER, { dose: '0.5' })).toEqual({ startDate: 'Choose a date.' });
});
