import { formatDate } from '@graftline/clinical';
import { type Page } from '@playwright/test';

import { ChartBuilder, getPastDate } from '../dev/seed/chart-builder';
import { test as baseTest, expect } from './support/fixtures';

/** `chart` starts with a drug course of two years ago, which makes a one-day bar as narrow as it gets. */
const test = baseTest.extend<{ chart: ChartBuilder; openTimeline: () => Promise<Page> }>({
  chart: async ({ site }, provide) => {
    const chart = new ChartBuilder(site.study.id, { transplantDate: getPastDate(730) });
    chart.addDrugCourse({ drug: 'Tacrolimus', startDate: getPastDate(730), stopDate: getPastDate(550) });
    await provide(chart);
  },
  openTimeline: async ({ chart, coordinator, openPhone }, provide) => {
    await provide(async () => {
      await coordinator.pushItems(chart.takeItems());
      const phone = await openPhone(coordinator, { path: `/patients/${chart.patientId}` });
      await phone.getByRole('button', { name: 'Timeline' }).click();
      return phone;
    });
  },
});

test('the bar of a one-day adverse event opens its record', async ({ chart, openTimeline }) => {
  const toxicityId = chart.addAdverseEvent('Nausea', 2, {
    onsetDate: getPastDate(300),
    resolvedDate: getPastDate(300),
  });
  const phone = await openTimeline();

  await phone.getByRole('button', { name: /^Nausea: Grade 2/ }).click();

  await expect(phone).toHaveURL(new RegExp(`/adverse-events/${toxicityId}`));
});

test('a dose bar opens its course', async ({ openTimeline }) => {
  const phone = await openTimeline();

  await phone.getByRole('button', { name: /^Tacrolimus, mg: 2 mg/ }).click();

  await expect(phone.getByRole('group', { name: /^2 mg, past/ })).toBeVisible();
});

test('bars too close to tap apart offer a choice of records', async ({ chart, openTimeline }) => {
  chart.addAcuteAssessment(getPastDate(700), { skinBsaPct: 10 });
  const assessmentId = chart.addAcuteAssessment(getPastDate(699), { skinBsaPct: 60 });
  const phone = await openTimeline();

  await phone.getByRole('button', { name: /^Acute grade:/ }).click();
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: formatDate(getPastDate(699)) })
    .click();

  await expect(phone).toHaveURL(new RegExp(`/acute-assessments/${assessmentId}`));
});

test('the 30-day range pages back to earlier records', async ({ chart, openTimeline }) => {
  chart.addAdverseEvent('Nausea', 2, { onsetDate: getPastDate(45), resolvedDate: getPastDate(40) });
  const phone = await openTimeline();
  await phone.getByRole('radio', { name: '30 days' }).click();
  await expect(phone.getByText('Nothing in these days')).toBeVisible();

  await phone.getByRole('button', { name: 'Earlier' }).click();

  await expect(phone.getByRole('button', { name: /^Nausea: Grade 2/ })).toBeVisible();
});
