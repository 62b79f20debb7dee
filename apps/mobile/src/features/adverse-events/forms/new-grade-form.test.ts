import { formatDateTime } from '@graftline/clinical';

import { buildScoreEntry, buildToxicity } from '@/features/adverse-events/adverse-event.fixtures';
import { type ScoreEntry } from '@/sync/local-records';

import {
  buildNewGradeEdits,
  canReplaceScore,
  createNewGradeSchema,
  getDefaultScoreDate,
} from './new-grade-form';

async function submitForm(
  grade: number,
  assessedOn: string,
  toxicity = buildToxicity(),
  scores: ScoreEntry[] = [],
) {
  const values = await createNewGradeSchema({ toxicity, scores }, async () => false).parseAsync({
    grade,
    assessedOn,
    comment: '',
  });
  return buildNewGradeEdits(
    toxicity,
    { scoreId: 'score', commentId: 'comment', reportCommentId: 'report comment' },
    values,
  );
}

test('a grade under 5 only appends a score', async () => {
  expect(await submitForm(3, '2026-12-13')).toMatchObject([{ table: 'scoreEntries', payload: { grade: 3 } }]);
});

test('grade 5 first makes the toxicity serious and fatal', async () => {
  expect(await submitForm(5, '2026-12-14')).toMatchObject([
    {
      action: 'update',
      payload: { serious: true, outcome: 'fatal', seriousCriteria: ['death'], awareAt: expect.any(String) },
    },
    { table: 'scoreEntries' },
  ]);
});

test('grade 5 ends the event on the date of death', async () => {
  const [updateEdit] = await submitForm(5, '2026-12-14');

  expect(updateEdit?.payload.resolvedDate).toBe('2026-12-14');
});

test('grade 5 keeps the awareness time and criteria of an unreported serious event', async () => {
  const toxicity = buildToxicity({
    serious: true,
    seriousCriteria: ['hospitalization'],
    awareAt: '2026-12-13T10:00:00Z',
  });

  const [updateEdit] = await submitForm(5, '2026-12-14', toxicity);

  expect(updateEdit?.payload).toEqual({
    outcome: 'fatal',
    resolvedDate: '2026-12-14',
    seriousCriteria: ['death', 'hospitalization'],
  });
});

describe('a serious event that was reported', () => {
  const awareAt = '2026-12-13T10:00:00Z';
  const reportedAt = '2026-12-13T11:00:00Z';
  const toxicity = buildToxicity({ serious: true, awareAt, reportedAt });

  afterEach(() => jest.useRealTimers());

  test('grade 5 starts a new reporting period', async () => {
    jest.useFakeTimers({ now: new Date('2026-12-16T08:30:00Z') });

    const [updateEdit] = await submitForm(5, '2026-12-15', toxicity);

    expect(updateEdit?.payload).toMatchObject({ awareAt: '2026-12-16T08:30:00.000Z', reportedAt: null });
  });

  test('grade 5 keeps the times of the earlier report in a comment', async () => {
    const [, commentEdit] = await submitForm(5, '2026-12-15', toxicity);

    expect(commentEdit?.payload.text).toBe(
      `Earlier report: site aware ${formatDateTime(awareAt)}, reported ${formatDateTime(reportedAt)}.`,
    );
  });

  test('a lower grade leaves the report as it is', async () => {
    expect(await submitForm(4, '2026-12-15', toxicity)).toMatchObject([{ table: 'scoreEntries' }]);
  });
});

test('a score before the onset is refused', async () => {
  await expect(submitForm(2, '2026-12-12')).rejects.toThrow('The onset is 13 Dec 2026');
});

test('a score after the resolved date is refused', async () => {
  const toxicity = buildToxicity({ resolvedDate: '2026-12-20' });

  await expect(submitForm(2, '2026-12-21', toxicity)).rejects.toThrow('resolved on 20 Dec 2026');
});

test('a score for a toxicity that was struck meanwhile is refused', async () => {
  const toxicity = buildToxicity({ status: 'struck', struckReason: 'Duplicate' });

  await expect(submitForm(2, '2026-12-14', toxicity)).rejects.toThrow('has been struck (Duplicate)');
});

test('grade 5 before another score is refused', async () => {
  const scores = [buildScoreEntry(3, '2026-12-15')];

  await expect(submitForm(5, '2026-12-14', buildToxicity(), scores)).rejects.toThrow(
    'A score is dated 15 Dec 2026',
  );
});

describe('after grade 5', () => {
  const scores = [buildScoreEntry(5, '2026-12-15')];

  test('a lower score on the date of death is refused', async () => {
    await expect(submitForm(4, '2026-12-15', buildToxicity(), scores)).rejects.toThrow(
      'Grade 5 is dated 15 Dec 2026',
    );
  });

  test('a second grade 5 is refused', async () => {
    await expect(submitForm(5, '2026-12-16', buildToxicity(), scores)).rejects.toThrow(
      'A death is already recorded for 15 Dec 2026',
    );
  });

  test('a lower score for an earlier date is accepted', async () => {
    expect(await submitForm(4, '2026-12-14', buildToxicity(), scores)).toHaveLength(1);
  });
});

describe('correcting a score', () => {
  const ACTIVE_SCORE = buildScoreEntry(2, '2026-12-13');
  const STRUCK_SCORE = { ...buildScoreEntry(3, '2026-12-13'), status: 'struck' as const };

  test.each([
    ['an open event starts at today', null, ACTIVE_SCORE, '2027-01-09'],
    ['a resolved event starts blank', '2026-12-20', ACTIVE_SCORE, null],
    ['an event with no active score starts blank', null, STRUCK_SCORE, null],
  ])('the date of a new grade for %s', (_title, resolvedDate, score, expectedDate) => {
    const event = { toxicity: buildToxicity({ resolvedDate }), scores: [score] };

    expect(getDefaultScoreDate(event, '2027-01-09')).toBe(expectedDate);
  });

  test('a struck score can be replaced', () => {
    expect(canReplaceScore({ toxicity: buildToxicity(), scores: [STRUCK_SCORE] }, STRUCK_SCORE)).toBe(true);
  });

  test('a struck score cannot be replaced twice', () => {
    const event = { toxicity: buildToxicity(), scores: [STRUCK_SCORE, ACTIVE_SCORE] };

    expect(canReplaceScore(event, STRUCK_SCORE)).toBe(false);
  });

  test('a struck score from before the onset cannot be replaced', () => {
    const event = { toxicity: buildToxicity({ onsetDate: '2026-12-14' }), scores: [STRUCK_SCORE] };

    expect(canReplaceScore(event, STRUCK_SCORE)).toBe(false);
  });
});
