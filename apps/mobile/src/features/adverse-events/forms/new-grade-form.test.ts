import { buildToxicity } from '@/features/adverse-events/adverse-event.fixtures';

import { buildNewGradeEdits, createNewGradeSchema } from './new-grade-form';

async function submitForm(grade: number, assessedOn: string, toxicity = buildToxicity()) {
  const values = await createNewGradeSchema(toxicity, async () => false).parseAsync({
    grade,
    assessedOn,
    comment: '',
  });
  return buildNewGradeEdits(toxicity, { scoreId: 'score', commentId: 'comment' }, values);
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

test('grade 5 keeps the awareness time and criteria of an event that is already serious', async () => {
  const toxicity = buildToxicity({
    serious: true,
    seriousCriteria: ['hospitalization'],
    awareAt: '2026-12-13T10:00:00Z',
  });

  const [updateEdit] = await submitForm(5, '2026-12-14', toxicity);

  expect(updateEdit?.payload).toEqual({ outcome: 'fatal', seriousCriteria: ['death', 'hospitalization'] });
});

test('a score before the onset is refused', async () => {
  await expect(submitForm(2, '2026-12-12')).rejects.toThrow('The onset is 13 Dec 2026');
});

test('a score after the resolved date is refused', async () => {
  const toxicity = buildToxicity({ resolvedDate: '2026-12-20' });

  await expect(submitForm(2, '2026-12-21', toxicity)).rejects.toThrow('resolved on 20 Dec 2026');
});
