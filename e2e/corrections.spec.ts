import { type Page } from '@playwright/test';

import { ChartBuilder, getPastDate } from '../dev/seed/chart-builder';
import { expect } from './support/fixtures';
import { getVisibleText, openTab, tapButton, tapSheetButton } from './support/page-steps';
import { test } from './support/review-fixtures';
import { pullRecords } from './support/site-records';

async function enterAgainForSecondPatient(phone: Page) {
  await tapButton(phone, 'Enter again');
  await phone.getByRole('dialog').getByRole('searchbox').fill('002');
  await tapButton(phone, /^S-002/);
}

test('a struck event is entered again for another patient with its values', async ({
  openPhone,
  site,
  coordinator,
  nausea,
}) => {
  const secondChart = new ChartBuilder(site.study.id, { subjectId: 'S-002' });
  nausea.chart.strikeRecord('toxicities', nausea.toxicityId, 'Wrong patient');
  await coordinator.pushItems([...secondChart.takeItems(), ...nausea.chart.takeItems()]);
  const phone = await openPhone(coordinator, { path: nausea.path });

  await enterAgainForSecondPatient(phone);
  await tapButton(phone, 'Save adverse event');

  const { patientId } = secondChart;
  await expect
    .poll(() => pullRecords(coordinator))
    .toMatchObject({
      toxicities: [
        { status: 'struck' },
        { status: 'active', patientId, attribution: 'possible', onsetDate: getPastDate(5) },
      ],
      scoreEntries: [
        { status: 'struck' },
        { status: 'active', patientId, grade: 2, assessedOn: getPastDate(5) },
      ],
    });
});

test('entering an event again offers to grade the one that the patient already has', async ({
  openPhone,
  site,
  coordinator,
  nausea,
}) => {
  const secondChart = new ChartBuilder(site.study.id, { subjectId: 'S-002' });
  secondChart.addAdverseEvent('Nausea', 1);
  nausea.chart.strikeRecord('toxicities', nausea.toxicityId, 'Wrong patient');
  await coordinator.pushItems([...secondChart.takeItems(), ...nausea.chart.takeItems()]);
  const phone = await openPhone(coordinator, { path: nausea.path });

  await enterAgainForSecondPatient(phone);

  await expect(getVisibleText(phone, 'Add a grade to Nausea')).toBeVisible();
});

test('a sheet refuses to save once its event has been struck on another phone', async ({
  openPhone,
  coordinator,
  nausea,
}) => {
  const phone = await openPhone(coordinator, { path: nausea.path });
  await tapButton(phone, 'Mark resolved');
  nausea.chart.strikeRecord('toxicities', nausea.toxicityId, 'Duplicate');
  await coordinator.pushItems(nausea.chart.takeItems());
  await expect(phone.getByText('Enter again')).toBeAttached();

  await tapButton(phone, 'Save as resolved');

  await expect(phone.getByRole('dialog')).toContainText('Not saved: this adverse event has been struck');
});

test('Stop refuses to save once its course has been struck on another phone', async ({
  openPhone,
  site,
  coordinator,
}) => {
  const chart = new ChartBuilder(site.study.id);
  const courseId = chart.addDrugCourse({ drug: 'Tacrolimus' });
  await coordinator.pushItems(chart.takeItems());
  const phone = await openPhone(coordinator, { path: `/patients/${chart.patientId}` });
  await openTab(phone, 'Drugs');
  await tapButton(phone, 'Stop: Tacrolimus');
  chart.strikeRecord('drugCourses', courseId, 'Duplicate');
  await coordinator.pushItems(chart.takeItems());
  await expect(phone.getByText('Struck · 1')).toBeAttached();

  await tapSheetButton(phone, 'Save stop date');

  await expect(phone.getByRole('dialog')).toContainText('Not saved: this course has been struck');
});
