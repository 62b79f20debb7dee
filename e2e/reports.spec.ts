import type { Page } from '@playwright/test';

import { ChartBuilder, getPastDate } from '../dev/seed/chart-builder';
import { printDocument, readDocument } from './support/documents';
import { expect, test as baseTest } from './support/fixtures';
import { getVisibleText, tapButton } from './support/page-steps';

const getReportPath = (studyId: string) => `/settings/studies/${studyId}/report`;

/** Four patients: one with Nausea twice and a serious Diarrhea, one with Nausea, and two with no active event. */
const test = baseTest.extend<{ reportPage: Page }>({
  reportPage: async ({ site, coordinator, openPhone }, provide) => {
    const first = new ChartBuilder(site.study.id, { subjectId: '001017', transplantDate: getPastDate(1) });
    first.addAdverseEvent('Nausea', 3, { attribution: 'unrelated' });
    first.addAdverseEvent('Nausea', 1);
    first.addAdverseEvent('Diarrhea', 2, {
      serious: true,
      actionTaken: 'doseReduced',
      outcome: 'recovering',
    });
    first.addAcuteAssessment(getPastDate(5), { skinBsaPct: 30, stoolMlDay: 1200 });
    first.addChronicAssessment(getPastDate(0), { skin: 1, eyes: null }, 85);
    const second = new ChartBuilder(site.study.id, { subjectId: '1017' });
    const commentId = second.addComment(second.addAdverseEvent('Nausea', 1), 'Room 12, bed 2');
    second.strikeRecord('comments', commentId, '=wrong patient');
    const third = new ChartBuilder(site.study.id, { subjectId: '2001' });
    third.strikeRecord('toxicities', third.addAdverseEvent('Nausea', 2), 'duplicate');
    const fourth = new ChartBuilder(site.study.id, { subjectId: '2002' });
    await coordinator.pushItems([first, second, third, fourth].flatMap((chart) => chart.takeItems()));
    await provide(await openPhone(coordinator, { path: getReportPath(site.study.id) }));
  },
});

async function startExport(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Export' }).click();
  await tapButton(page, new RegExp(title));
}

async function exportCsv(page: Page, title: string) {
  await startExport(page, title);
  return readDocument(page);
}

test('the report counts each patient once a term, at the worst grade', async ({ reportPage }) => {
  await expect(
    reportPage.getByRole('group', { name: 'Nausea, 2 of 4 patients, 50%, Grade 1: 1, Grade 3: 1' }),
  ).toBeVisible();
});

test('the PDF has the filtered table and names its filter', async ({ reportPage }) => {
  await reportPage.getByRole('checkbox', { name: 'Related' }).click();
  await expect(reportPage.getByRole('group', { name: /^Nausea, .* Grade 1: 2$/ })).toBeVisible();
  await tapButton(reportPage, 'Share PDF');

  const text = (await printDocument(reportPage)).join(' ');
  expect(text).toContain('Only at least possibly related');
  expect(text).toContain('Nausea 2 0 0 0 0 2 (50%) Diarrhea 0 1 0 0 0 1 (25%)');
});

test('an open report follows the edits of another phone', async ({ reportPage, site, coordinator }) => {
  await expect(reportPage.getByText('2 of 4')).toBeVisible();

  await coordinator.pushItems(new ChartBuilder(site.study.id).takeItems());

  await expect(reportPage.getByText('2 of 5')).toBeVisible();
});

test('the adverse event file has the SDTM names and terms', async ({ reportPage }) => {
  const lines = (await exportCsv(reportPage, 'Adverse events')).replaceAll('"', '').split('\r\n');

  expect(lines[0]).toContain(
    '\uFEFFSTUDYID,USUBJID,AESEQ,AEGRPID,AETERM,AELLT,AELLTCD,AEBODSYS,AETOXGR,AESER,AEREL,AEACN,AEOUT,AESTDTC,AEENDTC,',
  );
  expect(lines[3]).toContain(
    `,Diarrhea,Diarrhea,10012727,Gastrointestinal disorders,2,Y,POSSIBLE,DOSE REDUCED,RECOVERING/RESOLVING,${getPastDate(0)},,`,
  );
});

test('the acute file keeps a negative day and leaves an unassessed organ blank', async ({ reportPage }) => {
  expect(await exportCsv(reportPage, 'Acute GVHD')).toContain(
    ',-4,"seattle",3,2,,2,30,N,,1200,N,N,,Y,"synced"',
  );
});

test('the chronic file tells an unassessed organ from a score of 0', async ({ reportPage }) => {
  expect(await exportCsv(reportPage, 'Chronic GVHD')).toContain(',1,"mild",1,0,,0,0,0,0,0,85,,Y,"synced"');
});

test('the audit file has the strike of a comment and not its text', async ({ reportPage }) => {
  const csv = await exportCsv(reportPage, 'Audit trail');

  expect(csv).toMatch(/"Comment struck","Nausea",.*"'=wrong patient"/);
  expect(csv).not.toContain('Room 12');
});

test('the audit file has no MRN, ciphertext or blind index', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.coordinator, { path: getReportPath(sampleSite.study.id) });

  const csv = await exportCsv(page, 'Audit trail');

  const patient = sampleSite.records.patients.find(({ subjectId }) => subjectId === 'S-014')!;
  expect(csv).toContain('Subject ID: S-014');
  for (const identifier of ['7700014', patient.mrnEnc!, patient.mrnIndex!, patient.dobEnc!]) {
    expect(csv).not.toContain(identifier);
  }
});

test('offline, the audit file says that it needs a connection', async ({ reportPage }) => {
  await expect(reportPage.getByText('2 of 4')).toBeVisible();
  await reportPage.context().setOffline(true);

  await startExport(reportPage, 'Audit trail');

  await expect(getVisibleText(reportPage, /^The audit trail needs a connection/)).toBeVisible();
});

test('an export in progress can be cancelled', async ({ reportPage }) => {
  await reportPage.route('**/audit?*', () => undefined);
  await startExport(reportPage, 'Audit trail');

  await tapButton(reportPage, 'Cancel');

  await expect(reportPage.getByRole('progressbar')).toBeHidden();
});
