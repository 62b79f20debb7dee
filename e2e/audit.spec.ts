import { formatDate } from '@graftline/clinical';
import type { Page } from '@playwright/test';

import { getPastDate } from '../dev/seed/chart-builder';
import { updateToxicity } from '../dev/seed/review-steps';
import { expect } from './support/fixtures';
import { fillFields, getVisibleText, readStorage, tapButton, tapSheetButton } from './support/page-steps';
import { getAuditEntry, test } from './support/review-fixtures';

async function strikeScoreByLongPress(phone: Page) {
  await phone.getByRole('group', { name: /^Grade 2/ }).click({ delay: 900 });
  await fillFields(phone, { Reason: 'wrong patient' });
  await tapSheetButton(phone, 'Strike score');
  await expect(phone.getByRole('dialog')).toBeHidden();
}

test('acceptance 4: a struck score is crossed out, and the trail lists the strike with user and time', async ({
  openPhone,
  coordinator,
  nausea,
}) => {
  const phone = await openPhone(coordinator, { path: nausea.path, timezoneId: 'Asia/Kolkata' });

  await strikeScoreByLongPress(phone);

  const scoreDate = phone.getByRole('group', { name: /^Grade 2/ }).getByText(formatDate(getPastDate(5)));
  await expect(scoreDate).toHaveCSS('text-decoration-line', 'line-through');
  await tapButton(phone, 'Audit trail');
  await expect(getAuditEntry(phone, 'Score struck')).toHaveAccessibleName(
    /Grade 2.*Reason: wrong patient, Coordinator · \d\d:\d\d UTC\+5:30/,
  );
});

test('an offline strike is in the trail as waiting until it has synced', async ({
  openPhone,
  coordinator,
  nausea,
}) => {
  const phone = await openPhone(coordinator, { path: nausea.path });
  await expect(phone.getByRole('heading', { name: 'Nausea' })).toBeVisible();
  await phone.context().setOffline(true);
  await strikeScoreByLongPress(phone);
  await tapButton(phone, 'Audit trail');
  await expect(getAuditEntry(phone, 'Score struck')).toContainText('Waiting to sync');

  await phone.context().setOffline(false);

  await expect(getAuditEntry(phone, 'Adverse event added')).toBeVisible();
  await expect(getAuditEntry(phone, 'Score struck')).not.toContainText('Waiting to sync');
});

test('a trail that was opened before is readable after an offline restart', async ({
  openPhone,
  coordinator,
  nausea,
}) => {
  const phone = await openPhone(coordinator, { path: nausea.path });
  await tapButton(phone, 'Audit trail');
  await expect.poll(() => readStorage(phone)).toContain('chainHash');

  await phone.context().setOffline(true);
  await phone.reload();

  await expect(getAuditEntry(phone, 'Adverse event added')).toBeVisible();
  await expect(getVisibleText(phone, 'No connection. Showing the copy saved')).toBeVisible();
});

test('an open trail shows a new conflict with both values and both authors', async ({
  openPhone,
  site,
  coordinator,
  nausea,
}) => {
  const phone = await openPhone(coordinator, { path: nausea.path });
  await tapButton(phone, 'Audit trail');
  await expect(getAuditEntry(phone, 'Adverse event added')).toBeVisible();
  const previousValues = { onsetDate: getPastDate(5) };

  await updateToxicity(coordinator, nausea.toxicityId, {
    previousValues,
    payload: { onsetDate: getPastDate(6) },
  });
  await updateToxicity(site.admin, nausea.toxicityId, {
    previousValues,
    payload: { onsetDate: getPastDate(7) },
  });

  const conflict = getAuditEntry(phone, 'Onset date changed on two phones');
  await expect(conflict).toContainText(`${formatDate(getPastDate(6))} → ${formatDate(getPastDate(7))}`);
  await expect(conflict).toContainText(/Coordinator had entered.*Site Administrator/);
});

test('an edit in Activity opens its record', async ({ openPhone, coordinator, nausea }) => {
  const phone = await openPhone(coordinator, { path: '/activity' });

  await tapButton(phone, /^Nausea added S-001 · Coordinator.*Grade 2/);

  await expect(phone).toHaveURL(nausea.path);
  await expect(phone.getByRole('tab', { name: 'Activity' })).toHaveAttribute('aria-selected', 'true');
});

test('Back from a study opened in Activity returns to Activity', async ({ openPhone, coordinator }) => {
  const phone = await openPhone(coordinator, { path: '/activity' });
  await tapButton(phone, /^Study added/);

  await tapButton(phone, 'Back');

  await expect(phone).toHaveURL('/activity');
});

test('scrolling Activity loads the earlier pages', async ({ openPhone, coordinator, nausea }) => {
  for (let index = 0; index < 110; index++) nausea.chart.addComment(nausea.toxicityId, `Note ${index}`);
  await coordinator.pushItems(nausea.chart.takeItems());
  const phone = await openPhone(coordinator, { path: '/activity' });
  await phone
    .getByRole('button', { name: /^Comment added/ })
    .first()
    .hover();

  await expect(async () => {
    await phone.mouse.wheel(0, 5000);
    await expect(phone.getByText('Site created')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
