import { buildStrikeEdit } from '@/sync/edits';
import type { OutboxItem } from '@/sync/outbox-item';

import { buildChart, buildEvent } from './audit.fixtures';
import { listOutboxEntries } from './list-outbox-entries';

const SCOPE = { chart: buildChart(), fetchedEvents: [], userId: 'nurse' };

function buildScoreStrike(fields: Partial<OutboxItem> = {}): OutboxItem {
  return {
    ...buildStrikeEdit('scoreEntries', SCOPE.chart.scoreEntries[0]!, 'wrong patient'),
    id: 'item',
    position: 1,
    recordedAt: '2026-12-27T09:10:00Z',
    state: 'pending',
    attempts: 0,
    error: null,
    firstAppliedAt: null,
    ...fields,
  };
}

test("a toxicity's trail includes the unsent strike of its score", () => {
  expect(listOutboxEntries([buildScoreStrike()], { ...SCOPE, recordId: 'toxicity' })).toMatchObject([
    { action: 'strike', reason: 'wrong patient', userId: 'nurse', syncState: 'pending' },
  ]);
});

test("another record's trail omits the item", () => {
  expect(listOutboxEntries([buildScoreStrike()], { ...SCOPE, recordId: 'other toxicity' })).toEqual([]);
});

test("another patient's trail omits the item", () => {
  expect(listOutboxEntries([buildScoreStrike({ patientId: 'other patient' })], SCOPE)).toEqual([]);
});

test('an item whose events were fetched is not listed again', () => {
  const fetchedEvents = [buildEvent({ itemId: 'item' })];

  expect(listOutboxEntries([buildScoreStrike()], { ...SCOPE, fetchedEvents })).toEqual([]);
});

test('a rejected item is marked as rejected', () => {
  expect(listOutboxEntries([buildScoreStrike({ state: 'rejected' })], SCOPE)).toMatchObject([
    { syncState: 'rejected' },
  ]);
});

test('the newest item is first', () => {
  const items = [buildScoreStrike({ id: 'older' }), buildScoreStrike({ id: 'newer' })];

  expect(listOutboxEntries(items, SCOPE).map((entry) => entry.id)).toEqual(['newer', 'older']);
});
