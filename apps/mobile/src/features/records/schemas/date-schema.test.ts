import { optionalPastDateSchema, pastDateSchema, pastTimeSchema } from './date-schema';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 23, 59) }));
afterEach(() => jest.useRealTimers());

test('today is accepted', () => {
  expect(pastDateSchema.parse('2027-01-09')).toBe('2027-01-09');
});

test('tomorrow is refused', () => {
  expect(() => pastDateSchema.parse('2027-01-10')).toThrow('today or an earlier date');
});

test('the new day is accepted once midnight has passed', () => {
  jest.advanceTimersByTime(60_000);

  expect(pastDateSchema.parse('2027-01-10')).toBe('2027-01-10');
});

test('a required date cannot be blank', () => {
  expect(() => pastDateSchema.parse(null)).toThrow('Choose a date.');
});

test('an optional date can be blank', () => {
  expect(optionalPastDateSchema.parse(null)).toBeNull();
});

test('a time one minute ahead is refused', () => {
  expect(() => pastTimeSchema.parse(new Date(2027, 0, 10).toISOString())).toThrow('not in the future');
});
