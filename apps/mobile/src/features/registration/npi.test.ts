import { parseNpi } from './npi';

test.each(['1234567893', ' 123-456 7893 '])('%j is a valid NPI', (text) => {
  expect(parseNpi(text)).toEqual({ isValid: true, value: '1234567893' });
});

test('a blank NPI is null', () => {
  expect(parseNpi(' ')).toEqual({ isValid: true, value: null });
});

test.each(['1234567890', '2134567893'])('%s fails the check digit', (text) => {
  expect(parseNpi(text)).toMatchObject({ message: expect.stringContaining('mistyped digit') });
});

test.each(['123456789', '12345678931', '123456789X'])('%s is not 10 digits', (text) => {
  expect(parseNpi(text)).toMatchObject({ message: 'An NPI has 10 digits.' });
});
