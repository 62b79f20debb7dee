import { type Page } from '@playwright/test';

import { getPastDate } from '../dev/seed/chart-builder';
import { type TestMember } from '../dev/seed/test-site';
import { expect, test as baseTest } from './support/fixtures';
import { tapButton } from './support/page-steps';
import { createChartWithMrn, pullRecords } from './support/site-records';

const MRN = '7700014';

/** The fixtures open Nausea grade 2, which the coordinator recorded two days ago with a comment. */
const test = baseTest.extend<{ eventPath: string; phone: Page }>({
  eventPath: async ({ site, coordinator }, provide) => {
    const chart = await createChartWithMrn(site, MRN);
    const toxicityId = chart.addAdverseEvent('Nausea', 2, { onsetDate: getPastDate(2) });
    chart.addComment(toxicityId, 'Ondansetron given.');
    await coordinator.pushItems(chart.takeItems());
    await provide(`/patients/${chart.patientId}/adverse-events/${toxicityId}`);
  },
  phone: async ({ openPhone, coordinator, eventPath }, provide) =>
    provide(await openPhone(coordinator, { path: eventPath })),
});

async function submitStrike(phone: Page, reason: string) {
  await phone.getByLabel('Reason', { exact: true }).fill(reason);
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: /^Strike/ })
    .click();
}

function expectOnServer(member: TestMember, records: Record<string, object[]>) {
  return expect.poll(() => pullRecords(member)).toMatchObject(records);
}

test('acceptance 5: a strike with an empty reason is blocked', async ({ phone }) => {
  await tapButton(phone, 'Strike toxicity');

  await submitStrike(phone, '');

  await expect(phone.getByText('Give a reason of at least 3 characters.')).toBeVisible();
  await tapButton(phone, 'Cancel');
  await expect(phone.getByRole('heading', { name: 'Nausea' })).toHaveCSS('text-decoration-line', 'none');
});

test('striking the only score by long press leaves no active grade', async ({ phone }) => {
  await phone.getByRole('group', { name: /^Grade 2/ }).click({ delay: 900 });

  await submitStrike(phone, 'wrong grade');

  await expect(phone.getByText('No active grade')).toBeVisible();
});

test('a struck comment stays, crossed out', async ({ phone }) => {
  await tapButton(phone, /^Strike comment/);

  await submitStrike(phone, 'wrong patient');

  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect(phone.getByText('Ondansetron given.')).toHaveCSS('text-decoration-line', 'line-through');
});

test('a struck toxicity is listed only under Show struck', async ({ phone, eventPath }) => {
  await tapButton(phone, 'Strike toxicity');
  await submitStrike(phone, 'entered twice');
  await expect(phone.getByRole('dialog')).toBeHidden();
  await phone.goto(eventPath.replace(/\/adverse-events.*/, ''));
  await expect(phone.getByText('Struck · 1')).toBeVisible();
  await expect(phone.getByText('Nausea')).toBeHidden();

  await phone.getByRole('switch', { name: 'Show struck' }).click();

  await expect(phone.getByText('Nausea')).toHaveCSS('text-decoration-line', 'line-through');
});

test('a lower grade is appended and the worst grade stays', async ({ phone }) => {
  await tapButton(phone, 'New grade');
  await phone.getByRole('radio', { name: /^Grade 1/ }).click();

  await tapButton(phone, 'Save grade');

  await expect(phone.getByRole('group', { name: /^Grade \d/ })).toHaveText([/^1/, /^2/]);
  await expect(phone.getByText(/^Worst\s*Grade 2$/)).toBeVisible();
});

test('a comment that contains the MRN is refused', async ({ phone }) => {
  await tapButton(phone, 'Add comment');
  await phone.getByRole('textbox', { name: 'Comment' }).fill(`See chart ${MRN}.`);

  await tapButton(phone, 'Save comment');

  await expect(phone.getByText('Remove the patient’s MRN')).toBeVisible();
});

test('reopening a recovered event clears its resolved date and outcome', async ({ phone, coordinator }) => {
  await tapButton(phone, 'Mark resolved');
  await phone.getByRole('radio', { name: 'Recovered', exact: true }).click();
  await tapButton(phone, 'Save as resolved');
  await expectOnServer(coordinator, { toxicities: [{ resolvedDate: getPastDate(0), outcome: 'recovered' }] });

  await tapButton(phone, 'Reopen');
  await tapButton(phone, 'Reopen event');

  await expectOnServer(coordinator, { toxicities: [{ resolvedDate: null, outcome: null }] });
});

test('a later onset takes the first score with it', async ({ phone, coordinator }) => {
  await tapButton(phone, 'Edit');
  await tapButton(phone, /^Onset/);
  await tapButton(phone, 'Yesterday');
  await tapButton(phone, 'Save changes');

  await tapButton(phone, 'Move score and save');

  await expectOnServer(coordinator, {
    toxicities: [{ onsetDate: getPastDate(1) }],
    scoreEntries: [{ grade: 2, assessedOn: getPastDate(1), status: 'active' }, { status: 'struck' }],
  });
});

test('a serious event counts down until it is marked reported', async ({ phone }) => {
  await tapButton(phone, 'Edit');
  await phone.getByRole('switch', { name: 'Serious' }).click();
  await tapButton(phone, 'Save changes');
  await expect(phone.getByText('Report due in 23 h')).toBeVisible();

  await tapButton(phone, 'Mark reported');
  await tapButton(phone, 'Save as reported');

  await expect(phone.getByText('Report recorded')).toBeVisible();
  await expect(phone.getByText('Report due')).toBeHidden();
});

test("an investigator's confirmation locks the attribution for the coordinator", async ({
  openPhone,
  site,
  coordinator,
  eventPath,
}) => {
  const investigator = await site.addMember('investigator');
  const investigatorPhone = await openPhone(investigator, { path: eventPath });
  await tapButton(investigatorPhone, 'Confirm');
  await tapButton(investigatorPhone, 'Confirm attribution');
  await expectOnServer(coordinator, { toxicities: [{ attributionSetBy: investigator.id }] });

  const phone = await openPhone(coordinator, { path: eventPath });
  await tapButton(phone, 'Edit');

  await expect(phone.getByRole('radio', { name: 'Definite' })).toBeDisabled();
});

test('a monitor sees no control that writes', async ({ openPhone, site, eventPath }) => {
  const phone = await openPhone(await site.addMember('monitor'), { path: eventPath });

  await expect(phone.getByText('Ondansetron given.')).toBeVisible();
  await expect(phone.getByRole('button', { name: /Edit|Mark|New grade|Add comment|Strike/ })).toHaveCount(0);
});
