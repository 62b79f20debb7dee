import { findCtcaeTerm } from '@graftline/clinical';

import {
  buildNewEventEdits,
  createNewEventSchema,
  getNewEventDefaults,
  type NewEventInput,
} from './new-event-form';

const DIARRHEA = findCtcaeTerm('5.0', '10012727')!;
const OTHER_INFECTION = findCtcaeTerm('5.0', '10021881')!;
const TODAY = '2026-12-13';
const IDS = { patientId: 'patient', toxicityId: 'toxicity', scoreId: 'score', commentId: 'comment' };

async function submitForm(input: Partial<NewEventInput>, term = DIARRHEA) {
  const schema = createNewEventSchema(term, TODAY, async (text) => text.includes('7700014'));
  const values = await schema.parseAsync({
    ...getNewEventDefaults(TODAY),
    grade: 2,
    attribution: 'possible',
    ...input,
  });
  return buildNewEventEdits(IDS, term, values);
}

test('a routine event is a toxicity followed by a score on its onset date', async () => {
  expect(await submitForm({})).toMatchObject([
    {
      table: 'toxicities',
      payload: { termCode: DIARRHEA.code, verbatimTerm: null, attribution: 'possible' },
    },
    { table: 'scoreEntries', payload: { toxicityId: 'toxicity', grade: 2, assessedOn: '2026-12-13' } },
  ]);
});

test('the first score of an event with an earlier onset takes the chosen date', async () => {
  const [, scoreEdit] = await submitForm({ onsetDate: '2026-12-10', assessedOn: '2026-12-12' });

  expect(scoreEdit?.payload.assessedOn).toBe('2026-12-12');
});

test('the first score of a one-day event takes that day, whatever the hidden date field holds', async () => {
  const [, scoreEdit] = await submitForm({
    onsetDate: '2026-12-10',
    resolvedDate: '2026-12-10',
    assessedOn: TODAY,
  });

  expect(scoreEdit?.payload.assessedOn).toBe('2026-12-10');
});

test('a comment is saved with the event', async () => {
  const edits = await submitForm({ comment: ' Loperamide started. ' });

  expect(edits[2]).toMatchObject({ table: 'comments', payload: { text: 'Loperamide started.' } });
});

test('grade 5 makes the event serious and fatal', async () => {
  const [toxicityEdit] = await submitForm({ grade: 5, outcome: 'recovered' });

  expect(toxicityEdit?.payload).toMatchObject({
    serious: true,
    seriousCriteria: ['death'],
    outcome: 'fatal',
    awareAt: expect.any(String),
  });
});

test('grade 5 ends the event on the date of death, whatever the hidden resolved date holds', async () => {
  const dates = { onsetDate: '2026-12-10', resolvedDate: '2026-12-09', assessedOn: '2026-12-12' };

  expect(await submitForm({ grade: 5, ...dates })).toMatchObject([
    { payload: { resolvedDate: '2026-12-12' } },
    { payload: { assessedOn: '2026-12-12' } },
  ]);
});

test('serious details are not saved once Serious is switched off', async () => {
  const [toxicityEdit] = await submitForm({ serious: false, seriousCriteria: ['hospitalization'] });

  expect(toxicityEdit?.payload).toMatchObject({ seriousCriteria: [], awareAt: null });
});

test('an "Other, specify" term needs its verbatim text', async () => {
  await expect(submitForm({ verbatimTerm: ' ' }, OTHER_INFECTION)).rejects.toThrow('Name the event');
});

test('verbatim text cannot contain the MRN', async () => {
  await expect(submitForm({ verbatimTerm: 'BK 7700014' }, OTHER_INFECTION)).rejects.toThrow('MRN');
});

test.each<[Partial<NewEventInput>, string]>([
  [{ grade: null }, 'Choose a grade'],
  [{ attribution: null }, 'Choose an attribution'],
  [{ onsetDate: '2099-01-01' }, 'today or an earlier date'],
  [{ resolvedDate: '2026-12-12' }, 'The onset is 13 Dec 2026'],
  [{ onsetDate: '2026-12-10' }, 'Choose the date of this grade'],
  [{ onsetDate: '2026-12-10', assessedOn: '2026-12-09' }, 'The onset is 10 Dec 2026'],
  [{ onsetDate: '2026-12-10', resolvedDate: '2026-12-11', assessedOn: TODAY }, 'resolved on 11 Dec 2026'],
  [{ outcome: 'fatal' }, 'Record a death as grade 5, or change the outcome'],
  [{ serious: true, seriousCriteria: ['death'] }, 'Record a death as grade 5, or uncheck Death'],
  [{ outcome: 'recoveredWithSequelae' }, 'needs a resolved date'],
  [{ outcome: 'notRecovered', resolvedDate: '2026-12-14' }, 'this event continues'],
  [{ serious: true, awareAt: '2026-12-13T10:00:00Z', reportedAt: '2026-12-13T09:59:00Z' }, 'became aware on'],
])('%j is refused with "%s"', async (input, expectedMessage) => {
  await expect(submitForm(input)).rejects.toThrow(expectedMessage);
});
