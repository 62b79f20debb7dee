import { buildScoreEntry, buildToxicity } from '@/features/adverse-events/adverse-event.fixtures';

import { getReentryDefaults } from './reentry-defaults';

const STRIKE = { status: 'struck', struckReason: 'Wrong patient', struckBy: 'coordinator' } as const;
const TOXICITY = buildToxicity(STRIKE);

const buildStruckScore = (grade: number) => ({ ...buildScoreEntry(grade, '2026-12-15'), ...STRIKE });

test('the attribution, the onset and a single score are copied', () => {
  expect(getReentryDefaults({ toxicity: TOXICITY, scores: [buildStruckScore(2)] })).toMatchObject({
    attribution: 'possible',
    onsetDate: '2026-12-13',
    grade: 2,
    assessedOn: '2026-12-15',
  });
});

test.each([
  ['several scores', [buildStruckScore(1), buildStruckScore(3)]],
  ['grade 5', [buildStruckScore(5)]],
  ['only a score that was struck earlier', [{ ...buildStruckScore(4), struckReason: 'Wrong grade' }]],
])('an event with %s leaves the grade blank', (_title, scores) => {
  expect(getReentryDefaults({ toxicity: TOXICITY, scores }).grade).toBeNull();
});

test('a reported serious event is due again, from its original awareness time', () => {
  const awareAt = '2026-12-15T08:00:00Z';
  const toxicity = { ...TOXICITY, serious: true, awareAt, reportedAt: '2026-12-15T09:00:00Z' };

  expect(getReentryDefaults({ toxicity, scores: [] })).toMatchObject({
    serious: true,
    awareAt,
    reportedAt: null,
  });
});

test('a date of death is not copied as the resolved date', () => {
  const toxicity = { ...TOXICITY, outcome: 'fatal', resolvedDate: '2026-12-15' } as const;

  expect(getReentryDefaults({ toxicity, scores: [buildStruckScore(5)] }).resolvedDate).toBeNull();
});
