import { formatDate } from '@graftline/clinical';

import { ChartBuilder, getPastDate } from '../dev/seed/chart-builder';
import { getDocumentField, printDocument } from './support/documents';
import { expect, test } from './support/fixtures';
import { fillFields, getVisibleText, tapButton } from './support/page-steps';

const SAMPLE_MRN = '7700014';

const getSummaryPath = (patientId: string) => `/forms/summary?patientId=${patientId}`;

test('acceptance 11: the composer opens with the typed recipient and a PDF that shows no MRN', async ({
  sampleSite,
  openPhone,
}) => {
  const path = `/patients/${sampleSite.getPatientId('S-014')}`;
  const page = await openPhone(sampleSite.members.coordinator, { path });

  await tapButton(page, 'E-mail summary');
  await fillFields(page, { To: 'monitor@example.org' });
  await page.getByRole('checkbox', { name: 'Audit trail' }).click();
  await tapButton(page, 'Open in mail');

  await expect(getDocumentField(page, 'To')).toHaveText('monitor@example.org');
  await expect(getDocumentField(page, 'Attachment')).toHaveText(/_S-014_summary_[\d-]{10}\.pdf$/);
  const text = (await printDocument(page)).join(' ');
  for (const expected of ['S-014 · MK', 'Mucositis oral', 'Tacrolimus', 'Patient enrolled']) {
    expect(text).toContain(expected);
  }
  expect(text).not.toContain(SAMPLE_MRN);
});

test('a subject that contains the MRN is refused', async ({ sampleSite, openPhone }) => {
  const path = getSummaryPath(sampleSite.getPatientId('S-014'));
  const page = await openPhone(sampleSite.members.coordinator, { path });

  await fillFields(page, { Subject: `Summary of MRN ${SAMPLE_MRN}` });
  await tapButton(page, 'Open in mail');

  await expect(page.getByText(/Remove the patient’s MRN/)).toBeVisible();
});

test('a phone with no mail account says so and shares the PDF', async ({ sampleSite, openPhone }) => {
  const path = getSummaryPath(sampleSite.getPatientId('S-014'));
  const page = await openPhone(sampleSite.members.monitor, { path, hasMailAccount: false });

  await expect(page.getByText('No mail account on this device')).toBeVisible();
  await tapButton(page, 'Share PDF');

  await expect(getDocumentField(page, 'File')).toHaveText(/\.pdf$/);
});

test('a summary made offline marks its unsent entries', async ({ site, coordinator, openPhone }) => {
  const chart = new ChartBuilder(site.study.id);
  await coordinator.pushItems(chart.takeItems());
  const page = await openPhone(coordinator, { path: `/forms/acute-assessment?patientId=${chart.patientId}` });
  await page.getByLabel('Rash area').fill('30');
  await page.getByLabel('Total bilirubin').fill('1');
  await page.getByLabel('Stool volume').fill('1200');
  await page.context().setOffline(true);
  await tapButton(page, 'Save assessment');
  await expect(page.getByLabel('Rash area')).toBeHidden();

  await page.goto(getSummaryPath(chart.patientId));
  await tapButton(page, 'Open in mail');

  expect((await printDocument(page)).join(' ')).toMatch(/Grade III Skin stage 2 .* Waiting to sync/);
});

test('offline, a summary with the audit trail says that it needs a connection', async ({
  sampleSite,
  openPhone,
}) => {
  const path = getSummaryPath(sampleSite.getPatientId('S-014'));
  const page = await openPhone(sampleSite.members.coordinator, { path });
  await page.getByRole('checkbox', { name: 'Audit trail' }).click();

  await page.context().setOffline(true);
  await tapButton(page, 'Open in mail');

  await expect(
    getVisibleText(page, 'The audit trail needs a connection. Reconnect, then try again.'),
  ).toBeVisible();
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`clinical dates are unchanged in a PDF made in ${timezoneId}`, async ({
    site,
    coordinator,
    openPhone,
  }) => {
    const onsetDate = getPastDate(5);
    const chart = new ChartBuilder(site.study.id, { transplantDate: getPastDate(9) });
    chart.addAdverseEvent('Nausea', 2, { onsetDate });
    await coordinator.pushItems(chart.takeItems());
    const page = await openPhone(coordinator, { path: getSummaryPath(chart.patientId), timezoneId });

    await tapButton(page, 'Share PDF');

    expect((await printDocument(page)).join(' ')).toContain(`Onset ${formatDate(onsetDate)} Day +4`);
  });
}

test('60 adverse events with 1,000-character comments print whole, under repeated headings', async ({
  site,
  coordinator,
  openPhone,
}) => {
  const chart = new ChartBuilder(site.study.id);
  const comments = Array.from(
    { length: 60 },
    (_, index) => `Note ${100 + index} 🙂 ${'ANC <b>0.4</b> &amp; K <3 '.repeat(38)}.`,
  );
  for (const comment of comments) chart.addComment(chart.addAdverseEvent('Nausea', 2), comment);
  await coordinator.pushItems(chart.takeItems());
  const page = await openPhone(coordinator, { path: getSummaryPath(chart.patientId) });

  await tapButton(page, 'Share PDF');

  // Whether an emoji can be read back from a PDF depends on the machine's fonts.
  const toAscii = (text: string) => text.replace(/[^!-~]/g, '');
  const pageTexts = await printDocument(page);
  for (const comment of comments) {
    expect(pageTexts.find((text) => toAscii(text).includes(toAscii(comment)))).toContain(
      'NO. EVENT DATES GRADES',
    );
  }
  await expect(page.frameLocator('iframe').getByText('🙂')).toHaveCount(60);
});
