import { buildPatientListEntry } from '../../../../../../dev/testing/patient-fixtures';
import { listMoveTargets } from './move-targets';

test('entries cannot move to a patient whose own enrollment was rejected', () => {
  const REJECTION = { sequence: null, syncState: 'rejected' } as const;
  const source = buildPatientListEntry({ subjectId: 'S-001', ...REJECTION });
  const entries = [
    source,
    buildPatientListEntry({ subjectId: 'S-002', ...REJECTION }),
    buildPatientListEntry({ subjectId: 'S-003' }),
  ];

  expect(listMoveTargets(entries, [], source.patient.id).options).toMatchObject([{ label: 'S-003 · JD' }]);
});
