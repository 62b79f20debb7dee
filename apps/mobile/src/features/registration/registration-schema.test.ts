import { getRegistrationDefaults, registrationSchema } from './registration-schema';

const CONFIRMED_VALUES = getRegistrationDefaults({
  name: 'Study Nurse',
  role: 'Research nurse',
  organization: 'Transplant Research Unit',
  npi: '1234567893',
  providerName: 'EXAMPLE PROVIDER, MD',
});

test('both opt-ins start off', () => {
  expect(getRegistrationDefaults({})).toMatchObject({ newsletterOptIn: false, updatesOptIn: false });
});

test('a confirmed provider name is kept while the NPI is unchanged', () => {
  expect(registrationSchema.parse(CONFIRMED_VALUES).providerName).toBe('EXAMPLE PROVIDER, MD');
});

test.each(['1111111112', ''])('changing the NPI to %j drops the confirmed provider name', (npi) => {
  expect(registrationSchema.parse({ ...CONFIRMED_VALUES, npi }).providerName).toBeNull();
});
