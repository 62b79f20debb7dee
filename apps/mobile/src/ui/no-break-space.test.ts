import { NO_BREAK_SPACE, preventDateWrapping, preventFindingWrapping } from './no-break-space';

test.each([
  ['Onset 03 Jan 2027', 'Onset 03_Jan_2027'],
  ['05 Dec – 27 Dec 2026', '05_Dec – 27_Dec_2026'],
  ['S-024 · EB · Day −4', 'S-024 · EB · Day_−4'],
  ['Due 09 Jan 2027, 14:05 UTC−5', 'Due 09_Jan_2027, 14:05_UTC−5'],
])('"%s" can wrap only outside its dates', (text, expected) => {
  expect(preventDateWrapping(text).replaceAll(NO_BREAK_SPACE, '_')).toBe(expected);
});

test.each([
  ['Rash 27% · Stool 1,200 mL/day', 'Rash_27% · Stool_1,200_mL/day'],
  ['Mouth 1 · Lungs 2 (another cause)', 'Mouth_1 · Lungs_2 (another cause)'],
])('"%s" can wrap only outside its findings', (text, expected) => {
  expect(preventFindingWrapping(text).replaceAll(NO_BREAK_SPACE, '_')).toBe(expected);
});
