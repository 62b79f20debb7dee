import { type Page } from '@playwright/test';

import { ChartBuilder } from '../dev/seed/chart-builder';
import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton } from './support/page-steps';

async function saveOnsetDate(phone: Page, date: string) {
  await tapButton(phone, 'Edit');
  await tapButton(phone, /^Onset/);
  await phone.getByLabel('Calendar').fill(date);
  await tapButton(phone, 'Done');
  await tapButton(phone, 'Save changes');
}

test('a date goes back and forth unchanged between phones at UTC+14 and UTC−11', async ({
  site,
  coordinator,
  openPhone,
}) => {
  const chart = new ChartBuilder(site.study.id);
  const toxicityId = chart.addAdverseEvent('Nausea', 2, { onsetDate: '2024-03-10' });
  await coordinator.pushItems(chart.takeItems());
  const path = `/patients/${chart.patientId}/adverse-events/${toxicityId}`;
  const easternPhone = await openPhone(coordinator, { path, timezoneId: 'Pacific/Kiritimati' });
  const westernPhone = await openPhone(site.admin, { path, timezoneId: 'Pacific/Pago_Pago' });

  await saveOnsetDate(easternPhone, '2024-03-01');
  await expect(getVisibleText(westernPhone, '01 Mar 2024').first()).toBeVisible();

  await saveOnsetDate(westernPhone, '2023-12-31');
  await expect(getVisibleText(easternPhone, '31 Dec 2023').first()).toBeVisible();
});
