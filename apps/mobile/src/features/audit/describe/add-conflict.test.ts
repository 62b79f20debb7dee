import { buildChart, buildEntry, DIRECTORY, type EventFields } from '@/features/audit/audit.fixtures';

import { describeAuditEntry } from './describe-audit-entry';

const ONSET_UPDATE = { field: 'onsetDate', oldValue: '2026-12-14', newValue: '2026-12-13' };

function describeConflict(fields: EventFields) {
  const entry = buildEntry({ ...fields, otherUserId: 'coordinator' });
  return describeAuditEntry(entry, { chart: buildChart(), directory: DIRECTORY, omitsStruckText: false });
}

test('a conflict has both values and the other author', () => {
  expect(describeConflict(ONSET_UPDATE)).toMatchObject({
    title: 'Onset date changed on two phones',
    changes: [{ oldText: '14 Dec 2026', newText: '13 Dec 2026' }],
    conflictText: 'Coordinator had entered “14 Dec 2026” on another phone.',
  });
});

test('a conflict on a date of birth has no value', () => {
  const update = { entityType: 'patients', field: 'dobEnc', oldValue: 'b2xk', newValue: 'bmV3' } as const;

  expect(describeConflict(update).conflictText).toBe(
    'Coordinator had entered another value on another phone.',
  );
});

test('a confirmation that replaced an unseen attribution shows both', () => {
  expect(
    describeConflict({ action: 'confirm', field: 'attribution', oldValue: 'definite', newValue: 'possible' }),
  ).toMatchObject({
    title: 'Attribution confirmed',
    changes: [{ oldText: 'Definite', newText: 'Possible' }],
  });
});

test('an update of a struck record is not applied', () => {
  expect(describeConflict({ ...ONSET_UPDATE, isApplied: false })).toMatchObject({
    title: 'Onset date changed (not applied)',
    conflictText: 'Coordinator had already struck this record.',
  });
});

test('a second strike is not applied', () => {
  const strike = { action: 'strike', field: 'status', oldValue: 'struck', newValue: 'struck' } as const;

  expect(describeConflict({ ...strike, isApplied: false }).title).toBe('Adverse event struck (not applied)');
});

test('a superseded replay does not claim that the record was struck', () => {
  const replay = { ...ONSET_UPDATE, isApplied: false, firstAppliedAt: '2026-12-20T09:00:00Z' };

  expect(describeConflict(replay).conflictText).toBe('Coordinator had since changed or struck this record.');
});

test.each<[string, EventFields]>([
  [
    'Score',
    { entityType: 'scoreEntries', action: 'create', newValue: { grade: 3, assessedOn: '2026-12-27' } },
  ],
  ['Comment', { entityType: 'comments', action: 'comment', newValue: { text: 'Improving.' } }],
])('a late %s of a struck toxicity is kept as struck', (recordName, fields) => {
  expect(describeConflict(fields)).toMatchObject({
    title: `${recordName} added (kept as struck)`,
    conflictText: 'Coordinator had already struck the adverse event.',
  });
});
