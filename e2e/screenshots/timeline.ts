import {
  getDefinedGrades,
  listCommonTransplantTerms,
  listCtcaeTerms,
  requiresVerbatimTerm,
} from '@graftline/clinical';

import { ChartBuilder, getPastDate } from '../../dev/seed/chart-builder';
import { captureScene } from '../support/capture-scene';
import { expect, test } from '../support/fixtures';

const FOLLOW_UP_DAY_COUNT = 730;
const EVENT_COUNT = 75;

function getDate(transplantDay: number): string {
  return getPastDate(FOLLOW_UP_DAY_COUNT - transplantDay);
}

/** Three episodes of each common term, then the terms with the longest names. Onsets thin out over time. */
function addAdverseEvents(chart: ChartBuilder): void {
  const commonTerms = listCommonTransplantTerms();
  const longestTerms = listCtcaeTerms()
    .filter((term) => !requiresVerbatimTerm(term))
    .sort((left, right) => right.term.length - left.term.length);

  [...commonTerms, ...commonTerms, ...commonTerms, ...longestTerms]
    .slice(0, EVENT_COUNT)
    .forEach((term, index) => {
      const [firstGrade = 1, ...laterGrades] = getDefinedGrades(term)
        .filter((grade) => grade < 5)
        .slice(0, 1 + (index % 5));
      const onsetDay = Math.round(index * 3 + index ** 2 / 12);
      const durationDays = laterGrades.length * 6 + (index % 7) * 5;
      const toxicityId = chart.addAdverseEvent(term.term, firstGrade, {
        onsetDate: getDate(onsetDay),
        resolvedDate: index % 13 === 12 ? null : getDate(onsetDay + durationDays),
      });
      laterGrades.forEach((grade, step) =>
        chart.addScore(toxicityId, grade, getDate(onsetDay + 6 * (step + 1))),
      );
    });
}

function addGvhdAndDrugs(chart: ChartBuilder): void {
  [0, 0, 10, 30, 60, 60, 30, 10, 0, 0, 0, 0, 0, 0].forEach((skinBsaPct, week) => {
    chart.addAcuteAssessment(getDate(7 + 7 * week), { skinBsaPct, bilirubinMgDl: 1, stoolMlDay: 200 });
  });
  [0, 1, 2, 3, 2, 1, 1].forEach((skin, quarter) =>
    chart.addChronicAssessment(getDate(110 + 90 * quarter), { skin }),
  );
  const tacrolimusId = chart.addDrugCourse({ startDate: getDate(-3), stopDate: getDate(400) });
  [1.5, 2.5, 2, 1, 0.5].forEach((dose, index) =>
    chart.addDoseChange(tacrolimusId, dose, getDate(10 + 14 * index ** 2)),
  );
  const prednisoneId = chart.addDrugCourse({ drug: 'Prednisone', dose: 60, startDate: getDate(290) });
  [50, 40, 30, 20, 10, 5].forEach((dose, index) =>
    chart.addDoseChange(prednisoneId, dose, getDate(400 + 21 * index)),
  );
}

test('timeline of the first month', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.coordinator, {
    path: `/patients/${sampleSite.getPatientId('S-014')}/timeline`,
  });
  await expect(page.getByText('Acute grade')).toBeVisible();
  await captureScene(page, 'timeline');

  await page.getByRole('radio', { name: '100 days' }).click();
  await captureScene(page, 'timeline-100-days');
});

test('timeline of 75 adverse events over two years', async ({ site, coordinator, openPhone }) => {
  const chart = new ChartBuilder(site.study.id, { transplantDate: getDate(0) });
  addAdverseEvents(chart);
  addGvhdAndDrugs(chart);
  await coordinator.pushItems(chart.takeItems());
  const page = await openPhone(coordinator, { path: `/patients/${chart.patientId}/timeline` });
  await expect(page.getByText('Acute grade')).toBeVisible();
  await captureScene(page, 'timeline-two-years');

  await page
    .getByRole('button', { name: /^Acute grade:/ })
    .first()
    .click();
  await captureScene(page, 'timeline-choice');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('heading', { name: 'GVHD' }).hover();
  await page.mouse.wheel(0, 10_000);
  await captureScene(page, 'timeline-two-years-end');

  await page.getByRole('radio', { name: '100 days' }).click();
  await captureScene(page, 'timeline-page');
});

test('timeline without a transplant date', async ({ site, coordinator, openPhone }) => {
  const chart = new ChartBuilder(site.study.id);
  await coordinator.pushItems(chart.takeItems());
  const page = await openPhone(coordinator, { path: `/patients/${chart.patientId}/timeline` });
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();
  await captureScene(page, 'timeline-empty');

  addGvhdAndDrugs(chart);
  await coordinator.pushItems(chart.takeItems());
  await expect(page.getByText('Acute grade')).toBeVisible();
  await captureScene(page, 'timeline-calendar');
});
