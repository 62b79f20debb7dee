import { buildFileName } from './file-name';

test.each([
  ['S-014', 'S-014_summary_2027-01-09.pdf'],
  ['001017', '001017_summary_2027-01-09.pdf'],
  ['../01/17 #2?', '01-17-2_summary_2027-01-09.pdf'],
  ['Étude', 'Etude_summary_2027-01-09.pdf'],
  ['移植', 'summary_2027-01-09.pdf'],
])('the part %s gives the file name %s', (part, expected) => {
  expect(buildFileName([part, 'summary'], 'pdf', new Date(2027, 0, 9))).toBe(expected);
});
