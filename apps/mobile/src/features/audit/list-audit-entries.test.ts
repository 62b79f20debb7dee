import { buildEvent, type EventFields } from './audit.fixtures';
import { listAuditEntries } from './list-audit-entries';

const ONSET_UPDATE = { field: 'onsetDate', oldValue: '2026-12-14', newValue: '2026-12-13' };
const OUTCOME_UPDATE = { field: 'outcome', oldValue: null, newValue: 'recovering' };
const STRIKE = { action: 'strike', field: 'status', oldValue: 'active', newValue: 'struck' } as const;
const CASCADE_STRIKE = { ...STRIKE, entityType: 'scoreEntries', isCascade: true } as const;

const listEntries = (...events: EventFields[]) => listAuditEntries(events.map(buildEvent));

test('the fields of one edit form one entry', () => {
  expect(listEntries(ONSET_UPDATE, OUTCOME_UPDATE)).toMatchObject([
    {
      oldValues: { onsetDate: '2026-12-14', outcome: null },
      newValues: { onsetDate: '2026-12-13', outcome: 'recovering' },
    },
  ]);
});

test('two edits of one record stay separate', () => {
  expect(listEntries(ONSET_UPDATE, { ...OUTCOME_UPDATE, itemId: 'earlier item' })).toHaveLength(2);
});

test('events without an outbox item stay separate', () => {
  expect(listEntries({ id: 'second', itemId: null }, { id: 'first', itemId: null })).toHaveLength(2);
});

test('only the conflicting field of an edit is in the conflict entry', () => {
  const entries = listEntries({ ...ONSET_UPDATE, otherUserId: 'coordinator' }, OUTCOME_UPDATE);

  expect(entries.map((entry) => [entry.otherUserId, entry.newValues])).toEqual([
    ['coordinator', { onsetDate: '2026-12-13' }],
    [null, { outcome: 'recovering' }],
  ]);
});

test('a cascade is merged into its cause', () => {
  expect(listEntries(CASCADE_STRIKE, STRIKE)).toMatchObject([
    { entityType: 'toxicities', cascadeTypes: ['scoreEntries'] },
  ]);
});

test('a cascade whose cause is not listed is an entry', () => {
  expect(listEntries(CASCADE_STRIKE)).toMatchObject([{ entityType: 'scoreEntries', action: 'strike' }]);
});
