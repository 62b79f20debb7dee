import type { PatientListEntry } from '@/sync/local-records';

import { buildPatientListEntry as buildEntry } from '../../../../../../dev/testing/patient-fixtures';
import { buildListItems, isSectionItem } from './list-items';
import { buildRoster } from '@/features/roster/patient-roster';

function listLines(entries: PatientListEntry[], showsStruck = true) {
  return buildListItems(buildRoster(entries), showsStruck).map((item) =>
    isSectionItem(item) ? `${item.title}: ${item.patientCount}` : item.patient.subjectId,
  );
}

test('patients are grouped by attention, study status and strike', () => {
  const entries = [
    buildEntry({ subjectId: 'A', status: 'struck' }, { highestOpenGrade: 4 }),
    buildEntry({ subjectId: 'B', offStudyDate: '2027-01-02' }, { highestOpenGrade: 4 }),
    buildEntry({ subjectId: 'C' }),
    buildEntry({ subjectId: 'D' }, { highestOpenGrade: 3 }),
  ];

  expect(listLines(entries).join(', ')).toBe(
    'Needs attention: 1, D, Other patients: 1, C, Off study: 1, B, Struck: 1, A',
  );
});

test('patients who need attention are ordered worst first', () => {
  const entries = [
    buildEntry({ subjectId: 'A' }, { highestOpenGrade: 3 }),
    buildEntry({ subjectId: 'B' }, { highestOpenGrade: 4 }),
  ];

  expect(listLines(entries)).toEqual(['Needs attention: 2', 'B', 'A']);
});

test('a patient whose death is unreported is listed first', () => {
  const entries = [
    buildEntry({ subjectId: 'A' }, { highestOpenGrade: 4, hasOpenSae: true }),
    buildEntry({ subjectId: 'B' }, { hasFatalAe: true, saeDeadlines: ['2027-01-06T08:00:00.000Z'] }),
  ];

  expect(listLines(entries)).toEqual(['Needs attention: 2', 'B', 'A']);
});

test('other patients are ordered by the number in their subject ID', () => {
  const entries = [
    buildEntry({ subjectId: 'S-10' }, { highestOpenGrade: 2 }),
    buildEntry({ subjectId: 'S-9' }),
  ];

  expect(listLines(entries)).toEqual(['On study: 2', 'S-9', 'S-10']);
});

test('hidden struck patients leave only their header', () => {
  expect(listLines([buildEntry({ status: 'struck' })], false)).toEqual(['Struck: 1']);
});
