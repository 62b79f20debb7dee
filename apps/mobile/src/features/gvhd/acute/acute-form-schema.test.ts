import { acuteFormSchema, type AcuteFormInput, getAcuteFormDefaults } from './acute-form-schema';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 23, 59) }));
afterEach(() => jest.useRealTimers());

function parseForm(changes: Partial<AcuteFormInput>) {
  return acuteFormSchema.safeParse({ ...getAcuteFormDefaults(new Date()), ...changes });
}

test('bilirubin typed as 1,6 is 1.6', () => {
  expect(parseForm({ bilirubinMgDl: '1,6' }).data?.bilirubinMgDl).toBe(1.6);
});

test('stool typed as 1,200 is 1200', () => {
  expect(parseForm({ stoolMlDay: '1,200' }).data?.stoolMlDay).toBe(1200);
});

test('a blank measurement is null', () => {
  expect(parseForm({ skinBsaPct: '' }).data?.skinBsaPct).toBeNull();
});

test('a typed zero is 0', () => {
  expect(parseForm({ skinBsaPct: '0' }).data?.skinBsaPct).toBe(0);
});

test.each([
  ['skinBsaPct', '101', 'Enter a number from 0 to 100.'],
  ['skinBsaPct', '24.5', 'Enter a whole number.'],
  ['bilirubinMgDl', '50.01', 'Enter a number from 0 to 50.'],
  ['bilirubinMgDl', '3.001', 'Use at most 2 decimal places.'],
  ['stoolMlDay', '10001', 'Enter a number from 0 to 10,000.'],
  ['pediatricWeightKg', '0', 'Enter a number from 1 to 150.'],
  ['date', '2027-01-10', 'Choose today or an earlier date.'],
])('%s of %s is refused at the field', (fieldName, text, message) => {
  expect(parseForm({ [fieldName]: text }).error?.issues).toMatchObject([{ path: [fieldName], message }]);
});

test('a form left open past midnight accepts the new day', () => {
  const input = { ...getAcuteFormDefaults(new Date()), date: '2027-01-10' };

  jest.advanceTimersByTime(60_000);

  expect(acuteFormSchema.parse(input).date).toBe('2027-01-10');
});
