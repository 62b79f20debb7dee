import { type ScoreEntry } from '@/sync/local-records';

import { describeEarlierWorstGrade, listAdverseEvents } from './adverse-event';
import { buildScoreEntry, buildToxicity } from './adverse-event.fixtures';

describe('a struck toxicity', () => {
  const STRIKE = { status: 'struck', struckReason: 'Wrong patient', struckBy: 'coordinator' } as const;

  function getDisplayGrade(scoreEntries: ScoreEntry[]) {
    const chart = { toxicities: [buildToxicity(STRIKE)], scoreEntries, comments: [] };
    return listAdverseEvents(chart, '5.0')[0]?.displayGrade;
  }

  test('shows its latest grade by date, not the last one entered', () => {
    const scores = [
      { ...buildScoreEntry(3, '2026-12-17'), ...STRIKE },
      { ...buildScoreEntry(1, '2026-12-13'), ...STRIKE },
    ];

    expect(getDisplayGrade(scores)).toBe(3);
  });

  test('does not show a grade that was struck before it', () => {
    const scores = [
      { ...buildScoreEntry(1, '2026-12-13'), ...STRIKE },
      { ...buildScoreEntry(4, '2026-12-17'), ...STRIKE, struckReason: 'Wrong grade' },
    ];

    expect(getDisplayGrade(scores)).toBe(1);
  });
});

test('an event that improved names its worst grade', () => {
  const scores = [buildScoreEntry(4, '2026-12-13'), buildScoreEntry(1, '2026-12-17')];

  expect(describeEarlierWorstGrade(scores)).toBe('Worst: Grade 4');
});

test('an event at its worst grade does not repeat it', () => {
  const scores = [buildScoreEntry(1, '2026-12-13'), buildScoreEntry(4, '2026-12-17')];

  expect(describeEarlierWorstGrade(scores)).toBeNull();
});
