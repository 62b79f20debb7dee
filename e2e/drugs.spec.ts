import { formatDate } from '@graftline/clinical';
import { type Page } from '@playwright/test';

import { ChartBuilder, getPastDate } from '../dev/seed/chart-builder';
import { expect, test as baseTest } from './support/fixtures';
import { chooseDate, chooseOption } from './support/page-steps';

/** The patient takes tacrolimus, 2 mg, since ten days ago. `phone` shows the Drugs segment. */
const test = baseTest.extend<{ patientPath: string; phone: Page }>({
  patientPath: async ({ site, coordinator }, provide) => {
    const chart = new ChartBuilder(site.study.id);
    chart.addDrugCourse({ drug: 'Tacrolimus', dose: 2, startDate: getPastDate(10) });
    await coordinator.pushItems(chart.takeItems());
    await provide(`/patients/${chart.patientId}`);
  },
  phone: async ({ openPhone, coordinator, patientPath }, provide) => {
    const phone = await openPhone(coordinator, { path: patientPath });
    await phone.getByRole('tab', { name: 'Drugs' }).click();
    await provide(phone);
  },
});

function getCourseCard(phone: Page, drug = 'Tacrolimus') {
  return phone.getByRole('button', { name: new RegExp(`^${drug} \\d`) });
}

async function enterDrug(phone: Page, drug: string, dose: string) {
  await phone.getByRole('button', { name: 'Add drug' }).click();
  await phone.getByRole('button', { name: drug, exact: true }).click();
  await phone.getByLabel('Dose', { exact: true }).fill(dose);
  await chooseOption(phone, 'Unit', 'mg');
  await chooseOption(phone, 'Route', 'Oral');
  await chooseOption(phone, 'Frequency', 'Once daily');
}

async function changeDose(phone: Page, dose: string) {
  await phone.getByRole('button', { name: 'Change dose' }).click();
  await phone.getByLabel('Dose', { exact: true }).fill(dose);
  await phone.getByRole('radio', { name: 'Level high' }).click();
  await phone.getByRole('button', { name: 'Save dose' }).click();
  await expect(getCourseCard(phone)).toHaveAccessibleName(new RegExp(`^Tacrolimus ${dose} mg`));
}

async function strikeAsDuplicate(phone: Page, submitLabel: string) {
  await phone.getByRole('radio', { name: 'Duplicate' }).click();
  await phone.getByRole('dialog').getByRole('button', { name: submitLabel, exact: true }).click();
}

test('acceptance 12: a change from 2 to 1.5 mg shows both entries and is in the audit trail', async ({
  phone,
}) => {
  await changeDose(phone, '1.5');

  await expect(getCourseCard(phone).getByText('1.5 mg', { exact: true })).toBeVisible();
  await expect(getCourseCard(phone).getByText('2 mg', { exact: true })).toBeVisible();
  await expect(getCourseCard(phone)).not.toContainText('Waiting to sync');
  await getCourseCard(phone).click();
  await phone.getByRole('button', { name: 'Audit trail' }).click();
  await expect(phone.getByRole('group', { name: /^Dose changed/ })).toContainText(
    /2 mg → 1\.5 mg.*Reason: Level high.*Coordinator/,
  );
});

test('two offline phones that change one dose end with both entries and one current dose', async ({
  phone,
  site,
  openPhone,
  patientPath,
}) => {
  const secondPhone = await openPhone(site.admin, { path: patientPath });
  await secondPhone.getByRole('tab', { name: 'Drugs' }).click();
  await phone.context().setOffline(true);
  await secondPhone.context().setOffline(true);
  await changeDose(phone, '1.5');
  await changeDose(secondPhone, '1');

  await phone.context().setOffline(false);
  await expect(getCourseCard(phone)).not.toContainText('Waiting to sync');
  await secondPhone.context().setOffline(false);

  for (const page of [phone, secondPhone]) {
    await getCourseCard(page).click();
    await expect(page.getByRole('group', { name: /^1\.5 mg, replaced/ })).toBeVisible();
    await expect(page.getByRole('group', { name: /, current,/ })).toHaveText([/^1 mg/]);
  }
});

test('a new course keeps every field of the form', async ({ phone }) => {
  await enterDrug(phone, 'Sirolimus', '1,5');
  await phone.getByLabel('Target trough').fill('3–12 ng/mL');
  await chooseDate(phone, 'Start date', getPastDate(3));
  await chooseDate(phone, 'Stop date', getPastDate(-30));
  await phone.getByLabel('Notes').fill('Taken with breakfast');
  await phone.getByRole('button', { name: 'Save drug' }).click();

  const card = getCourseCard(phone, 'Sirolimus');
  await expect(card).toContainText(`Stops ${formatDate(getPastDate(-30))}`);
  await expect(card).not.toContainText(/Waiting to sync|Not accepted/);
  await card.click();
  await expect(phone.getByText(formatDate(getPastDate(3)), { exact: true })).toBeVisible();
  await expect(phone.getByRole('group', { name: /^1\.5 mg, current/ })).toContainText(
    'Oral · Once daily · Trough 3–12 ng/mL Notes: Taken with breakfast',
  );
});

test('a dose of 1,200 gets a message', async ({ phone }) => {
  await enterDrug(phone, 'Sirolimus', '1,200');
  await phone.getByRole('button', { name: 'Save drug' }).click();

  await expect(phone.getByText('1,200 can be read two ways. Enter 1.2 or 1200.')).toBeVisible();
});

test('adding a drug that the patient already takes asks first', async ({ phone }) => {
  await enterDrug(phone, 'Tacrolimus', '1');
  await phone.getByRole('button', { name: 'Save drug' }).click();
  await phone.getByRole('button', { name: 'Add second course' }).click();

  await expect(getCourseCard(phone)).toHaveCount(2);
});

test('a stopped course moves to Past, where its stop date can be corrected', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Stop: Tacrolimus' }).click();
  await phone.getByRole('button', { name: 'Save stop date' }).click();
  await expect(phone.getByRole('heading', { name: 'Past · 1' })).toBeVisible();

  await getCourseCard(phone).click();
  await phone.getByRole('button', { name: 'Edit stop date' }).click();
  await chooseDate(phone, 'Stop date', getPastDate(2));
  await phone.getByRole('button', { name: 'Save stop date' }).click();
  await phone.getByRole('button', { name: 'Back' }).click();

  await expect(getCourseCard(phone)).toContainText(`Stopped ${formatDate(getPastDate(2))}`);
});

test('striking the latest dose makes the previous one current', async ({ phone }) => {
  await changeDose(phone, '15');
  await getCourseCard(phone).click();

  await phone.getByRole('button', { name: 'Strike dose: 15 mg' }).click();
  await strikeAsDuplicate(phone, 'Strike dose');

  await expect(phone.getByRole('group', { name: /^15 mg, struck/ })).toContainText('Duplicate');
  await expect(phone.getByRole('group', { name: /^2 mg, current/ })).toBeVisible();
});

test('striking a course strikes all of its entries', async ({ phone }) => {
  await changeDose(phone, '1.5');
  await getCourseCard(phone).click();

  await phone.getByRole('button', { name: 'Strike course' }).click();
  await strikeAsDuplicate(phone, 'Strike course');

  await expect(phone.getByRole('group', { name: /mg, struck/ })).toHaveCount(2);
});

test('a monitor sees a course with no control that writes', async ({ site, openPhone, patientPath }) => {
  const phone = await openPhone(await site.addMember('monitor'), { path: patientPath });
  const writeControls = phone.getByRole('button', { name: /^(Add drug|Change dose|Stop|Strike)/ });

  await phone.getByRole('tab', { name: 'Drugs' }).click();
  await expect(getCourseCard(phone)).toBeVisible();
  await expect(writeControls).toHaveCount(0);

  await getCourseCard(phone).click();
  await expect(phone.getByRole('group', { name: /^2 mg/ })).toBeVisible();
  await expect(writeControls).toHaveCount(0);
});
