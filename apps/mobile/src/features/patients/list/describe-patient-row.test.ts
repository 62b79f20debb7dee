import { buildPatientListEntry as buildEntry } from '../../../../../../dev/testing/patient-fixtures';
import { describePatientRow } from './describe-patient-row';

const NOW = new Date(2027, 0, 9, 12);

test('a patient without an acute assessment is not shown as grade 0', () => {
  expect(describePatientRow(buildEntry({}), NOW).acuteGrade).toBe('Not staged');
});

test('the grade of a partial assessment is marked', () => {
  const entry = buildEntry({}, { latestAcute: { date: '2027-01-09', grade: 3, isPartial: true } });

  expect(describePatientRow(entry, NOW).acuteGrade).toBe('aGVHD III, partial');
});

test('an unassessed patient on Day +32 is marked as due', () => {
  const { marks } = describePatientRow(buildEntry({ transplantDate: '2026-12-08' }), NOW);

  expect(marks).toEqual([{ label: 'GVHD due', tone: 'info' }]);
});

test('a fatal AE is named, since it sets the stripe and is not among the open AEs', () => {
  const { marks } = describePatientRow(buildEntry({}, { hasFatalAe: true }), NOW);

  expect(marks).toEqual([{ label: 'Fatal AE', tone: 'neutral' }]);
});

test('an unreported SAE keeps its countdown after the patient goes off study', () => {
  const saeDeadlines = [new Date(2027, 0, 9, 18).toISOString()];
  const entry = buildEntry({ offStudyDate: '2027-01-09' }, { saeDeadlines, hasOpenSae: true });

  expect(describePatientRow(entry, NOW).marks).toEqual([{ label: 'SAE due in 6 h', tone: 'error' }]);
});
