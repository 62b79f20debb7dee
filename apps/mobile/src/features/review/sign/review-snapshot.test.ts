import { buildScoreEntry, buildToxicity } from '@/features/adverse-events/adverse-event.fixtures';
import { buildChart, DIRECTORY } from '@/features/audit/audit.fixtures';
import { listEventsToSign } from '@/features/review/review-event';
import type { PatientChart } from '@/sync/local-records';

import { listChangedEvents, listShownToxicities } from './review-snapshot';

const SCORE = buildScoreEntry(2, '2026-12-13');

const listEvents = (records: Partial<PatientChart>) => listEventsToSign(buildChart(records), DIRECTORY);

test('the shown sequence includes that of a struck score', () => {
  const events = listEvents({ scoreEntries: [{ ...SCORE, status: 'struck', sequence: 9 }] });

  expect(listShownToxicities(events, [])).toEqual([{ toxicityId: 'toxicity', shownSequence: 9 }]);
});

test.each(['pending', 'rejected'] as const)(
  'an event with a %s score is not sent for signing',
  (syncState) => {
    expect(listShownToxicities(listEvents({ scoreEntries: [{ ...SCORE, syncState }] }), [])).toEqual([]);
  },
);

test('an excluded event is not sent for signing', () => {
  expect(listShownToxicities(listEvents({}), ['toxicity'])).toEqual([]);
});

test('a struck toxicity needs no signature', () => {
  expect(listEvents({ toxicities: [buildToxicity({ status: 'struck' })] })).toEqual([]);
});

test('only the event with a new sequence has changed during the review', () => {
  const unchanged = buildToxicity({ id: 'unchanged' });
  const earlierEvents = listEvents({ toxicities: [unchanged, buildToxicity({ id: 'edited' })] });
  const events = listEvents({ toxicities: [unchanged, buildToxicity({ id: 'edited', sequence: 2 })] });

  expect(listChangedEvents(events, earlierEvents)).toMatchObject([{ toxicity: { id: 'edited' } }]);
});
