import { buildDoseEntry } from './dose-entry.fixtures';
import { describeDosePeriod, formatDose } from './dose-text';

test.each([
  [0.5, 'mg', '0.5 mg'],
  [2, 'mg', '2 mg'],
  [0.0001, 'mg/kg', '0.0001 mg/kg'],
  [1000, 'mcg', '1,000 mcg'],
  [15, 'mg/m2', '15 mg/m²'],
] as const)('dose %d in %s is shown as %s', (dose, unit, expectedText) => {
  expect(formatDose({ dose, unit })).toBe(expectedText);
});

test.each([
  ['current', null, 'From 05 Dec 2026'],
  ['past', '2026-12-05', '05 Dec 2026'],
  ['past', '2026-12-27', '05 Dec – 27 Dec 2026'],
  ['past', '2027-01-02', '05 Dec 2026 – 02 Jan 2027'],
  ['planned', null, 'Planned from 05 Dec 2026'],
  ['replaced', '2026-12-05', '05 Dec 2026, changed that day'],
  ['cancelled', null, 'Due 05 Dec 2026, after the stop date'],
] as const)('a %s dose with end date %s reads "%s"', (state, endDate, expectedText) => {
  expect(describeDosePeriod({ entry: buildDoseEntry(2, '2026-12-05'), state, endDate })).toBe(expectedText);
});
