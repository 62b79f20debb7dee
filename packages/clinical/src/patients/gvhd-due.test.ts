import { addCalendarDays } from '../values';
import { isGvhdDue } from './gvhd-due';

const PATIENT = { transplantDate: '2027-01-01', offStudyDate: null };
const NEVER_ASSESSED = { latestAcute: null, hasFatalAe: false };

test.each([
  [6, false],
  [7, true],
  [100, true],
  [101, false],
])('on Day +%i a patient who was never assessed is due: %s', (transplantDay, expected) => {
  expect(isGvhdDue(PATIENT, NEVER_ASSESSED, addCalendarDays(PATIENT.transplantDate, transplantDay))).toBe(
    expected,
  );
});

test.each([
  ['2027-01-16', false],
  ['2027-01-17', true],
])('on %s a patient assessed on 10 January is due: %s', (today, expected) => {
  const latestAcute = { date: '2027-01-10', grade: 0, isPartial: false };

  expect(isGvhdDue(PATIENT, { latestAcute, hasFatalAe: false }, today)).toBe(expected);
});

test('a patient off study is not due', () => {
  expect(isGvhdDue({ ...PATIENT, offStudyDate: '2027-01-15' }, NEVER_ASSESSED, '2027-01-20')).toBe(false);
});

test('a patient who died of an AE is not due', () => {
  expect(isGvhdDue(PATIENT, { ...NEVER_ASSESSED, hasFatalAe: true }, '2027-01-20')).toBe(false);
});

test('a patient without a transplant date is not due', () => {
  expect(isGvhdDue({ ...PATIENT, transplantDate: null }, NEVER_ASSESSED, '2027-01-20')).toBe(false);
});
