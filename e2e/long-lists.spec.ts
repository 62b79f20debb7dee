import { listCtcaeTerms } from '@graftline/clinical';
import type { Locator, Page } from '@playwright/test';

import { ChartBuilder } from '../dev/seed/chart-builder';
import { test as baseTest, expect } from './support/fixtures';
import { getPatientRow } from './support/patient-actions';

const ROW_COUNT = 300;
/** A screenful, and the rows that FlashList prepares beyond it. */
const MAX_MOUNTED_ROW_COUNT = 30;

const test = baseTest.extend<{ patientsPage: Page }>({
  /** The list of the patients S-1001 to S-1300. */
  patientsPage: async ({ site, coordinator, openPhone }, provide) => {
    const charts = Array.from(
      { length: ROW_COUNT },
      (_, index) => new ChartBuilder(site.study.id, { subjectId: `S-${1001 + index}` }),
    );
    await coordinator.pushItems(charts.flatMap((chart) => chart.takeItems()));
    const page = await openPhone(coordinator);
    await expect(getPatientRow(page, 'S-1001')).toBeVisible();
    await provide(page);
  },
});

/** React keeps an element's latest props on its DOM node, and each render makes a new props object. */
async function countRenderedRows(rows: Locator, action: () => Promise<void>) {
  const seenProps = await rows.page().evaluateHandle(() => new Set<unknown>());
  const collectProps = () =>
    rows.evaluateAll((elements, props) => {
      for (const [key, value] of elements.flatMap((element) => Object.entries(element))) {
        if (key.startsWith('__reactProps')) props.add(value);
      }
      return props.size;
    }, seenProps);

  const countBefore = await collectProps();
  await action();
  return (await collectProps()) - countBefore;
}

async function searchPatients(page: Page, query: string, expectedCount: number) {
  await page.getByRole('searchbox', { name: 'Search patients' }).fill(query);
  await expect(page.getByRole('heading', { name: `On study · ${expectedCount}` })).toBeVisible();
}

test('the Patients list mounts only the visible rows', async ({ patientsPage }) => {
  expect(await getPatientRow(patientsPage, 'S-').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('scrolling to the last patient unmounts the earlier rows', async ({ patientsPage }) => {
  await getPatientRow(patientsPage, 'S-1001').hover();

  await expect(async () => {
    await patientsPage.mouse.wheel(0, 10_000);
    expect(await getPatientRow(patientsPage, 'S-1300').count()).toBe(1);
  }).toPass();

  expect(await getPatientRow(patientsPage, 'S-').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a keystroke renders none of the rows that stay on screen', async ({ patientsPage }) => {
  await searchPatients(patientsPage, 'S-1', ROW_COUNT);

  const renderedCount = await countRenderedRows(getPatientRow(patientsPage, 'S-100'), () =>
    searchPatients(patientsPage, 'S-10', 99),
  );

  expect(renderedCount).toBe(0);
});

test('a keystroke that finds other patients renders only the visible ones', async ({ patientsPage }) => {
  await searchPatients(patientsPage, 'S-1', ROW_COUNT);

  const renderedCount = await countRenderedRows(getPatientRow(patientsPage, 'S-'), () =>
    searchPatients(patientsPage, 'S-12', 100),
  );

  expect(renderedCount).toBeGreaterThan(0);
  expect(renderedCount).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('the adverse event list mounts only the visible rows', async ({ site, coordinator, openPhone }) => {
  const chart = new ChartBuilder(site.study.id);
  for (let index = 0; index < ROW_COUNT; index += 1) chart.addAdverseEvent('Nausea', 2);
  await coordinator.pushItems(chart.takeItems());

  const page = await openPhone(coordinator, { path: `/patients/${chart.patientId}` });

  const rows = page.getByRole('button', { name: /^Nausea/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('an organ class mounts only the visible terms', async ({ site, coordinator, openPhone }) => {
  const organClass = 'Gastrointestinal disorders';
  expect(listCtcaeTerms().filter(({ socClass }) => socClass === organClass).length).toBeGreaterThan(100);
  const chart = new ChartBuilder(site.study.id);
  await coordinator.pushItems(chart.takeItems());
  const page = await openPhone(coordinator, { path: `/forms/adverse-event?patientId=${chart.patientId}` });

  await page.getByRole('button', { name: organClass }).click();

  const rows = page.getByRole('button', { name: /Grades?\s\d/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
