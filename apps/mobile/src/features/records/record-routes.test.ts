import { getAuditHref, getRecordHref } from './record-routes';

test.each([
  ['patients', null, '/patients/p'],
  ['toxicities', null, '/patients/p/adverse-events/r'],
  ['scoreEntries', 't', '/patients/p/adverse-events/t'],
  ['comments', 't', '/patients/p/adverse-events/t'],
  ['acuteAssessments', null, '/patients/p/acute-assessments/r'],
  ['chronicAssessments', null, '/patients/p/chronic-assessments/r'],
  ['drugCourses', 'c', '/patients/p/drug-courses/c'],
] as const)('a record of %s with parent %s opens at %s', (table, parentId, expected) => {
  expect(getRecordHref({ table, patientId: 'p', recordId: 'r', parentId })).toBe(expected);
});

test("a record's audit route names its table and id", () => {
  expect(getAuditHref('p', { table: 'toxicities', recordId: 'r' })).toBe(
    '/patients/p/audit?table=toxicities&recordId=r',
  );
});
