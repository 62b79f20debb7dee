import { ChartBuilder, getPastDate } from '../../dev/seed/chart-builder';
import { captureScene } from '../support/capture-scene';
import { expect, test } from '../support/fixtures';
import { fillFields, tapButton, tapSheetButton } from '../support/page-steps';

test('acute GVHD form', async ({ sampleSite, openPhone }) => {
  const path = `/forms/acute-assessment?patientId=${sampleSite.getPatientId('S-014')}`;
  const page = await openPhone(sampleSite.members.coordinator, { path });
  await expect(page.getByText('No grade')).toBeVisible();
  await captureScene(page, 'acute-form-empty');

  await page.getByLabel('Rash area').fill('30');
  await page.getByLabel('Stool volume').fill('1200');
  await captureScene(page, 'acute-form');

  await page.getByRole('button', { name: 'Save assessment' }).click();
  await captureScene(page, 'acute-form-partial');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await page.getByRole('button', { name: 'Add a child’s weight' }).click();
  await page.getByLabel('Total bilirubin').fill('160');
  await captureScene(page, 'acute-form-invalid');

  await page.getByRole('button', { name: 'By region' }).click();
  await page.getByRole('radiogroup', { name: 'Head' }).getByRole('radio', { name: 'Half' }).click();
  await page.getByRole('radiogroup', { name: 'Back' }).getByRole('radio', { name: 'Whole' }).click();
  await captureScene(page, 'acute-form-regions');
});

test('chronic GVHD form', async ({ sampleSite, openPhone }) => {
  const path = `/forms/chronic-assessment?patientId=${sampleSite.getPatientId('C-103')}`;
  const page = await openPhone(sampleSite.members.coordinator, { path });
  for (const name of ['Skin score 1', 'Mouth score 0', 'Eyes score 2']) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('button', { name: /^Score 2, Eyes/ }).click();
  await captureScene(page, 'chronic-form');

  await page.getByLabel('FEV1', { exact: true }).fill('52');
  await page.getByRole('button', { name: 'Lungs: Done' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'chronic-form-lungs');

  await page.getByRole('checkbox', { name: 'Lungs: Entirely from another cause' }).click();
  await page.getByRole('button', { name: 'Rest are 0' }).click();
  await captureScene(page, 'chronic-form-complete');
});

for (const { kind, subjectId } of [
  { kind: 'acute', subjectId: 'S-014' },
  { kind: 'chronic', subjectId: 'C-103' },
]) {
  test(`${kind} GVHD segment and detail`, async ({ sampleSite, openPhone }) => {
    const path = `/patients/${sampleSite.getPatientId(subjectId)}`;
    const page = await openPhone(sampleSite.members.coordinator, { path });
    await page.getByRole('tab', { name: `${kind} GVHD` }).click();
    await captureScene(page, `${kind}-segment`);

    await page
      .getByRole('button', { name: /^Visit on/ })
      .first()
      .click();
    await expect(page.getByRole('button', { name: 'Strike assessment' })).toBeVisible();
    await captureScene(page, `${kind}-detail`);

    // Later scenes share the sample site, so the strike must not reach the server.
    await page.context().setOffline(true);
    await tapButton(page, 'Strike assessment');
    await fillFields(page, { Reason: 'Wrong value' });
    await tapSheetButton(page, 'Strike assessment');
    await tapButton(page, 'Replace');
    await captureScene(page, `${kind}-form-replacement`);
  });
}

test('GVHD segments with struck and with many assessments', async ({ site, coordinator, openPhone }) => {
  const chart = new ChartBuilder(site.study.id);
  const struckId = chart.addAcuteAssessment(getPastDate(3), { bilirubinMgDl: 16 });
  chart.strikeRecord('acuteAssessments', struckId, 'wrong patient');
  for (let weeksAgo = 0; weeksAgo < 100; weeksAgo += 1) {
    chart.addChronicAssessment(getPastDate(weeksAgo * 7), { skin: weeksAgo % 4, mouth: weeksAgo % 2 });
  }
  await coordinator.pushItems(chart.takeItems());
  const page = await openPhone(coordinator, { path: `/patients/${chart.patientId}` });

  await page.getByRole('tab', { name: 'Chronic GVHD' }).click();
  await captureScene(page, 'chronic-segment-long');

  await page.getByRole('tab', { name: 'Acute GVHD' }).click();
  await page.getByRole('switch', { name: 'Show struck' }).click();
  await captureScene(page, 'acute-segment-struck');

  await page.getByRole('button', { name: /wrong patient/ }).click();
  await captureScene(page, 'acute-detail-struck');
});
