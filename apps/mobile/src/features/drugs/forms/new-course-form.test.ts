import { buildCourse, buildEntry, TODAY } from '@/features/drugs/course.fixtures';
import { MRN_IN_TEXT_MESSAGE } from '@/features/records/schemas/free-text-schema';
import { checkMrn, collectErrors, MRN } from '@/features/records/schemas/schema.fixtures';

import {
  createNewCourseSchema,
  findOverlappingCourse,
  getNewCourseDefaults,
  type NewCourseInput,
} from './new-course-form';

const schema = createNewCourseSchema(checkMrn);
const VALID_INPUT: NewCourseInput = {
  ...getNewCourseDefaults(TODAY),
  drug: 'Tacrolimus',
  dose: '2',
  unit: 'mg',
  route: 'Oral',
  frequency: { choice: 'Twice daily', otherText: '' },
};

const parseInput = (fields: Partial<NewCourseInput>) => schema.parseAsync({ ...VALID_INPUT, ...fields });
const getErrors = (fields: Partial<NewCourseInput>) => collectErrors(schema, { ...VALID_INPUT, ...fields });

test('an empty form names every required field', async () => {
  expect(await getErrors(getNewCourseDefaults(TODAY))).toEqual({
    drug: 'Enter the drug’s name.',
    dose: 'Enter the dose.',
    unit: 'Choose a unit.',
    route: 'Choose a route.',
    'frequency.choice': 'Choose a frequency.',
  });
});

test('dose 1,5 is 1.5', async () => {
  expect(await parseInput({ dose: '1,5' })).toMatchObject({ dose: 1.5 });
});

test.each([
  ['1,200', '1,200 can be read two ways. Enter 1.2 or 1200.'],
  ['0', 'Enter a number from 0.0001 to 1,000,000.'],
  ['0.12345', 'Use at most 4 decimal places.'],
])('dose %s is refused', async (dose, expectedMessage) => {
  expect(await getErrors({ dose })).toEqual({ dose: expectedMessage });
});

test('a course may start in the future', async () => {
  expect(await getErrors({ startDate: '2098-01-01' })).toEqual({});
});

test('a stop date before the start date is refused', async () => {
  expect(await getErrors({ stopDate: '2027-01-08' })).toEqual({
    stopDate: 'Choose the start date, 09 Jan 2027, or a later one.',
  });
});

test('a single dose stops on its start date', async () => {
  expect(await parseInput({ frequency: { choice: 'Single dose', otherText: '' } })).toMatchObject({
    stopDate: TODAY,
  });
});

test.each([
  ['Other', 'Every third day'],
  ['Once daily', 'Once daily'],
])('with typed text, the choice %s stores the frequency "%s"', async (choice, frequency) => {
  expect(await parseInput({ frequency: { choice, otherText: ' Every third day ' } })).toMatchObject({
    frequency,
  });
});

test('the choice Other requires text', async () => {
  expect(await getErrors({ frequency: { choice: 'Other', otherText: ' ' } })).toEqual({
    'frequency.otherText': 'Enter the frequency in words.',
  });
});

test.each(['drug', 'targetTrough', 'notes'])('%s refuses the MRN', async (fieldName) => {
  expect(await getErrors({ [fieldName]: MRN })).toEqual({ [fieldName]: MRN_IN_TEXT_MESSAGE });
});

test.each([
  [{ drug: 'tacrolimus' }, true],
  [{ stopDate: TODAY }, true],
  [{ stopDate: '2027-01-08' }, false],
  [{ route: 'Topical' }, false],
  [{ status: 'struck' }, false],
] as const)('an earlier course with %j overlaps the new one: %s', async (fields, expectedOverlap) => {
  const course = buildCourse(buildEntry(2, '2027-01-01', fields));

  expect(findOverlappingCourse([course], await parseInput({})) === course).toBe(expectedOverlap);
});
