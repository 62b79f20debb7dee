import { containsMrn, normalizeMrn } from './mrn';

test.each([
  [' ab-12 34 ', 'AB1234'],
  ['448–1207', '4481207'],
  ['448\u00A01207\u200B', '4481207'],
  ['\u202D4481207\u202C\u200E', '4481207'],
  ['001017', '001017'],
])('%j normalizes to %s', (mrn, expectedMrn) => {
  expect(normalizeMrn(mrn)).toBe(expectedMrn);
});

test.each([
  ['4481207', '4481207'],
  ['See chart (4481207).', '4481207'],
  ['MRN4481207', '4481207'],
  ['mrn: 448-12 07', '4481207'],
  ['chart 4481207', '448-1207'],
  ['first line\nab1234', 'AB 1234'],
  ['chart 12.345/6', '12.345/6'],
])('%j contains MRN %s', (text, mrn) => {
  expect(containsMrn(text, mrn)).toBe(true);
});

test.each([
  ['lot 44812079', '4481207'],
  ['lot A4481207', '4481207'],
  ['chart 01017', '001017'],
  ['lot 12x345', '12.345'],
])('%j does not contain MRN %s as a whole token', (text, mrn) => {
  expect(containsMrn(text, mrn)).toBe(false);
});

test.each(['chart 4481207', 'chart 04481207', 'chart 000-448-1207'])(
  '%j contains an MRN that was entered with three leading zeros',
  (text) => {
    expect(containsMrn(text, '0004481207')).toBe(true);
  },
);

test('an MRN that was pasted with text direction marks is found when typed', () => {
  expect(containsMrn('chart 4481207', '\u202D4481207\u202C')).toBe(true);
});

test('an MRN under five characters is never reported', () => {
  expect(containsMrn('stool 1200 mL', '12-00')).toBe(false);
});
