import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { buildScoreEntry, buildToxicity } from '@/features/adverse-events/adverse-event.fixtures';

import { listEventFacts } from './event-facts';

function listEndDates(resolvedDate: string) {
  const toxicity = buildToxicity({ outcome: 'fatal', resolvedDate });
  const facts = listEventFacts({ toxicity, scores: [buildScoreEntry(5, '2026-12-15')] } as AdverseEvent);
  return facts.filter(({ label }) => ['Date of death', 'Resolved'].includes(label));
}

test('a fatal event shows its end once, as the date of death', () => {
  expect(listEndDates('2026-12-15')).toEqual([{ label: 'Date of death', value: '15 Dec 2026' }]);
});

test('a resolved date from another phone is not shown as the date of death', () => {
  expect(listEndDates('2026-12-14')).toEqual([
    { label: 'Date of death', value: '15 Dec 2026' },
    { label: 'Resolved', value: '14 Dec 2026' },
  ]);
});
