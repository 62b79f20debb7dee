import type { Page } from '@playwright/test';

import { getPastDate } from '../dev/seed/chart-builder';
import { expect } from './support/fixtures';
import { getVisibleText, tapButton, tapSheetButton } from './support/page-steps';
import { getAuditEntry, submitSignature, test } from './support/review-fixtures';

const WRITE_CONTROL_NAME =
  /^(Add|Assess|Change dose|Confirm|Edit|Mark|New|Reopen|Review|Stop|Strike|Take off|Unlock)\b|^Sign$/;

function tapTab(phone: Page, name: string) {
  return phone.getByRole('tab', { name }).click();
}

async function expectReadOnly(phone: Page, shownText: string) {
  await expect(getVisibleText(phone, shownText).first()).toBeVisible();
  await expect(phone.getByRole('button', { name: WRITE_CONTROL_NAME })).toHaveCount(0);
}

test('review: a change after signing keeps the signature and asks for a new one', async ({
  openPhone,
  coordinator,
  investigator,
  nausea,
}) => {
  const phone = await openPhone(investigator, { path: nausea.path });
  await tapButton(phone, 'Sign');
  await submitSignature(phone);
  await expect(getVisibleText(phone, 'Signed by the investigator')).toBeVisible();

  nausea.chart.addScore(nausea.toxicityId, 3, getPastDate(0));
  await coordinator.pushItems(nausea.chart.takeItems());
  await expect(getVisibleText(phone, 'Changed since the investigator signed')).toBeVisible();
  await tapButton(phone, 'Sign');
  await submitSignature(phone);

  await expect(phone.getByRole('group', { name: /^Signed by Investigator/ })).toHaveText([
    /this version/,
    /an earlier version/,
  ]);
  await tapButton(phone, 'Audit trail');
  await expect(getAuditEntry(phone, 'Reviewed and signed')).toHaveCount(2);
});

test('review: one password signs the selected events and no other', async ({
  openPhone,
  coordinator,
  investigator,
  nausea,
}) => {
  nausea.chart.addAdverseEvent('Fatigue', 1);
  nausea.chart.addAdverseEvent('Anemia', 3);
  await coordinator.pushItems(nausea.chart.takeItems());
  const phone = await openPhone(investigator, { path: '/activity' });
  await tapTab(phone, 'To sign · 3');
  await tapButton(phone, 'Review S-001 · JD');

  await phone.getByRole('checkbox', { name: 'Fatigue' }).click();
  await submitSignature(phone);

  await expect(phone.getByRole('tab', { name: 'To sign · 1' })).toBeVisible();
  await expect(phone.getByRole('button', { name: /Onset.*Grade \d/ })).toHaveText([/^Fatigue/]);
});

test('review: a change that syncs during the review is signed only after a reload', async ({
  openPhone,
  coordinator,
  investigator,
  nausea,
}) => {
  const phone = await openPhone(investigator, { path: nausea.path });
  await tapButton(phone, 'Sign');
  await expect(phone.getByRole('checkbox', { name: 'Nausea' })).toBeVisible();
  nausea.chart.addScore(nausea.toxicityId, 3, getPastDate(0));
  await coordinator.pushItems(nausea.chart.takeItems());
  // The hidden screen under the review shows that the phone has pulled the score.
  await expect(phone.getByText('Grade 3').first()).toBeAttached();

  await submitSignature(phone);

  await expect(getVisibleText(phone, 'Nothing was signed.')).toBeVisible();
  await tapButton(phone, 'Reload');
  await expect(getVisibleText(phone, 'Changed during your review')).toBeVisible();
  await submitSignature(phone);
  await expect(getVisibleText(phone, 'Signed by the investigator')).toBeVisible();
});

test('review: a wrong password is refused', async ({ openPhone, investigator, nausea }) => {
  const phone = await openPhone(investigator, { path: nausea.path });
  await tapButton(phone, 'Sign');

  await submitSignature(phone, 'not the password');

  await expect(getVisibleText(phone, 'The password is not correct.')).toBeVisible();
});

test('review: signing offline says that it needs a connection', async ({
  openPhone,
  investigator,
  nausea,
}) => {
  const phone = await openPhone(investigator, { path: nausea.path });
  await tapButton(phone, 'Sign');
  await phone.context().setOffline(true);

  await submitSignature(phone);

  await expect(getVisibleText(phone, 'signing needs a connection')).toBeVisible();
  await expect(getVisibleText(phone, 'Check your connection, then sign again.')).toBeVisible();
});

test('review: an event with an unsent grade cannot be signed', async ({
  openPhone,
  investigator,
  nausea,
}) => {
  const phone = await openPhone(investigator, { path: nausea.path });
  await tapButton(phone, 'New grade');
  await phone.context().setOffline(true);

  await phone.getByRole('radio', { name: /^Grade 1/ }).click();
  await tapButton(phone, 'Save grade');

  await expect(getVisibleText(phone, 'You can sign once its changes have synced.')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Sign', exact: true })).toBeHidden();
});

test('review: a coordinator sees the signature state and no control to sign', async ({
  openPhone,
  coordinator,
  nausea,
}) => {
  const phone = await openPhone(coordinator, { path: nausea.path });

  await expect(getVisibleText(phone, 'Not signed by an investigator yet')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Sign', exact: true })).toBeHidden();
});

test('review: a serious event is mailed to the investigator and counts down until it is reported', async ({
  openPhone,
  stack,
  coordinator,
  investigator,
  nausea,
}) => {
  const phone = await openPhone(coordinator, { path: `/patients/${nausea.chart.patientId}` });
  await tapButton(phone, 'Add AE');
  await tapButton(phone, 'Diarrhea');
  await phone.getByRole('radio', { name: /^Grade 3/ }).click();
  await phone.getByRole('radio', { name: 'Probable' }).click();
  await phone.getByRole('switch', { name: 'Serious' }).click();
  await phone.getByRole('checkbox', { name: 'Hospitalization' }).click();

  await tapButton(phone, 'Save adverse event');

  expect(await stack.mailCatcher.takeMail(investigator.email)).toMatchObject({
    subject: 'Serious adverse event recorded',
    text: expect.stringContaining('Subject ID: S-001'),
  });
  await tapTab(phone, 'Activity');
  await tapTab(phone, 'Serious · 1');
  await tapButton(phone, /^Diarrhea S-001.*Report due in 23 h/);
  await tapButton(phone, 'Mark reported');
  await tapButton(phone, 'Save as reported');
  await tapButton(phone, 'Back');
  await expect(phone.getByRole('button', { name: /^Diarrhea S-001.*Reported/ })).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Serious', exact: true })).toBeVisible();
});

test('review: a death after the report ends the event and counts down again', async ({
  openPhone,
  coordinator,
  nausea,
}) => {
  const reportedAt = `${getPastDate(4)}T12:00:00Z`;
  nausea.chart.addAdverseEvent('Sepsis', 4, {
    onsetDate: getPastDate(4),
    serious: true,
    awareAt: reportedAt,
    reportedAt,
  });
  await coordinator.pushItems(nausea.chart.takeItems());
  const phone = await openPhone(coordinator, { path: `/patients/${nausea.chart.patientId}` });
  await tapButton(phone, /^Sepsis/);
  await tapButton(phone, 'New grade');
  await phone.getByRole('radio', { name: /^Grade 5/ }).click();
  await tapButton(phone, 'Confirm grade 5');

  await tapButton(phone, 'Save grade');

  const secondPhone = await openPhone(coordinator, { path: `/patients/${nausea.chart.patientId}` });
  await expect(secondPhone.getByText('Fatal · 1')).toBeVisible();
  await expect(secondPhone.getByRole('button', { name: /^Sepsis SAE due in 23 h/ })).toBeVisible();
});

test('review: a monitor reads records and trails and finds no control that writes', async ({
  openPhone,
  sampleSite,
}) => {
  const phone = await openPhone(sampleSite.members.monitor);
  await expectReadOnly(phone, 'S-014');
  await tapButton(phone, /^S-014/);

  const visits = [
    { segment: 'AEs', recordText: 'Mucositis oral', detailText: 'Signatures', entry: 'Score struck' },
    {
      segment: 'Acute GVHD',
      recordText: 'Stool 1,200',
      detailText: 'Stool 1,200',
      entry: 'Acute GVHD assessed',
    },
    { segment: 'Drugs', recordText: 'Tacrolimus', detailText: 'Level high', entry: 'Dose changed' },
  ];
  for (const { segment, recordText, detailText, entry } of visits) {
    await tapTab(phone, segment);
    await expectReadOnly(phone, recordText);
    await getVisibleText(phone, recordText).click();
    await expect(phone.getByRole('button', { name: 'Audit trail' })).toBeVisible();
    await expectReadOnly(phone, detailText);
    await tapButton(phone, 'Audit trail');
    await expectReadOnly(phone, entry);
    await tapButton(phone, 'Back');
    await tapButton(phone, 'Back');
  }

  await tapTab(phone, 'Chronic GVHD');
  await expectReadOnly(phone, 'No chronic');
  await tapButton(phone, 'Patient menu');
  await expectReadOnly(phone, 'Audit trail');
  await tapSheetButton(phone, 'Audit trail');
  await expectReadOnly(phone, 'Onset date changed on two phones');
  await tapTab(phone, 'Activity');
  await tapTab(phone, 'To sign');
  await expectReadOnly(phone, 'Sepsis');
  await tapTab(phone, 'Serious');
  await tapButton(phone, /^Sepsis.*Report due/);
  await expectReadOnly(phone, 'Site became aware');
});

test('review: a monitor cannot unlock identifiers', async ({ openPhone, sampleSite }) => {
  const phone = await openPhone(sampleSite.members.monitor, { path: '/forms/unlock', isUnlocked: false });

  await expect(getVisibleText(phone, 'never MRNs or birth dates')).toBeVisible();
  await expect(phone.getByRole('textbox')).toHaveCount(0);
});

test('review: a serious event at a site with no investigator says that no one can be alerted', async ({
  openPhone,
  coordinator,
  nausea,
}) => {
  nausea.chart.addAdverseEvent('Diarrhea', 3, { serious: true });
  await coordinator.pushItems(nausea.chart.takeItems());

  const phone = await openPhone(coordinator, { path: `/patients/${nausea.chart.patientId}` });

  await expect(phone.getByRole('alert')).toContainText('Your team has no investigator to alert');
});
