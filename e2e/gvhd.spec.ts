import { type Page } from '@playwright/test';

import { ChartBuilder, getPastDate } from '../dev/seed/chart-builder';
import { type TestMember } from '../dev/seed/test-site';
import { expect, test as baseTest } from './support/fixtures';
import { tapButton } from './support/page-steps';

interface GvhdFixtures {
  /** Patient S-001, on Day +100. Records added before `openSegment` are on the server when the app opens. */
  chart: ChartBuilder;
  openSegment(name: 'Acute GVHD' | 'Chronic GVHD', member?: TestMember): Promise<Page>;
}

const test = baseTest.extend<GvhdFixtures>({
  chart: ({ site }, provide) =>
    provide(new ChartBuilder(site.study.id, { transplantDate: getPastDate(100) })),
  openSegment: ({ chart, coordinator, openPhone }, provide) =>
    provide(async (name, member = coordinator) => {
      await coordinator.pushItems(chart.takeItems());
      const page = await openPhone(member);
      await page.getByRole('button', { name: /^S-001/ }).click();
      await page.getByRole('tab', { name }).click();
      return page;
    }),
});

async function openReplacement(page: Page) {
  await page.getByRole('switch', { name: 'Show struck' }).click();
  await tapButton(page, /Struck by/);
  await tapButton(page, 'Replace');
}

function getBanner(page: Page) {
  return page.getByRole('status', { name: /Overall|Global severity/ });
}

test('acceptance 6: a 30% rash and 1200 mL of stool are skin 2, GI 2 and Grade III', async ({
  openSegment,
}) => {
  const page = await openSegment('Acute GVHD');
  await tapButton(page, 'Assess');

  await page.getByLabel('Rash area').fill('30');
  await page.getByLabel('Stool volume').fill('1200');

  await expect(page.getByRole('status', { name: 'Skin: Stage 2' })).toBeVisible();
  await expect(page.getByRole('status', { name: 'GI tract: Stage 2' })).toBeVisible();
  await expect(getBanner(page)).toContainText('Grade III');
});

test('acceptance 7: bilirubin of 16 mg/dL is Grade IV', async ({ openSegment }) => {
  const page = await openSegment('Acute GVHD');
  await tapButton(page, 'Assess');

  await page.getByLabel('Total bilirubin').fill('16');

  await expect(getBanner(page)).toContainText('Grade IV');
});

// The banner's scale spells out every severity, so these two tests read its accessible name.
test('acceptance 8: lungs at 1 and all other organs at 0 are Moderate', async ({ openSegment }) => {
  const page = await openSegment('Chronic GVHD');
  await tapButton(page, 'Assess');

  await page.getByRole('radio', { name: 'Lungs score 1' }).click();
  await tapButton(page, 'Rest are 0');

  await expect(getBanner(page)).toHaveAccessibleName(/: Moderate\. Set by lungs, score 1\.$/);
});

test('acceptance 9: skin and mouth at 1 are Mild', async ({ openSegment }) => {
  const page = await openSegment('Chronic GVHD');
  await tapButton(page, 'Assess');

  await page.getByRole('radio', { name: 'Skin score 1' }).click();
  await page.getByRole('radio', { name: 'Mouth score 1' }).click();

  await expect(getBanner(page)).toHaveAccessibleName(/: Mild\. Set by skin and mouth/);
});

test('a double tap on a score does not score the next organ', async ({ openSegment }) => {
  const page = await openSegment('Chronic GVHD');
  await tapButton(page, 'Assess');

  await page.getByRole('radio', { name: 'Skin score 2' }).dblclick();

  await expect(getBanner(page)).toContainText('1 of 8 organs scored');
});

test('a saved acute grade appears on the Patients list of another phone', async ({
  openSegment,
  openPhone,
  site,
}) => {
  const page = await openSegment('Acute GVHD');
  await tapButton(page, 'Assess');
  await page.getByLabel('Rash area').fill('30');
  await page.getByLabel('Total bilirubin').fill('1,6');
  await page.getByLabel('Stool volume').fill('1,200');

  await tapButton(page, 'Save assessment');
  await tapButton(page, 'Back');

  for (const phone of [page, await openPhone(site.admin)]) {
    await expect(phone.getByRole('button', { name: /^S-001/ })).toContainText('aGVHD III');
  }
});

test('a partial chronic assessment stays marked on another phone', async ({ openSegment, site }) => {
  const page = await openSegment('Chronic GVHD');
  await tapButton(page, 'Assess');
  await page.getByLabel('FEV1', { exact: true }).fill('35');

  await tapButton(page, 'Save assessment');
  await tapButton(page, 'Save as partial');

  const otherPhone = await openSegment('Chronic GVHD', site.admin);
  await expect(otherPhone.getByRole('button', { name: 'Lungs 3 · FEV1 35% Severe Partial' })).toBeVisible();
});

test('striking the latest assessment makes the previous one current', async ({ chart, openSegment }) => {
  chart.addAcuteAssessment(getPastDate(7), { skinBsaPct: 10, bilirubinMgDl: 1, stoolMlDay: 0 });
  chart.addAcuteAssessment(getPastDate(0), { bilirubinMgDl: 16 });
  const page = await openSegment('Acute GVHD');
  await tapButton(page, /Bilirubin 16/);

  await tapButton(page, 'Strike assessment');
  await page.getByRole('textbox', { name: 'Reason' }).fill('wrong patient');
  await page.getByRole('dialog').getByRole('button', { name: 'Strike assessment' }).click();
  await tapButton(page, 'Back');

  await expect(page.getByRole('heading', { name: /^Current/ })).toHaveText(
    'Current: Grade I Maximum: Grade I',
  );
});

test('the replacement of a struck acute assessment has its date', async ({ chart, openSegment }) => {
  chart.strikeRecord(
    'acuteAssessments',
    chart.addAcuteAssessment(getPastDate(7), { bilirubinMgDl: 16 }),
    'Wrong value',
  );
  const page = await openSegment('Acute GVHD');

  await openReplacement(page);
  await page.getByLabel('Total bilirubin').fill('1.6');
  await tapButton(page, 'Save assessment');
  await tapButton(page, 'Save as partial');
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: /Bilirubin 1\.6/ })).toContainText('Day +93');
});

test('the replacement of a struck chronic assessment has its date', async ({ chart, openSegment }) => {
  chart.strikeRecord(
    'chronicAssessments',
    chart.addChronicAssessment(getPastDate(7), { skin: 3 }),
    'Wrong value',
  );
  const page = await openSegment('Chronic GVHD');

  await openReplacement(page);
  await tapButton(page, 'Save assessment');
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Visit on .* Day \+93\./ })).toBeVisible();
});

test('a grid of 100 visits opens on the latest and scrolls back to the first', async ({
  chart,
  openSegment,
}) => {
  for (let daysAgo = 0; daysAgo < 100; daysAgo += 1) chart.addChronicAssessment(getPastDate(daysAgo), {});
  const page = await openSegment('Chronic GVHD');
  const latestVisit = page.getByRole('button', { name: /^Visit on .* Day \+100\./ });
  await expect(latestVisit).toBeInViewport();

  await latestVisit.hover();
  await page.mouse.wheel(-10_000, 0);

  await expect(page.getByRole('button', { name: /^Visit on .* Day \+1\./ })).toBeInViewport();
});

test('a monitor sees assessments but no Assess button', async ({ chart, openSegment, site }) => {
  chart.addAcuteAssessment(getPastDate(0), { skinBsaPct: 10 });

  const page = await openSegment('Acute GVHD', await site.addMember('monitor'));

  await expect(page.getByText('Rash 10%')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Assess', exact: true })).toBeHidden();
});
