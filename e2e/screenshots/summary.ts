import { getDefinedGrades, listCtcaeTerms, requiresVerbatimTerm } from '@graftline/clinical';

import { ChartBuilder, getPastDate } from '../../dev/seed/chart-builder';
import { TEST_PASSWORD } from '../../dev/test-logins';
import { captureScene } from '../support/capture-scene';
import { printDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { fillFields, tapButton, tapSheetButton } from '../support/page-steps';

const LONG_COMMENT = 'ANC <0.5 & falling 🙂; discussed with the attending physician. '.repeat(15);

/** Returns the ids of 60 varied adverse events. */
function addAdverseEvents(chart: ChartBuilder): string[] {
  const terms = listCtcaeTerms().filter((_term, index) => index % 14 === 0);
  return terms.map((term, index) => {
    const grades = getDefinedGrades(term).filter((grade) => grade < 5);
    const daysAgo = 400 - index * 6;
    const isResolved = index % 5 !== 0;
    const toxicityId = chart.addAdverseEvent(term.term, grades[0] ?? 5, {
      verbatimTerm: requiresVerbatimTerm(term) ? 'Engraftment syndrome' : null,
      onsetDate: getPastDate(daysAgo),
      resolvedDate: isResolved ? getPastDate(daysAgo - 30) : null,
      outcome: isResolved ? 'recovered' : null,
      ...(index % 9 === 1 && {
        serious: true,
        seriousCriteria: ['hospitalization'],
        actionTaken: 'drugInterrupted',
      }),
    });
    if (index % 2 === 1) chart.addScore(toxicityId, grades.at(-1) ?? 5, getPastDate(daysAgo - 12));
    if (index % 4 === 1) chart.addComment(toxicityId, LONG_COMMENT);
    return toxicityId;
  });
}

test('e-mail summary', async ({ sampleSite, openPhone }) => {
  const path = `/forms/summary?patientId=${sampleSite.getPatientId('S-014')}`;
  const page = await openPhone(sampleSite.members.coordinator, { path });
  await fillFields(page, { To: 'monitor@example.org' });
  await captureScene(page, 'summary');

  await page.getByRole('checkbox', { name: 'Audit trail' }).click();
  await tapButton(page, 'Open in mail');
  await printDocument(page, 'output/screenshots/summary.pdf');
  await tapSheetButton(page, 'Close');
  await page.getByRole('checkbox', { name: 'Audit trail' }).click();
  await page.context().setOffline(true);
  await page.getByText(/other sections work offline/).scrollIntoViewIfNeeded();
  await captureScene(page, 'summary-offline');

  await fillFields(page, { To: 'monitor@example.org; nurse@example' });
  await tapButton(page, 'Open in mail');
  await captureScene(page, 'summary-invalid');
});

test('e-mail summary with no mail account', async ({ sampleSite, openPhone }) => {
  const path = `/forms/summary?patientId=${sampleSite.getPatientId('C-103')}`;
  const page = await openPhone(sampleSite.members.coordinator, { path, hasMailAccount: false });
  await expect(page.getByText('No mail account on this device')).toBeVisible();
  await captureScene(page, 'summary-no-mail-account');

  await tapButton(page, 'Share PDF');
  await printDocument(page, 'output/screenshots/summary-chronic.pdf');
});

test('PDF with 60 adverse events, strikes and signatures', async ({ site, openPhone }) => {
  const investigator = await site.addMember('investigator');
  const chart = new ChartBuilder(site.study.id, { transplantDate: getPastDate(396) });
  const [signedId = '', changedId = '', struckId = ''] = addAdverseEvents(chart);
  await investigator.pushItems(chart.takeItems());

  const { historyId, records } = await investigator.api.get('/sync', { query: { since: 0 } });
  const toxicities = [signedId, changedId].map((toxicityId) => {
    const scores = records.scoreEntries.filter((score) => score.toxicityId === toxicityId);
    return { toxicityId, shownSequence: Math.max(...scores.map(({ sequence }) => sequence)) };
  });
  await investigator.api.post('/signatures', { body: { password: TEST_PASSWORD, historyId, toxicities } });
  const struckScoreId = records.scoreEntries.find(({ toxicityId }) => toxicityId === changedId)?.id ?? '';
  chart.strikeRecord('scoreEntries', struckScoreId, 'graded before the lab result');
  chart.strikeRecord('comments', chart.addComment(signedId, 'Room 12'), 'wrong patient');
  chart.strikeRecord('toxicities', struckId, 'entered twice');
  await investigator.pushItems(chart.takeItems());

  const page = await openPhone(investigator, { path: `/forms/summary?patientId=${chart.patientId}` });
  await tapButton(page, 'Share PDF');
  await printDocument(page, 'output/screenshots/summary-long.pdf');
});
