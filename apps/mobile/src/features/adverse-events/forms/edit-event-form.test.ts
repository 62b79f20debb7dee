import { buildScoreEntry, buildToxicity } from '@/features/adverse-events/adverse-event.fixtures';

import { buildEditEventEdits, createEditEventSchema, getEditEventDefaults } from './edit-event-form';

const SCORES = [buildScoreEntry(1, '2026-12-13'), buildScoreEntry(3, '2026-12-17')];

async function submitForm(
  input: object,
  { scores = SCORES, toxicity = buildToxicity(), deathDate = null as string | null } = {},
) {
  const event = { toxicity, scores, deathDate };
  const schema = createEditEventSchema(event, async () => false);
  const values = await schema.parseAsync({ ...getEditEventDefaults(toxicity), ...input });
  return buildEditEventEdits(event, 'moved score', values);
}

test('an unchanged form saves nothing', async () => {
  expect(await submitForm({})).toEqual([]);
});

test('an update carries only the changed field', async () => {
  const [edit] = await submitForm({ attribution: 'probable' });

  expect(edit?.payload).toEqual({ attribution: 'probable' });
});

test('an update carries its reason', async () => {
  expect(await submitForm({ onsetDate: '2026-12-12', reason: 'Nursing note' })).toMatchObject([
    { reason: 'Nursing note' },
  ]);
});

test('marking an event serious records when the site became aware', async () => {
  const [edit] = await submitForm({ serious: true });

  expect(edit?.payload).toEqual({ serious: true, awareAt: expect.any(String) });
});

test('saving repairs a grade 5 event that a merge left open and not serious', async () => {
  const [edit] = await submitForm(
    {},
    { scores: [buildScoreEntry(5, '2026-12-13')], deathDate: '2026-12-13' },
  );

  expect(edit?.payload).toMatchObject({ serious: true, outcome: 'fatal', resolvedDate: '2026-12-13' });
});

test('a grade 5 that moves with the onset moves the end of the event', async () => {
  const event = { scores: [buildScoreEntry(5, '2026-12-13')], deathDate: '2026-12-13' };

  const edits = await submitForm({ onsetDate: '2026-12-14' }, event);

  expect(edits.at(-1)?.payload.resolvedDate).toBe('2026-12-14');
});

test('a fatal event can be saved although its hidden resolved date is in the future', async () => {
  const toxicity = buildToxicity({ serious: true, outcome: 'fatal', resolvedDate: '2099-01-01' });
  const event = { toxicity, scores: [buildScoreEntry(5, '2026-12-13')], deathDate: '2026-12-13' };

  const [edit] = await submitForm({}, event);

  expect(edit?.payload.resolvedDate).toBe('2026-12-13');
});

test('a grade 5 pulled while the form is open adds nothing to the update', async () => {
  const scores = [buildScoreEntry(5, '2026-12-13')];

  const [edit] = await submitForm({ attribution: 'probable' }, { scores, deathDate: null });

  expect(edit?.payload).toEqual({ attribution: 'probable' });
});

test('the criterion Death cannot remain after its grade 5 was struck', async () => {
  const toxicity = buildToxicity({ serious: true, seriousCriteria: ['death'], outcome: 'fatal' });

  await expect(submitForm({ outcome: 'recovering' }, { toxicity })).rejects.toThrow('uncheck Death');
});

test('a later onset replaces the score that was dated on the old onset', async () => {
  expect(await submitForm({ onsetDate: '2026-12-14' })).toMatchObject([
    { action: 'create', payload: { grade: 1, assessedOn: '2026-12-14' } },
    { action: 'strike', recordId: 'score of 2026-12-13' },
    { action: 'update', payload: { onsetDate: '2026-12-14' } },
  ]);
});

test('an onset that reaches a second score is refused', async () => {
  await expect(submitForm({ onsetDate: '2026-12-17' })).rejects.toThrow('A score is dated 13 Dec 2026');
});

test('an onset after a score with a date of its own is refused', async () => {
  const scores = [buildScoreEntry(2, '2026-12-15')];

  await expect(submitForm({ onsetDate: '2026-12-16' }, { scores })).rejects.toThrow(
    'A score is dated 15 Dec 2026',
  );
});

test('a resolved date before the latest score is refused', async () => {
  await expect(submitForm({ resolvedDate: '2026-12-16' })).rejects.toThrow('A score is dated 17 Dec 2026');
});
