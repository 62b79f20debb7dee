import { containsMrn } from '@/crypto/mrn';
import type { Patient } from '@/sync/local-records';

import { STUDY } from '../../../../../../dev/in-memory-server/fixed-site';
import { buildPatientListEntry } from '../../../../../../dev/testing/patient-fixtures';
import { listEnrolledPatients } from './enrolled-patients';
import { createPatientSchema, type PatientFormInput } from './patient-schema';

const STORED_MRN = '8820416';
const MINIMAL_VALUES = {
  subjectId: 'S-001',
  initials: 'JD',
  studyId: STUDY.id,
  transplantDate: null,
  mrn: '',
  birthDate: '',
  reason: '',
};

function parseForm(values: Partial<PatientFormInput>, otherPatient?: Partial<Patient>) {
  const otherPatients = listEnrolledPatients(otherPatient ? [buildPatientListEntry(otherPatient)] : []);
  const schema = createPatientSchema(otherPatients, async (text) => containsMrn(text, STORED_MRN));
  return schema.safeParseAsync({ ...MINIMAL_VALUES, ...values });
}

async function listInvalidFields(values: Partial<PatientFormInput>, otherPatient?: Partial<Patient>) {
  return (await parseForm(values, otherPatient)).error?.issues.flatMap(({ path }) => path) ?? [];
}

test('only the subject ID and initials are required', async () => {
  expect(await listInvalidFields({ subjectId: ' ', initials: '' })).toEqual(
    expect.arrayContaining(['subjectId', 'initials']),
  );
});

test('blank optional fields become null', async () => {
  expect((await parseForm({ mrn: ' - ' })).data).toMatchObject({ mrn: null, birthDate: null, reason: null });
});

test('a pasted subject ID loses its invisible characters and typographic dash', async () => {
  expect((await parseForm({ subjectId: '\u200BS–001\u00A0' })).data?.subjectId).toBe('S-001');
});

test.each([
  ['j. d.', 'JD'],
  ['p-w n', 'PWN'],
  ['éb', 'ÉB'],
])('initials "%s" are stored as %s', async (initials, expectedInitials) => {
  expect((await parseForm({ initials })).data?.initials).toBe(expectedInitials);
});

test.each(['J', 'JOHN', 'J2'])('initials "%s" are refused', async (initials) => {
  expect(await listInvalidFields({ initials })).toEqual(['initials']);
});

test('a subject ID of the same study is refused in any case', async () => {
  expect(await listInvalidFields({ subjectId: 's-001' }, { subjectId: 'S-001' })).toEqual(['subjectId']);
});

test.each<[string, Partial<Patient>]>([
  ['another study', { studyId: 'second-study' }],
  ['a struck patient', { status: 'struck' }],
  ['a rejected enrollment', { sequence: null, syncState: 'rejected' }],
])('the subject ID of %s can be used', async (_name, otherPatient) => {
  expect(await listInvalidFields({}, otherPatient)).toEqual([]);
});

test('subject IDs 001017 and 1017 are not duplicates', async () => {
  expect((await parseForm({ subjectId: '001017' }, { subjectId: '1017' })).data?.subjectId).toBe('001017');
});

test.each(['subjectId', 'reason'])('%s refuses the MRN typed in the form', async (field) => {
  expect(await listInvalidFields({ mrn: '447-1902', [field]: 'S-4471902' })).toEqual([field]);
});

test.each(['subjectId', 'reason'])('%s refuses the stored MRN while it is masked', async (field) => {
  expect(await listInvalidFields({ [field]: STORED_MRN })).toEqual([field]);
});

test('a birth date after the transplant date is refused', async () => {
  expect(await listInvalidFields({ birthDate: '23 Apr 2021', transplantDate: '2020-12-08' })).toEqual([
    'birthDate',
  ]);
});
