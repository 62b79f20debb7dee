import { buildScoreEntry, buildToxicity } from '@/features/adverse-events/adverse-event.fixtures';

import { getResolveDefaults } from './sheet-schemas';

const TODAY = '2026-12-20';

function getDefaultResolvedDate(grade: number) {
  const event = { toxicity: buildToxicity(), scores: [buildScoreEntry(grade, '2026-12-15')] };
  return getResolveDefaults(event, TODAY).resolvedDate;
}

test('the resolved date defaults to today', () => {
  expect(getDefaultResolvedDate(4)).toBe(TODAY);
});

test('the resolved date of a fatal event defaults to the date of death', () => {
  expect(getDefaultResolvedDate(5)).toBe('2026-12-15');
});
