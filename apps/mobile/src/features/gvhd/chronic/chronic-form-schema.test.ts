import { chronicFormSchema, getChronicFormDefaults } from './chronic-form-schema';

const BEFORE_MIDNIGHT = new Date(2027, 0, 9, 23, 59);
const BLANK_FORM = getChronicFormDefaults(BEFORE_MIDNIGHT);

beforeEach(() => jest.useFakeTimers({ now: BEFORE_MIDNIGHT }));
afterEach(() => jest.useRealTimers());

test('the FEV1 band replaces a lower lung score', () => {
  const input = { ...BLANK_FORM, scores: { ...BLANK_FORM.scores, lungs: 1 }, fev1Pct: '35' };

  expect(chronicFormSchema.parse(input).scores.lungs).toBe(3);
});

test.each(['4', '201'])('FEV1 of %s is refused at the field', (fev1Pct) => {
  expect(chronicFormSchema.safeParse({ ...BLANK_FORM, fev1Pct }).error?.issues).toMatchObject([
    { path: ['fev1Pct'], message: 'Enter a number from 5 to 200.' },
  ]);
});

test('a non-GVHD cause without a score is refused at the organ', () => {
  const { error } = chronicFormSchema.safeParse({ ...BLANK_FORM, nonGvhdOrgans: ['eyes'] });

  expect(error?.issues).toMatchObject([{ path: ['scores', 'eyes'] }]);
});

test('tomorrow is refused at the date', () => {
  const { error } = chronicFormSchema.safeParse({ ...BLANK_FORM, date: '2027-01-10' });

  expect(error?.issues).toMatchObject([{ path: ['date'] }]);
});

test('a form left open past midnight accepts the new day', () => {
  jest.advanceTimersByTime(60_000);

  expect(chronicFormSchema.parse({ ...BLANK_FORM, date: '2027-01-10' }).date).toBe('2027-01-10');
});
