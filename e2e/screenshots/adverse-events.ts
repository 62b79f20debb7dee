import { type Page } from '@playwright/test';

import { ChartBuilder, getPastDate } from '../../dev/seed/chart-builder';
import { captureScene } from '../support/capture-scene';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/page-steps';

const LONGEST_TERM = 'Neoplasms benign, malignant and unspecified (incl cysts and polyps) - Other, specify';

async function captureSheet(phone: Page, buttonName: string | RegExp, sceneName: string): Promise<void> {
  await tapButton(phone, buttonName);
  await captureScene(phone, sceneName);
  await tapButton(phone, 'Cancel');
}

test('term picker and editor', async ({ openPhone, sampleSite }) => {
  const path = `/patients/${sampleSite.getPatientId('S-024')}`;
  const phone = await openPhone(sampleSite.members.coordinator, { path });
  const searchField = phone.getByRole('searchbox', { name: 'Search terms' });
  await expect(phone.getByText('No adverse events')).toBeVisible();
  await captureScene(phone, 'ae-list-empty');

  await tapButton(phone, 'Add AE');
  await captureScene(phone, 'ae-terms');
  await tapButton(phone, /^Cardiac disorders/);
  await captureScene(phone, 'ae-terms-organ-class');
  await searchField.fill('zzzzzz');
  await captureScene(phone, 'ae-terms-no-match');
  await searchField.fill('neutropenia');
  await captureScene(phone, 'ae-terms-search');

  await searchField.fill('nausea');
  await tapButton(phone, /^Nausea/);
  await phone.getByRole('radio', { name: /^Grade 2/ }).click();
  await phone.getByRole('radio', { name: 'Possible' }).click();
  await captureScene(phone, 'ae-editor');

  await tapButton(phone, 'Change term');
  await searchField.fill(LONGEST_TERM);
  await tapButton(phone, /^Neoplasms.*Other, specify/);
  await tapButton(phone, 'Save adverse event');
  await captureScene(phone, 'ae-editor-errors');
  await phone.getByRole('radio', { name: /^Grade 5/ }).click();
  await captureScene(phone, 'ae-editor-grade-5');
  await tapButton(phone, 'Confirm grade 5');
  await tapButton(phone, /^Onset/);
  await tapButton(phone, 'Yesterday');
  await phone.getByRole('radio', { name: 'Today' }).click();
  await captureScene(phone, 'ae-editor-serious');
  await tapButton(phone, /^More details/);
  await phone.getByRole('checkbox', { name: 'Present at baseline' }).click();
  await captureScene(phone, 'ae-editor-more-details');
});

test('list and detail', async ({ openPhone, sampleSite }) => {
  const path = `/patients/${sampleSite.getPatientId('S-014')}`;
  const phone = await openPhone(sampleSite.members.admin, { path });
  await phone.getByRole('switch', { name: 'Show struck' }).click();
  await captureScene(phone, 'ae-list');
  await tapButton(phone, /^Headache/);
  await captureScene(phone, 'ae-detail-struck');
  await captureSheet(phone, 'Enter again', 'ae-enter-again');
  await tapButton(phone, 'Back');
  await tapButton(phone, /^Nausea/);
  await captureSheet(phone, 'Reopen', 'ae-reopen');
  await tapButton(phone, 'Back');

  await tapButton(phone, 'Add AE');
  await tapButton(phone, 'Mucositis oral');
  await captureScene(phone, 'ae-duplicate-term');
  await tapButton(phone, /^Add a grade/);
  await captureScene(phone, 'ae-new-grade');
  await tapButton(phone, 'Close');

  await tapButton(phone, /^Mucositis oral/);
  await captureScene(phone, 'ae-detail');
  await captureSheet(phone, /^Strike score: grade 2/, 'ae-strike-score');
  await captureSheet(phone, 'Mark resolved', 'ae-resolve');
  await captureSheet(phone, 'Add comment', 'ae-comment');
  await tapButton(phone, 'Edit');
  await captureScene(phone, 'ae-edit-locked-attribution');
});

test('serious event', async ({ openPhone, sampleSite }) => {
  const path = `/patients/${sampleSite.getPatientId('S-021')}`;
  const phone = await openPhone(sampleSite.members.investigator, { path });
  await tapButton(phone, /^Sepsis/);
  await captureScene(phone, 'ae-detail-serious');
  await captureSheet(phone, 'Mark reported', 'ae-report');
  await captureSheet(phone, 'Confirm', 'ae-confirm-attribution');
});

test('death after a report', async ({ openPhone, site, coordinator }) => {
  const chart = new ChartBuilder(site.study.id);
  chart.addAdverseEvent('Fatigue', 2, { onsetDate: getPastDate(9) });
  chart.addAdverseEvent('Sepsis', 4, {
    onsetDate: getPastDate(4),
    serious: true,
    seriousCriteria: ['hospitalization'],
    awareAt: `${getPastDate(4)}T12:00:00Z`,
    reportedAt: `${getPastDate(4)}T16:30:00Z`,
  });
  await coordinator.pushItems(chart.takeItems());
  const phone = await openPhone(coordinator, { path: `/patients/${chart.patientId}` });
  await tapButton(phone, /^Sepsis/);
  await tapButton(phone, 'New grade');
  await phone.getByRole('radio', { name: /^Grade 5/ }).click();
  await tapButton(phone, 'Confirm grade 5');
  await captureScene(phone, 'ae-new-grade-death');

  await tapButton(phone, 'Save grade');
  await captureScene(phone, 'ae-detail-fatal');
  await captureSheet(phone, /^Strike score: grade 5/, 'ae-strike-grade-5');
  await tapButton(phone, 'Back');
  await captureScene(phone, 'ae-list-fatal');
  await tapButton(phone, 'Back');
  await captureScene(phone, 'patients-fatal');
});

test('long, inconsistent and unsent event', async ({ openPhone, site, coordinator }) => {
  const chart = new ChartBuilder(site.study.id);
  const toxicityId = chart.addAdverseEvent(LONGEST_TERM, 3, {
    verbatimTerm: 'EBV-positive post-transplant lymphoproliferative disorder',
    onsetDate: getPastDate(9),
  });
  chart.addScore(toxicityId, 5, getPastDate(1));
  await coordinator.pushItems(chart.takeItems());
  const phone = await openPhone(coordinator, { path: `/patients/${chart.patientId}` });
  await tapButton(phone, /^EBV-positive/);
  await captureScene(phone, 'ae-detail-inconsistent');

  await phone.context().setOffline(true);
  await tapButton(phone, 'Edit');
  await tapButton(phone, 'Save changes');
  await captureScene(phone, 'ae-detail-unsent');
  await tapButton(phone, 'Back');
  await captureScene(phone, 'ae-list-unsent');
});

test('unavailable screens', async ({ openPhone, sampleSite }) => {
  const patientId = sampleSite.getPatientId('S-014');
  const phone = await openPhone(sampleSite.members.monitor, {
    path: `/forms/adverse-event?patientId=${patientId}`,
  });
  await expect(phone.getByText('Monitors can read records')).toBeVisible();
  await captureScene(phone, 'ae-no-permission');

  await phone.goto(`/patients/${patientId}/adverse-events/missing`);
  await expect(phone.getByText('Record not on this phone')).toBeVisible();
  await captureScene(phone, 'ae-missing');
});

test('event entered again', async ({ openPhone, sampleSite }) => {
  const path = `/patients/${sampleSite.getPatientId('S-014')}`;
  const phone = await openPhone(sampleSite.members.coordinator, { path });
  await phone.getByRole('switch', { name: 'Show struck' }).click();
  await tapButton(phone, /^Headache/);
  await tapButton(phone, 'Enter again');
  await tapButton(phone, /^S-001/);
  await captureScene(phone, 'ae-enter-again-form');
});
