import { type Toxicity } from '@/sync/local-records';

import { type AdverseEvent } from './adverse-event';
import { buildToxicity } from './adverse-event.fixtures';
import { buildEventListItems } from './event-list-items';

function buildEvent(id: string, latestGrade: number | null, fields: Partial<Toxicity> = {}) {
  return { toxicity: buildToxicity({ id, ...fields }), latestGrade } as AdverseEvent;
}

function listKeys(events: AdverseEvent[], showsStruck = false) {
  return buildEventListItems(events, showsStruck).map((item) => item.key);
}

const STRUCK_EVENT = buildEvent('struck', null, { status: 'struck' });

test('open events are ordered by grade, then by latest onset', () => {
  const events = [
    buildEvent('later', 1, { onsetDate: '2026-12-20' }),
    buildEvent('earlier', 1),
    buildEvent('worst', 3),
  ];

  expect(listKeys(events)).toEqual(['Open', 'worst', 'later', 'earlier']);
});

test('a resolved event has its own section', () => {
  expect(listKeys([buildEvent('resolved', 2, { resolvedDate: '2026-12-20' })])).toEqual([
    'Open',
    'Resolved',
    'resolved',
  ]);
});

test('a fatal event is not listed as resolved', () => {
  const event = buildEvent('sepsis', 5, { outcome: 'fatal', resolvedDate: '2026-12-20' });

  expect(listKeys([event])).toEqual(['Open', 'Fatal', 'sepsis']);
});

test('struck events are hidden under their header', () => {
  expect(listKeys([STRUCK_EVENT])).toEqual(['Open', 'Struck']);
});

test('struck events are listed when they are shown', () => {
  expect(listKeys([STRUCK_EVENT], true)).toEqual(['Open', 'Struck', 'struck']);
});
