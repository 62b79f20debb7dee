import { ChartBuilder, getPastDate } from '../../dev/seed/chart-builder';
import { captureScene } from '../support/capture-scene';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/page-steps';

test('drug segment and its forms', async ({ sampleSite, openPhone }) => {
  const page = await openPhone(sampleSite.members.coordinator, {
    path: `/patients/${sampleSite.getPatientId('S-014')}`,
  });
  await page.getByRole('tab', { name: 'Drugs' }).click();
  await captureScene(page, 'drugs-segment');

  await page.getByRole('button', { name: 'Stop: Tacrolimus' }).click();
  await captureScene(page, 'drugs-stop');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Change dose: Tacrolimus' }).click();
  await captureScene(page, 'drugs-change');
});

test('first drug of a patient', async ({ site, coordinator, openPhone }) => {
  const chart = new ChartBuilder(site.study.id);
  await coordinator.pushItems(chart.takeItems());
  const page = await openPhone(coordinator, { path: `/patients/${chart.patientId}` });
  await page.getByRole('tab', { name: 'Drugs' }).click();
  await captureScene(page, 'drugs-empty');

  await page.getByRole('button', { name: 'Add drug' }).click();
  await captureScene(page, 'drugs-form');

  await page.getByRole('button', { name: 'Tacrolimus' }).click();
  await page.getByLabel('Dose', { exact: true }).fill('1,200');
  await page.getByRole('button', { name: 'Frequency:' }).click();
  await page.getByRole('menuitem', { name: 'Other', exact: true }).click();
  await page.getByRole('button', { name: 'Save drug' }).click();
  await expect(page.getByText('Enter the frequency in words.')).toBeVisible();
  await captureScene(page, 'drugs-form-invalid');
});

test('a taper with a long name, a change of unit, a struck dose and a planned one', async ({
  site,
  coordinator,
  openPhone,
}) => {
  const chart = new ChartBuilder(site.study.id, { transplantDate: getPastDate(70) });
  const courseId = chart.addDrugCourse({
    drug: 'Methylprednisolone sodium succinate',
    unit: 'mg/kg',
    route: 'Intravenous',
    frequency: 'Once daily',
    startDate: getPastDate(40),
    notes: 'Started for grade III acute GVHD of the gut.',
  });
  chart.addDoseChange(
    courseId,
    120,
    getPastDate(30),
    'Switched to a fixed dose before discharge from the ward',
    { unit: 'mg' },
  );
  chart.addDoseChange(courseId, 80, getPastDate(20), 'Taper');
  const wrongEntryId = chart.addDoseChange(courseId, 600, getPastDate(9));
  chart.addDoseChange(courseId, 60, getPastDate(9), 'Taper');
  chart.strikeRecord('drugCourses', wrongEntryId, 'Wrong dose');
  chart.addDoseChange(courseId, 40, getPastDate(-5), 'Taper');
  chart.addDrugCourse({ drug: 'Ruxolitinib', dose: 10, startDate: getPastDate(-2) });
  chart.addDrugCourse({
    drug: 'Mycophenolate mofetil',
    dose: 1000,
    startDate: getPastDate(70),
    stopDate: getPastDate(42),
  });
  chart.strikeRecord('drugCourses', chart.addDrugCourse({ drug: 'Sirolimus' }), 'Wrong patient');
  await coordinator.pushItems(chart.takeItems());

  const page = await openPhone(coordinator, { path: `/patients/${chart.patientId}` });
  await page.getByRole('tab', { name: 'Drugs' }).click();
  await captureScene(page, 'drugs-taper');

  await page.getByRole('button', { name: /^Mycophenolate/ }).scrollIntoViewIfNeeded();
  await page.getByRole('switch', { name: 'Show struck' }).click();
  await page.getByRole('button', { name: /^Sirolimus/ }).scrollIntoViewIfNeeded();
  await captureScene(page, 'drugs-past');

  await page.goto(`/patients/${chart.patientId}/drug-courses/${courseId}`);
  await expect(page.getByRole('heading', { name: 'Doses' })).toBeVisible();
  await captureScene(page, 'drugs-course');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Change dose' }).click();
  await tapButton(page, /^From/);
  await tapButton(page, 'Today');
  await page.getByLabel('Dose', { exact: true }).fill('50');
  await captureScene(page, 'drugs-change-before-planned');
  await page.getByRole('button', { name: 'Save dose' }).click();
  await captureScene(page, 'drugs-course-offline');

  await page.getByRole('button', { name: 'Strike course' }).click();
  await captureScene(page, 'drugs-strike-course');
});
