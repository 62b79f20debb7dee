import type { Patient } from '@/sync/local-records';

import { buildPatientListEntry } from '../../../../../dev/testing/patient-fixtures';
import { buildRoster } from './patient-roster';
import { searchPatients, type PatientSearch } from './search-patients';

const PATIENTS: Partial<Patient>[] = [
  { subjectId: 'S-014', initials: 'MK', mrnIndex: 'index-14' },
  { subjectId: 'S-021', initials: 'ÉB' },
  { subjectId: '1017', initials: 'AL', studyId: 'second-study' },
  { subjectId: '001017', initials: 'RT', studyId: 'second-study' },
];

function findSubjectIds(search: Partial<PatientSearch>, patients = PATIENTS) {
  const roster = buildRoster(patients.map((fields) => buildPatientListEntry(fields)));
  const matches = searchPatients(roster, { query: '', mrnIndex: null, studyId: null, ...search });
  return matches.map(({ entry }) => entry.patient.subjectId);
}

test('a blank query keeps every patient', () => {
  expect(findSubjectIds({ query: '  ' })).toHaveLength(PATIENTS.length);
});

test.each(['S-014', ' s014 ', 's 014', 'S–014', '14', 'mk', 'M.K.', 'S-014 · MK', 'mk 14'])(
  '"%s" finds S-014 · MK',
  (query) => {
    expect(findSubjectIds({ query })).toEqual(['S-014']);
  },
);

test('initials are found without their accents', () => {
  expect(findSubjectIds({ query: 'eb' })).toEqual(['S-021']);
});

test.each(['1017', '001017'])('subject ID %s is distinct from the one with other leading zeros', (query) => {
  expect(findSubjectIds({ query })).toEqual([query]);
});

test('a complete subject ID still finds the longer ones that start with it', () => {
  expect(findSubjectIds({ query: 'S-1' }, [{ subjectId: 'S-1' }, { subjectId: 'S-10' }])).toEqual([
    'S-1',
    'S-10',
  ]);
});

test('the blind index finds a patient whose text does not match', () => {
  expect(findSubjectIds({ query: '4471902', mrnIndex: 'index-14' })).toEqual(['S-014']);
});

test('a missing blind index does not match the patients who have no MRN', () => {
  expect(findSubjectIds({ query: '4471902', mrnIndex: null })).toEqual([]);
});

test('the study filter excludes other studies', () => {
  expect(findSubjectIds({ studyId: 'second-study' })).toEqual(['1017', '001017']);
});
